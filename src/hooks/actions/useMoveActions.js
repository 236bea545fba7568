import { useFeedback } from "@/hooks/actions/useFeedback";
import { useMoveAliquots } from "@/hooks/queries/custodyQueries";
import { openSheet, showDialog } from "@/hooks/store/overlayStore";
import { formatCellLabel, isSameCell } from "@/utils/cell";
import { describeAliquots, formatAliquotTitle } from "@/utils/displayText";
import { getErrorText, getText } from "@/utils/locale";
import { formatShortCellPath } from "@/utils/path";

function buildMove(aliquot, { boxId, row, col }) {
  return { aliquotId: aliquot.id, boxId, row, col };
}

/** Names the cell of `aliquot`, with its box if `other` is in another one. */
function describeSwapCell(aliquot, other) {
  return aliquot.boxId === other.boxId ? formatCellLabel(aliquot) : formatShortCellPath(aliquot);
}

function confirmSwap(aliquot, occupant) {
  return showDialog({
    title: getText("move.swapTitle"),
    message: getText("move.swapMessage", {
      firstName: formatAliquotTitle(aliquot),
      firstCell: describeSwapCell(occupant, aliquot),
      secondName: formatAliquotTitle(occupant),
      secondCell: describeSwapCell(aliquot, occupant),
    }),
    confirmLabel: getText("move.swap"),
  });
}

/** The one move flow behind both dragging and the Move action. */
export function useMoveActions() {
  const feedback = useFeedback();
  const moveAliquots = useMoveAliquots();

  function undoMove(aliquots) {
    moveAliquots({ moves: aliquots.map((aliquot) => buildMove(aliquot, aliquot)) }).then(
      () => feedback.reportSuccess(getText("move.undone")),
      feedback.reportError,
    );
  }

  async function commitMove(aliquots, positions, successText) {
    await moveAliquots({
      moves: aliquots.map((aliquot, index) => buildMove(aliquot, positions[index])),
    });
    const undoAction = { label: getText("common.undo"), onPress: () => undoMove(aliquots) };
    feedback.reportSuccess(successText, undoAction);
  }

  /** Resolves to false if the user declines a swap, and rejects if the move is refused. */
  async function moveToCells(aliquots, box, cells) {
    const [aliquot] = aliquots;
    const occupant = box.aliquots.find((other) => isSameCell(other, cells[0]));
    if (aliquots.length === 1 && occupant?.status === "in" && occupant.id !== aliquot.id) {
      if (!(await confirmSwap(aliquot, occupant))) return false;
      const cellLabels = {
        first: describeSwapCell(aliquot, occupant),
        second: describeSwapCell(occupant, aliquot),
      };
      await commitMove(
        [aliquot, occupant],
        [occupant, aliquot],
        getText("move.swapped", cellLabels),
      );
      return true;
    }
    const positions = cells.map(({ row, col }) => ({ boxId: box.id, row, col }));
    const destination = aliquots.length === 1 ? formatCellLabel(cells[0]) : box.name;
    const subject = describeAliquots(aliquots);
    await commitMove(aliquots, positions, getText("move.done", { subject, destination }));
    return true;
  }

  return {
    dropAliquot: (aliquot, box, cell) =>
      moveToCells([aliquot], box, [cell]).catch((error) =>
        feedback.reportRefusal(getErrorText(error)),
      ),
    openMoveSheet: (aliquots, { boxId = aliquots[0].boxId, onDone } = {}) =>
      openSheet("position", {
        title: getText("move.title"),
        confirmKey: "move.confirm",
        aliquots,
        isMove: true,
        initialBoxId: boxId,
        async onConfirm(box, cells) {
          const isMoved = await moveToCells(aliquots, box, cells);
          if (isMoved) onDone?.();
          return isMoved;
        },
      }),
  };
}
