import { RemainingVolumeField } from "@/components/input/RemainingVolumeField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { formatVolumeInput } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { volumeFormSchema } from "@/validation/formSchemas";

/** Edits the volume of one entry of the scanned return list. Nothing is stored until it is returned. */
export function ReturnVolumeSheet({ aliquot, volume, onSave }) {
  const form = useValidatedForm(volumeFormSchema, { volume: formatVolumeInput(volume) });
  return (
    <FormSheet
      title={getText("sample.volumeLeft")}
      aliquot={aliquot}
      form={form}
      saveValues={(values) => onSave(values.volume)}
      submitLabel={getText("common.ok")}
    >
      <RemainingVolumeField
        form={form}
        previousVolume={aliquot.volume}
        volumeUnit={aliquot.volumeUnit}
        autoFocus
      />
    </FormSheet>
  );
}
