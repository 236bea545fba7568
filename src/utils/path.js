import { formatCellLabel, parseCellLabel } from "@/utils/cell";
import { sortNaturally } from "@/utils/text";

const SEPARATOR = " / ";

// Custody events store the strings built here, so they are data and not locale text.

export function formatAliquotName({ sampleName, number }) {
  return `${sampleName} aliquot ${number}`;
}

export function formatBoxPath({ freezerName, rackName, boxName }) {
  return [freezerName, rackName, boxName].join(SEPARATOR);
}

/** Returns "ULT-1 / Rack B / Plasma 2026 / B3", or null for an aliquot without a cell. */
export function formatCellPath(position) {
  if (position.boxId === null) return null;
  return `${formatBoxPath(position)}${SEPARATOR}${formatCellLabel(position)}`;
}

/** Returns "Plasma 2026 / B3". */
export function formatShortCellPath(position) {
  return `${position.boxName}${SEPARATOR}${formatCellLabel(position)}`;
}

/** The path in a box's or rack's move event, where the slot may be all that changes. */
export function formatCellPathWithSlot(position) {
  const boxName = `${position.boxName} (slot ${position.slotIndex + 1})`;
  return formatCellPath({ ...position, boxName });
}

export function parseCellPath(path) {
  const segments = path.split(SEPARATOR);
  return {
    boxPath: segments.slice(0, -1).join(SEPARATOR),
    cell: parseCellLabel(segments[segments.length - 1]),
  };
}

/** Returns both paths without their common leading segments: ["A4", "B8"] within one box. */
export function removeCommonPrefix(fromPath, toPath) {
  const fromSegments = fromPath.split(SEPARATOR);
  const toSegments = toPath.split(SEPARATOR);
  let prefixLength = 0;
  while (
    prefixLength < Math.min(fromSegments.length, toSegments.length) - 1 &&
    fromSegments[prefixLength] === toSegments[prefixLength]
  ) {
    prefixLength += 1;
  }
  return [fromSegments, toSegments].map((segments) => segments.slice(prefixLength).join(SEPARATOR));
}

/** Orders boxes or aliquots by freezer, rack, slot and cell, so that each box is opened once. */
export function sortByPosition(positions) {
  return sortNaturally(positions, (position) => [
    position.freezerName,
    position.freezerId,
    position.rackName,
    position.rackId,
    `${position.slotIndex} ${position.row} ${position.col}`,
  ]);
}
