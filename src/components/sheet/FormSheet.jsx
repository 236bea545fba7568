import { CellBadge } from "@/components/aliquot/SampleBadge";
import { AppButton } from "@/components/button/AppButton";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { useSheet } from "@/contexts/SheetContext";
import { formatAliquotTitle, formatVolume, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

/**
 * A sheet with one form and one button. It closes once `saveValues(values)` resolves. `aliquot`, if
 * given, is named in the header.
 */
export function FormSheet({
  form,
  saveValues,
  submitLabel = getText("common.save"),
  submitIcon,
  aliquot,
  ...frameProps
}) {
  const { closeSheet } = useSheet();
  const submitForm = form.createSubmitHandler(async (values) => {
    await saveValues(values);
    closeSheet();
  });
  return (
    <SheetFrame
      leading={aliquot && <CellBadge aliquot={aliquot} />}
      subtitle={aliquot && joinDetails(formatAliquotTitle(aliquot), formatVolume(aliquot))}
      isDirty={form.isDirty}
      errorText={form.formError}
      buttons={<AppButton icon={submitIcon} label={submitLabel} onPress={submitForm} />}
      {...frameProps}
    />
  );
}
