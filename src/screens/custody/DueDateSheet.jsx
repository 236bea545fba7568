import { DueDateField } from "@/components/input/DueDateField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useSetDueDate } from "@/hooks/queries/custodyQueries";
import { getText } from "@/utils/locale";
import { dueDateSchema } from "@/validation/recordSchemas";

export function DueDateSheet({ aliquot }) {
  const feedback = useFeedback();
  const setDueDate = useSetDueDate();
  const form = useValidatedForm(dueDateSchema, { dueAt: aliquot.dueAt });

  async function saveValues({ dueAt }) {
    await setDueDate({ aliquotId: aliquot.id, dueAt });
    feedback.signalSuccess(getText("common.saved"));
  }

  return (
    <FormSheet
      title={getText("dueDate.title")}
      aliquot={aliquot}
      form={form}
      saveValues={saveValues}
    >
      <DueDateField form={form} />
    </FormSheet>
  );
}
