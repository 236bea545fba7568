import {
  formatCellPath,
  formatCellPathWithSlot,
  parseCellPath,
  removeCommonPrefix,
  sortByPosition,
} from "@/utils/path";

const POSITION = {
  freezerId: "freezer",
  freezerName: "ULT-1",
  rackId: "rack",
  rackName: "Rack B",
  boxId: "box",
  boxName: "Plasma 2026",
  slotIndex: 2,
  row: 1,
  col: 2,
};

test("formats freezer, rack, box and cell", () => {
  expect(formatCellPath(POSITION)).toBe("ULT-1 / Rack B / Plasma 2026 / B3");
});

test("formats no path for an aliquot without a box", () => {
  expect(formatCellPath({ boxId: null })).toBeNull();
});

test("numbers the slot from 1 in a container move's path", () => {
  expect(formatCellPathWithSlot(POSITION)).toBe("ULT-1 / Rack B / Plasma 2026 (slot 3) / B3");
});

test("parses a path whose box name contains the separator", () => {
  expect(parseCellPath("ULT-1 / Rack B / CD4 / CD8 / B3")).toEqual({
    boxPath: "ULT-1 / Rack B / CD4 / CD8",
    cell: { row: 1, col: 2 },
  });
});

test.each([
  ["F / R / Box 1 / A4", "F / R / Box 1 / B8", ["A4", "B8"]],
  ["F / R / Box 1 / A4", "F / R / Box 2 / A4", ["Box 1 / A4", "Box 2 / A4"]],
  ["F / R / Box 1 / A4", "F / R / Box 1 / A4", ["A4", "A4"]],
])("shortens %s and %s to %j", (fromPath, toPath, expected) => {
  expect(removeCommonPrefix(fromPath, toPath)).toEqual(expected);
});

test("sorts by freezer, rack, slot, row and column, each naturally", () => {
  const positions = [
    {},
    { col: 10 },
    { row: 10 },
    { slotIndex: 10 },
    { rackName: "Rack C" },
    { freezerName: "ULT-2" },
    { freezerName: "ULT-10" },
  ].map((fields) => ({ ...POSITION, ...fields }));

  expect(sortByPosition([...positions].reverse())).toEqual(positions);
});
