import { useNavigation } from "@react-navigation/native";

import { AppButton } from "@/components/button/AppButton";
import { useMoveActions } from "@/hooks/actions/useMoveActions";
import { useAliquot } from "@/hooks/queries/aliquotQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { listEmptyCells } from "@/utils/cell";
import { getText } from "@/utils/locale";

function CorrectionButton({ label, name, onPress }) {
  return (
    <AppButton
      variant="tonal"
      isCompact
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      onPress={onPress}
    />
  );
}

function ReturnButton({ box, row, name }) {
  // Only the full record has the cell and volume that a consumed aliquot had.
  const aliquot = useAliquot(row.aliquot.id).data ?? row.aliquot;

  function openReturnSheet() {
    const previousBoxId = aliquot.boxId ?? aliquot.beforeConsumption?.position?.boxId;
    const [emptyCell] = listEmptyCells(box, box.aliquots);
    const needsCell = previousBoxId !== box.id && emptyCell;
    const initialPosition = needsCell ? { boxId: box.id, ...emptyCell } : undefined;
    openSheet("return", { aliquot, initialPosition });
  }

  const label = getText(row.category === "out" ? "return.title" : "return.putBack");
  return <CorrectionButton label={label} name={name} onPress={openReturnSheet} />;
}

/** The button that corrects an "elsewhere", "unknown", "out" or "consumed" `row` of a box check. */
export function BoxCheckCorrection({ box, row, name }) {
  const navigation = useNavigation();
  const { openMoveSheet } = useMoveActions();
  if (row.category === "elsewhere") {
    const moveHere = () => openMoveSheet([row.aliquot], { boxId: box.id });
    return <CorrectionButton label={getText("checkBox.moveHere")} name={name} onPress={moveHere} />;
  }
  if (row.category === "unknown") {
    const openIntake = () => navigation.navigate("Intake", { boxId: box.id, barcode: row.barcode });
    return <CorrectionButton label={getText("checkBox.create")} name={name} onPress={openIntake} />;
  }
  return <ReturnButton box={box} row={row} name={name} />;
}
