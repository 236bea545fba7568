import { usePreventRemove } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import { AppButton } from "@/components/button/AppButton";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { FormTextField } from "@/components/input/TextField";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { FieldCard } from "@/components/layout/RecordFormScreen";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useKeepAwake } from "@/hooks/lifecycle/useKeepAwake";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useInventoryCounts, useRestore } from "@/hooks/queries/archiveQueries";
import { CountTable } from "@/screens/archive/CountTable";
import { formatClockTime, formatLongDate } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { replacementFormSchema } from "@/validation/formSchemas";

/** The archive's counts beside the device's, and the typed confirmation that replaces everything. */
export function RestorePreview({ archive }) {
  const feedback = useFeedback();
  const { replaceAll } = useRestore();
  const deviceCounts = useInventoryCounts().data;
  const form = useValidatedForm(replacementFormSchema, { confirmation: "" });
  const confirmation = useWatch({ control: form.control, name: "confirmation" });
  const isReplacing = form.formState.isSubmitting;
  useKeepAwake(isReplacing);
  usePreventRemove(isReplacing, () => feedback.reportRefusal(getText("restore.inProgress")));

  const submitForm = form.createSubmitHandler(async () => {
    await replaceAll(archive);
    feedback.reportSuccess(getText("restore.done"));
  });

  const columns = [
    deviceCounts && { title: getText("restore.device"), counts: deviceCounts },
    { title: getText("restore.archive"), counts: archive.counts },
  ].filter(Boolean);
  const exportTime = {
    date: formatLongDate(archive.exportedAt),
    time: formatClockTime(archive.exportedAt),
  };

  return (
    <FormScreenFrame
      title={getText("restore.title")}
      errorText={form.formError}
      buttons={
        <AppButton
          variant="danger"
          label={getText("restore.replaceAll")}
          isDisabled={!replacementFormSchema.safeParse({ confirmation }).success}
          onPress={submitForm}
        />
      }
    >
      <NoticeBanner
        tone="primary"
        icon="calendar"
        text={getText("restore.exportedAt", exportTime)}
      />
      <CountTable columns={columns} />
      <FieldCard>
        <NoticeBanner tone="warning" text={getText("restore.warning")} />
        <FormTextField
          form={form}
          name="confirmation"
          label={getText("restore.typeReplace")}
          autoCapitalize="characters"
        />
      </FieldCard>
    </FormScreenFrame>
  );
}
