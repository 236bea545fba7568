import { CountInput } from "@/components/input/CountInput";
import { FieldMessage } from "@/components/input/FieldMessage";
import { FormTextField } from "@/components/input/TextField";
import { RecordFormScreen } from "@/components/layout/RecordFormScreen";
import { MAX_SLOT_COUNT } from "@/constants/limits";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useCreateRack, useUpdateRack } from "@/hooks/queries/rackQueries";
import { getText } from "@/utils/locale";
import { rackFormSchema } from "@/validation/formSchemas";

const DEFAULT_SLOT_COUNT = 8;

/** Takes the `rack` to edit, or the `freezerId` and `slotCount` of a new one. */
export function RackFormScreen({ route }) {
  const { rack, freezerId, slotCount = DEFAULT_SLOT_COUNT } = route.params;
  const createRack = useCreateRack();
  const updateRack = useUpdateRack();
  const form = useValidatedForm(rackFormSchema, {
    name: rack?.name ?? "",
    slotCount: String(rack?.slotCount ?? slotCount),
  });
  return (
    <RecordFormScreen
      title={getText(rack ? "rackForm.editTitle" : "rackForm.addTitle")}
      form={form}
      saveRecord={(values) =>
        rack ? updateRack({ rackId: rack.id, ...values }) : createRack({ freezerId, ...values })
      }
    >
      <FormTextField form={form} name="name" label={getText("field.name")} autoFocus={!rack} />
      <CountInput
        form={form}
        name="slotCount"
        label={getText("field.slots")}
        max={MAX_SLOT_COUNT}
      />
      <FieldMessage hintText={getText("rackForm.slotsHint")} />
    </RecordFormScreen>
  );
}
