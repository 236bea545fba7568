import { deleteAliquots } from "@/services/aliquotService";
import { getBox } from "@/services/boxService";
import { listCustodyEvents } from "@/services/custodyLogService";
import { createAliquotInNextCell, createAliquots } from "@/services/intakeService";
import { formatCellLabel, parseCellLabel } from "@/utils/cell";

import {
  createTestAliquot,
  createTestBatch,
  createTestBox,
  createTestSample,
} from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;
let box;
let sample;
let intake;

beforeEach(async () => {
  context = await createTestContext();
  box = await createTestBox(context, { rows: 2, cols: 2 });
  sample = await createTestSample(context);
  intake = { boxId: box.id, sampleId: sample.id, volume: 200, volumeUnit: "µL" };
});

function createInCells(labels, fields) {
  return createAliquots(context, { ...intake, cells: labels.map(parseCellLabel), ...fields });
}

const loadAliquots = async () => (await getBox(context, { boxId: box.id })).aliquots;

test("logs a created event with the path, volume, name and barcode", async () => {
  await createInCells(["B2"], { barcode: "AB1" });

  expect((await listCustodyEvents(context)).items).toMatchObject([
    {
      type: "created",
      toPath: "ULT-1 / Rack B / Plasma 2026 / B2",
      volumeAfter: 200,
      volumeUnit: "µL",
      aliquotName: "Plasma lot 7 aliquot 1",
      barcode: "AB1",
      device: "phone",
    },
  ]);
});

test("numbers aliquots per sample from 1", async () => {
  await createTestAliquot(context, { box, cell: "A1" });

  expect(await createInCells(["A2", "B1"])).toMatchObject([{ number: 1 }, { number: 2 }]);
});

test("never reuses the number of a deleted aliquot", async () => {
  const [{ id }] = await createInCells(["A1"]);
  await deleteAliquots(context, { aliquotIds: [id] });

  expect(await createInCells(["A1"])).toMatchObject([{ number: 2 }]);
});

test("stores a blank volume as unknown", async () => {
  await createInCells(["A1"], { volume: null });

  expect(await loadAliquots()).toMatchObject([{ volume: null }]);
});

test.each([
  ["in", "CELL_OCCUPIED"],
  ["out", "CELL_RESERVED"],
])("refuses the cell of an aliquot that is %s", async (status, code) => {
  await createTestAliquot(context, { box, cell: "A2", status });

  await expect(createInCells(["A1", "A2"])).rejects.toMatchObject({
    code,
    params: { cellLabel: "A2" },
  });
});

test.each([
  { row: 2, col: 0 },
  { row: 0, col: -1 },
  { row: 0.5, col: 0 },
  { row: null, col: null },
])("refuses the cell %j as outside the box", async (cell) => {
  await expect(createAliquots(context, { ...intake, cells: [cell] })).rejects.toMatchObject({
    code: "CELL_OUTSIDE_BOX",
  });
});

test("refuses one barcode for several aliquots", async () => {
  await expect(createInCells(["A1", "A2"], { barcode: "AB1" })).rejects.toMatchObject({
    code: "BARCODE_FOR_BATCH",
  });
});

test("commits a double tap once", async () => {
  await Promise.allSettled([createInCells(["A1"]), createInCells(["A1"])]);

  expect(await loadAliquots()).toHaveLength(1);
});

describe("the next cell", () => {
  test("skips a reserved cell and wraps to the start", async () => {
    await createTestAliquot(context, { box, cell: "B2", status: "out" });

    const startCell = parseCellLabel("B2");
    const aliquot = await createAliquotInNextCell(context, { ...intake, startCell });

    expect(formatCellLabel(aliquot)).toBe("A1");
  });

  test("differs for scans that arrive during a save", async () => {
    const aliquots = await Promise.all(
      ["X1", "X2", "X3"].map((barcode) => createAliquotInNextCell(context, { ...intake, barcode })),
    );

    expect(aliquots.map(formatCellLabel)).toEqual(["A1", "A2", "B1"]);
  });

  test("is refused in a full box", async () => {
    await createTestBatch(context, { box, count: 4 });

    await expect(createAliquotInNextCell(context, intake)).rejects.toMatchObject({
      code: "BOX_FULL",
    });
  });
});
