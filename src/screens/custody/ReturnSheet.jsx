import { useState } from "react";

import { RemainingVolumeField } from "@/components/input/RemainingVolumeField";
import { SelectField } from "@/components/input/SelectField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useAliquotActions } from "@/hooks/actions/useAliquotActions";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useBox } from "@/hooks/queries/boxQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { formatCellLabel } from "@/utils/cell";
import { formatVolumeInput } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { formatCellPath } from "@/utils/path";
import { volumeFormSchema } from "@/validation/formSchemas";

function getInitialState({ boxId, row, col, volume, status, beforeConsumption }) {
  if (status !== "consumed") return { position: { boxId, row, col }, volume };
  return beforeConsumption ?? { position: null, volume: null };
}

/** Returns a checked-out `aliquot`, or puts back a consumed one. `initialPosition` is optional. */
export function ReturnSheet({ aliquot, initialPosition }) {
  const { commitReturn } = useAliquotActions();
  const initialState = getInitialState(aliquot);
  const [chosenPosition, setChosenPosition] = useState(null);
  const position = chosenPosition ?? initialPosition ?? initialState.position;
  const box = useBox(position?.boxId).data;
  const form = useValidatedForm(volumeFormSchema, {
    volume: formatVolumeInput(initialState.volume),
  });
  const title = getText(aliquot.status === "consumed" ? "return.putBack" : "return.title");

  function choosePosition(chosenBox, [{ row, col }]) {
    setChosenPosition({ boxId: chosenBox.id, row, col });
    form.clearErrors("root");
  }

  const openPicker = () =>
    openSheet("position", {
      title: getText("return.position"),
      aliquots: [aliquot],
      initialBoxId: position?.boxId,
      onConfirm: choosePosition,
    });

  return (
    <FormSheet
      title={title}
      aliquot={aliquot}
      form={form}
      isDirty={form.isDirty || chosenPosition !== null}
      saveValues={({ volume }) => commitReturn([{ aliquotId: aliquot.id, position, volume }])}
      submitIcon="tray-arrow-down"
      submitLabel={
        position ? getText("return.confirm", { cellLabel: formatCellLabel(position) }) : title
      }
    >
      <SelectField
        label={getText("field.position")}
        valueText={box && formatCellPath({ ...box, ...position })}
        placeholder={position ? formatCellLabel(position) : getText("position.chooseCell")}
        icon="dots-grid"
        onPress={openPicker}
      />
      <RemainingVolumeField
        form={form}
        previousVolume={initialState.volume}
        volumeUnit={aliquot.volumeUnit}
      />
    </FormSheet>
  );
}
