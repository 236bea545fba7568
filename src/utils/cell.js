import { MAX_BOX_DIMENSION } from "@/constants/limits";

const FIRST_ROW_CHAR_CODE = "A".charCodeAt(0);

export function formatRowLabel(row) {
  return String.fromCharCode(FIRST_ROW_CHAR_CODE + row);
}

export function formatCellLabel({ row, col }) {
  return `${formatRowLabel(row)}${col + 1}`;
}

/** Returns the zero-based `{ row, col }` that `text` names, or null if it names no cell. */
export function parseCellLabel(text) {
  const match = /^([A-Z])\s*(\d{1,2})$/.exec(text.normalize("NFKC").trim().toUpperCase());
  if (!match) return null;
  const col = Number(match[2]) - 1;
  if (col < 0 || col >= MAX_BOX_DIMENSION) return null;
  return { row: match[1].charCodeAt(0) - FIRST_ROW_CHAR_CODE, col };
}

export function isSameCell(first, second) {
  return first.row === second.row && first.col === second.col;
}

export function isIndexInRange(index, length) {
  return Number.isInteger(index) && index >= 0 && index < length;
}

export function isCellInBox({ row, col }, box) {
  return isIndexInRange(row, box.rows) && isIndexInRange(col, box.cols);
}

/** Returns every cell of `box` in row-major order. */
export function listCells(box) {
  return Array.from({ length: box.rows * box.cols }, (_, index) => ({
    row: Math.floor(index / box.cols),
    col: index % box.cols,
  }));
}

export function indexByCellLabel(occupants) {
  return new Map(occupants.map((occupant) => [formatCellLabel(occupant), occupant]));
}

/** Returns the empty cells of `box` in row-major order from `startCell`, wrapping at the end. */
export function listEmptyCells(box, occupants, startCell) {
  const occupantsByLabel = indexByCellLabel(occupants);
  const cells = listCells(box);
  const startIndex = startCell ? startCell.row * box.cols + startCell.col : 0;
  return [...cells.slice(startIndex), ...cells.slice(0, startIndex)].filter(
    (cell) => !occupantsByLabel.has(formatCellLabel(cell)),
  );
}
