import { BarcodeField } from "@/components/input/BarcodeField";
import { VolumeFields } from "@/components/input/VolumeFields";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useAliquotActions } from "@/hooks/actions/useAliquotActions";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useUpdateAliquot } from "@/hooks/queries/aliquotQueries";
import { formatVolumeInput } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { aliquotFormSchema } from "@/validation/formSchemas";

export function EditAliquotSheet({ aliquot }) {
  const feedback = useFeedback();
  const updateAliquot = useUpdateAliquot();
  const { offerToConsumeEmpty } = useAliquotActions();
  const isConsumed = aliquot.status === "consumed";
  const form = useValidatedForm(aliquotFormSchema, {
    volume: formatVolumeInput(aliquot.volume),
    volumeUnit: aliquot.volumeUnit,
    barcode: aliquot.barcode ?? "",
  });

  async function saveValues(values) {
    const updatedAliquot = await updateAliquot({ aliquotId: aliquot.id, ...values });
    feedback.signalSuccess(getText("common.saved"));
    if (!isConsumed) offerToConsumeEmpty([updatedAliquot]);
  }

  return (
    <FormSheet
      title={getText("editAliquot.title")}
      aliquot={aliquot}
      form={form}
      saveValues={saveValues}
    >
      {!isConsumed && <VolumeFields form={form} />}
      <BarcodeField form={form} />
    </FormSheet>
  );
}
