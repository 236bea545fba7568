import { useState } from "react";

import { AppButton } from "@/components/button/AppButton";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { PasswordField } from "@/components/input/PasswordField";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { FieldCard } from "@/components/layout/RecordFormScreen";
import { AppText } from "@/components/text/AppText";
import { MIN_PASSWORD_LENGTH } from "@/constants/archive";
import { useArchiveTask } from "@/hooks/actions/useArchiveTask";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useInlineError } from "@/hooks/actions/useInlineError";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useExport } from "@/hooks/queries/archiveQueries";
import { ArchiveProgress } from "@/screens/archive/ArchiveProgress";
import { CountTable } from "@/screens/archive/CountTable";
import { getText } from "@/utils/locale";
import { exportPasswordSchema } from "@/validation/passwordSchema";

const EXPORT_STEPS = ["reading", "derivingKey", "encrypting"];

export function ExportScreen({ navigation }) {
  const feedback = useFeedback();
  const task = useArchiveTask();
  const { createArchive, shareArchive } = useExport();
  const [archive, setArchive] = useState(null);
  const shareError = useInlineError();
  const form = useValidatedForm(exportPasswordSchema, { password: "", confirmation: "" });
  const title = getText("export.title");

  // A failed write keeps the archive in memory, so another attempt derives no second key.
  function openShareSheet(createdArchive) {
    shareError.clearError();
    return shareArchive(createdArchive).catch(shareError.showError);
  }

  const submitForm = form.createSubmitHandler(async ({ password }) => {
    const createdArchive = await task.runTask((options) => createArchive({ password, ...options }));
    if (!createdArchive) return;
    setArchive(createdArchive);
    feedback.signalSuccess(getText("export.doneTitle"));
    await openShareSheet(createdArchive);
  });

  if (task.step) return <ArchiveProgress title={title} steps={EXPORT_STEPS} task={task} />;
  if (archive) {
    return (
      <FormScreenFrame
        title={title}
        errorText={shareError.errorText}
        buttons={[
          <AppButton
            key="share"
            variant="tonal"
            icon="export-variant"
            label={getText("export.shareAgain")}
            onPress={() => openShareSheet(archive)}
          />,
          <AppButton key="done" label={getText("common.done")} onPress={navigation.goBack} />,
        ]}
      >
        <EmptyListView
          icon="shield-check-outline"
          tone="success"
          title={getText("export.doneTitle")}
          message={getText("export.doneMessage", { fileName: archive.fileName })}
        />
        <CountTable columns={[{ title: getText("restore.archive"), counts: archive.counts }]} />
      </FormScreenFrame>
    );
  }
  return (
    <FormScreenFrame
      title={title}
      errorText={form.formError}
      buttons={
        <AppButton icon="lock-outline" label={getText("export.submit")} onPress={submitForm} />
      }
    >
      <FieldCard>
        <AppText color="mutedText">{getText("export.introduction")}</AppText>
        <PasswordField
          form={form}
          name="password"
          label={getText("field.password")}
          hintText={getText("export.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
        />
        <PasswordField
          form={form}
          name="confirmation"
          label={getText("field.confirmation")}
          onSubmitEditing={submitForm}
        />
      </FieldCard>
      <NoticeBanner tone="warning" icon="key-alert-outline" text={getText("export.warning")} />
    </FormScreenFrame>
  );
}
