import { useState } from "react";

import { AppButton } from "@/components/button/AppButton";
import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";
import { RowGroup } from "@/components/card/RowGroup";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { PasswordField } from "@/components/input/PasswordField";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { FieldCard } from "@/components/layout/RecordFormScreen";
import { useArchiveTask } from "@/hooks/actions/useArchiveTask";
import { useInlineError } from "@/hooks/actions/useInlineError";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useRestore } from "@/hooks/queries/archiveQueries";
import { ArchiveProgress } from "@/screens/archive/ArchiveProgress";
import { RestorePreview } from "@/screens/archive/RestorePreview";
import { getText } from "@/utils/locale";
import { passwordFormSchema } from "@/validation/formSchemas";

const RESTORE_STEPS = ["derivingKey", "decrypting", "validating"];

function FileStep({ onPicked }) {
  const { pickArchive } = useRestore();
  const { errorText, showError } = useInlineError();
  const pickFile = () => pickArchive().then(onPicked, showError);

  return (
    <FormScreenFrame
      title={getText("restore.title")}
      errorText={errorText}
      buttons={
        <AppButton
          icon="folder-open-outline"
          label={getText("restore.chooseFile")}
          onPress={pickFile}
        />
      }
    >
      <EmptyListView
        icon="archive-arrow-down-outline"
        title={getText("restore.introTitle")}
        message={getText("restore.introMessage")}
      />
    </FormScreenFrame>
  );
}

function PasswordStep({ file, onChangeFile, onUnlocked }) {
  const task = useArchiveTask();
  const { unlockArchive } = useRestore();
  const form = useValidatedForm(passwordFormSchema, { password: "" });
  const title = getText("restore.title");
  const submitForm = form.createSubmitHandler(async ({ password }) =>
    onUnlocked(
      await task.runTask((options) => unlockArchive({ bytes: file.bytes, password, ...options })),
    ),
  );

  if (task.step) return <ArchiveProgress title={title} steps={RESTORE_STEPS} task={task} />;
  return (
    <FormScreenFrame
      title={title}
      errorText={form.formError}
      buttons={
        <AppButton
          icon="lock-open-outline"
          label={getText("restore.unlock")}
          onPress={submitForm}
        />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="file-lock-outline" />}
          title={file.name}
          action={
            <AppButton
              variant="tonal"
              isCompact
              label={getText("common.change")}
              onPress={onChangeFile}
            />
          }
        />
      </RowGroup>
      <FieldCard>
        <PasswordField
          form={form}
          name="password"
          label={getText("field.password")}
          autoFocus
          onSubmitEditing={submitForm}
        />
      </FieldCard>
    </FormScreenFrame>
  );
}

export function RestoreScreen() {
  const [file, setFile] = useState(null);
  const [archive, setArchive] = useState(null);
  if (archive) return <RestorePreview archive={archive} />;
  if (!file) return <FileStep onPicked={setFile} />;
  return <PasswordStep file={file} onChangeFile={() => setFile(null)} onUnlocked={setArchive} />;
}
