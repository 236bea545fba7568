import { formatCellLabel, parseCellLabel } from "@/utils/cell";
import { findStartCellError, planPlacement } from "@/utils/placement";

/** A box of 2 × 3 cells, with an aliquot of the given status in each of `statuses`' cells. */
function buildBox(statuses) {
  const aliquots = Object.entries(statuses).map(([id, status]) => ({
    id,
    status,
    ...parseCellLabel(id),
  }));
  return { rows: 2, cols: 3, aliquots };
}

function planLabels(box, { start, ...options }) {
  const startCell = start && parseCellLabel(start);
  return planPlacement(box, { startCell, ...options }).map(formatCellLabel);
}

describe("planPlacement", () => {
  test("skips occupied and reserved cells, and wraps at the end", () => {
    const box = buildBox({ A1: "in", B3: "out" });

    expect(planLabels(box, { count: 3, start: "B2" })).toEqual(["B2", "A2", "A3"]);
  });

  test("returns fewer cells than the count when the box lacks room", () => {
    const box = buildBox({ A1: "in", A2: "in", A3: "in", B1: "out" });

    expect(planLabels(box, { count: 3 })).toEqual(["B2", "B3"]);
  });

  test("prefers empty cells to those of the moving aliquots", () => {
    const box = buildBox({ A1: "in", A2: "in" });

    expect(planLabels(box, { count: 2, movingAliquots: box.aliquots })).toEqual(["A3", "B1"]);
  });

  test("reuses the cells of the moving aliquots from a chosen start", () => {
    const box = buildBox({ A1: "in", A2: "in" });
    const options = { count: 2, start: "A2", movingAliquots: box.aliquots };

    expect(planLabels(box, options)).toEqual(["A2", "A3"]);
  });
});

describe("findStartCellError", () => {
  const box = buildBox({ A1: "in", A2: "out" });

  test.each([
    ["B1", {}, undefined],
    ["C1", {}, "CELL_OUTSIDE_BOX"],
    ["A1", {}, "CELL_OCCUPIED"],
    ["A1", { canSwap: true }, undefined],
    ["A2", { canSwap: true }, "CELL_RESERVED"],
    ["A2", { movingAliquots: [{ id: "A2" }] }, undefined],
  ])("%s with %j gives %s", (cellLabel, options, expectedCode) => {
    expect(findStartCellError(box, parseCellLabel(cellLabel), options)?.code).toBe(expectedCode);
  });
});
