import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";

import { AliquotPickList } from "@/components/aliquot/AliquotPickList";
import { DueDateField } from "@/components/input/DueDateField";
import { FormTextField } from "@/components/input/TextField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { SPACING } from "@/constants/theme";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useCheckOutAliquots } from "@/hooks/queries/custodyQueries";
import { getSuggestedHolder, updateSettings, useSettingsStore } from "@/hooks/store/settingsStore";
import { formatCellLabel } from "@/utils/cell";
import { describeAliquots } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { checkoutSchema } from "@/validation/recordSchemas";

function HolderField({ form }) {
  const defaultHolder = useSettingsStore((settings) => settings.defaultHolder);
  const holder = useWatch({ control: form.control, name: "holder" });
  const defaultHolderAction = {
    icon: "account-arrow-left-outline",
    label: getText("checkout.useDefaultHolder", { holder: defaultHolder }),
    onPress: () => form.setField("holder", defaultHolder),
  };
  return (
    <FormTextField
      form={form}
      name="holder"
      label={getText("field.holder")}
      autoCapitalize="words"
      selectTextOnFocus
      action={defaultHolder && defaultHolder !== holder ? defaultHolderAction : undefined}
    />
  );
}

/** Checks out `aliquots` together. `hasPickList` also lists them in the order to fetch them. */
export function CheckoutSheet({ aliquots, hasPickList = false, onDone }) {
  const feedback = useFeedback();
  const checkOutAliquots = useCheckOutAliquots();
  const form = useValidatedForm(checkoutSchema, {
    holder: getSuggestedHolder() ?? "",
    purpose: "",
    dueAt: null,
  });
  const subject = describeAliquots(aliquots);
  const count = aliquots.length;

  async function saveValues(values) {
    await checkOutAliquots({ aliquotIds: aliquots.map((aliquot) => aliquot.id), ...values });
    updateSettings({ lastHolder: values.holder });
    feedback.reportSuccess(getText("checkout.done", { subject }));
    onDone?.();
  }

  const fields = (
    <>
      <HolderField form={form} />
      <FormTextField form={form} name="purpose" label={getText("field.purpose")} />
      <DueDateField
        form={form}
        note={getText("checkout.reservation", { count, cellLabel: formatCellLabel(aliquots[0]) })}
      />
    </>
  );

  return (
    <FormSheet
      title={getText("checkout.title")}
      {...(count === 1 ? { aliquot: aliquots[0] } : { subtitle: subject })}
      isFullHeight={hasPickList}
      form={form}
      saveValues={saveValues}
      submitIcon="tray-arrow-up"
      submitLabel={count === 1 ? getText("checkout.title") : getText("checkout.count", { count })}
    >
      {hasPickList ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {fields}
          <AliquotPickList aliquots={aliquots} />
        </ScrollView>
      ) : (
        fields
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
});
