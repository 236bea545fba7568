const COUNT_FIELDS = ["cellCount", "occupiedCount", "outCount", "overdueCount"];

export function sumOccupancy(boxes) {
  return Object.fromEntries(
    COUNT_FIELDS.map((field) => [field, boxes.reduce((sum, box) => sum + box[field], 0)]),
  );
}

export function countFreeCells({ cellCount, occupiedCount }) {
  return cellCount - occupiedCount;
}

/** Rounds so that 100 means no cell is free and 0 means no cell is occupied. */
export function getFillPercent({ cellCount, occupiedCount }) {
  if (occupiedCount === 0) return 0;
  if (occupiedCount === cellCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * occupiedCount) / cellCount)));
}

export function listFreeSlotIndexes(slotCount, usedSlotIndexes) {
  return Array.from({ length: slotCount }, (_, slotIndex) => slotIndex).filter(
    (slotIndex) => !usedSlotIndexes.includes(slotIndex),
  );
}
