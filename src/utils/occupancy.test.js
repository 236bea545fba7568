import { getFillPercent, listFreeSlotIndexes } from "@/utils/occupancy";

test.each([
  [0, 0, 0],
  [0, 676, 0],
  [1, 676, 1],
  [45, 81, 56],
  [675, 676, 99],
  [676, 676, 100],
])("shows %d of %d cells as %d percent", (occupiedCount, cellCount, expected) => {
  expect(getFillPercent({ occupiedCount, cellCount })).toBe(expected);
});

test("lists the slots that hold no box", () => {
  expect(listFreeSlotIndexes(4, [2, 0])).toEqual([1, 3]);
});
