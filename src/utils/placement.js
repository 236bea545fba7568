import { RuleError } from "@/errors/RuleError";
import { formatCellLabel, isCellInBox, isSameCell, listEmptyCells } from "@/utils/cell";

function listOtherAliquots(box, movingAliquots) {
  const movingIds = new Set(movingAliquots.map((aliquot) => aliquot.id));
  return box.aliquots.filter((aliquot) => !movingIds.has(aliquot.id));
}

/** Returns the RuleError that the service would give for starting at `cell`, or null. */
export function findStartCellError(box, cell, { movingAliquots = [], canSwap = false } = {}) {
  const cellLabel = formatCellLabel(cell);
  const createError = (code) => new RuleError(code, `cannot start at ${cellLabel}`, { cellLabel });
  if (!isCellInBox(cell, box)) return createError("CELL_OUTSIDE_BOX");
  const occupant = listOtherAliquots(box, movingAliquots).find((other) => isSameCell(other, cell));
  if (occupant?.status === "out") return createError("CELL_RESERVED");
  return occupant && !canSwap ? createError("CELL_OCCUPIED") : null;
}

/**
 * Returns the cells that `count` aliquots take in `box` from `startCell` on, or fewer if it lacks
 * the room. The cells of `movingAliquots` may be reused, and with `canSwap` so may `startCell`.
 */
export function planPlacement(box, { count, startCell, movingAliquots = [], canSwap = false }) {
  if (canSwap && startCell) return [startCell];
  const emptyCells = listEmptyCells(box, box.aliquots);
  if (!startCell && emptyCells.length >= count) return emptyCells.slice(0, count);
  return listEmptyCells(box, listOtherAliquots(box, movingAliquots), startCell).slice(0, count);
}

/** True if each of `aliquots` is already in the cell of `box` that `cells` gives it. */
export function isCurrentPlacement(aliquots, box, cells) {
  return aliquots.every(
    (aliquot, index) => aliquot.boxId === box.id && isSameCell(aliquot, cells[index]),
  );
}
