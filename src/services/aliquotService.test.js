import {
  deleteAliquots,
  getAliquot,
  getOverdueCount,
  listAliquotsByIds,
  listDueAliquots,
  listRecentAliquots,
  updateAliquot,
} from "@/services/aliquotService";
import { updateBox } from "@/services/boxService";
import { listCustodyEvents } from "@/services/custodyLogService";
import { checkOutAliquots, returnAliquots } from "@/services/custodyService";
import { formatCellLabel } from "@/utils/cell";

import { createTestAliquot, createTestBatch, createTestBox } from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;
let box;

beforeEach(async () => {
  context = await createTestContext();
  box = await createTestBox(context);
});

const storeAliquot = (fields) => createTestAliquot(context, { box, ...fields });
const reloadAliquot = ({ id }) => getAliquot(context, { aliquotId: id });
const editAliquot = (aliquot, fields) =>
  updateAliquot(context, { ...aliquot, aliquotId: aliquot.id, ...fields });
const listEvents = async (filter) => (await listCustodyEvents(context, filter)).items;

describe("reading", () => {
  test("counts the check-outs", async () => {
    const aliquot = await storeAliquot({ status: "out" });
    await returnAliquots(context, { returns: [{ aliquotId: aliquot.id }] });
    await checkOutAliquots(context, { aliquotIds: [aliquot.id], holder: "Bench 1" });

    expect((await reloadAliquot(aliquot)).checkoutCount).toBe(2);
  });

  test("lists requested aliquots once each, in the requested order", async () => {
    const [first, second] = await createTestBatch(context, { box, count: 2 });
    const aliquotIds = [second.id, "missing", first.id, second.id];

    const aliquots = await listAliquotsByIds(context, { aliquotIds });

    expect(aliquots).toMatchObject([{ id: second.id }, { id: first.id }]);
  });

  test("lists the last changed aliquot as the most recent", async () => {
    const [{ id }] = await createTestBatch(context, { box, count: 2 });
    context.clock.setNow("2027-01-11T00:00:00.000Z");

    await checkOutAliquots(context, { aliquotIds: [id], holder: "Bench 1" });

    expect((await listRecentAliquots(context))[0].id).toBe(id);
  });
});

describe("the state before consumption", () => {
  let aliquot;

  beforeEach(async () => {
    aliquot = await storeAliquot({ cell: "C3", status: "consumed" });
  });

  const loadPosition = async () => (await reloadAliquot(aliquot)).beforeConsumption.position;

  test("holds the last volume and cell", () => {
    expect(aliquot.beforeConsumption).toEqual({
      volume: 200,
      position: { boxId: box.id, row: 2, col: 2 },
    });
  });

  test("has no position once another aliquot takes the cell", async () => {
    await storeAliquot({ cell: "C3" });

    expect(await loadPosition()).toBeNull();
  });

  test("has no position once the box has shrunk past the cell", async () => {
    await updateBox(context, { ...box, boxId: box.id, rows: 2 });

    expect(await loadPosition()).toBeNull();
  });

  test("has no position if two boxes have the same path", async () => {
    await createTestBox(context, { rack: { id: box.rackId }, slotIndex: 1, name: box.name });

    expect(await loadPosition()).toBeNull();
  });
});

describe("due aliquots", () => {
  test("are ordered by due date, with no due date last", async () => {
    await storeAliquot({ cell: "A1", status: "out" });
    await storeAliquot({ cell: "A2", status: "out", dueAt: "2027-01-20T00:00:00.000Z" });
    await storeAliquot({ cell: "A3", status: "out", dueAt: "2027-01-11T00:00:00.000Z" });
    await storeAliquot({ cell: "A4" });

    expect((await listDueAliquots(context)).items.map(formatCellLabel)).toEqual(["A3", "A2", "A1"]);
  });

  test("appear once each across pages when their times are equal", async () => {
    const aliquotIds = (await createTestBatch(context, { box, count: 60 })).map(({ id }) => id);
    await checkOutAliquots(context, { aliquotIds, holder: "Bench 1" });

    const firstPage = await listDueAliquots(context);
    const secondPage = await listDueAliquots(context, { cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(aliquotIds.sort());
  });

  test.each([
    ["2027-01-11T00:00:00.000Z", 0],
    ["2027-01-11T00:00:00.001Z", 1],
  ])("due at midnight count at %s as %d overdue", async (now, expectedCount) => {
    await storeAliquot({ status: "out", dueAt: "2027-01-11T00:00:00.000Z" });

    context.clock.setNow(now);

    expect(await getOverdueCount(context)).toBe(expectedCount);
  });
});

describe("editing", () => {
  test("logs a change of volume", async () => {
    await editAliquot(await storeAliquot(), { volume: 160 });

    expect(await listEvents({ types: ["volume"] })).toMatchObject([
      { volumeBefore: 200, volumeAfter: 160 },
    ]);
  });

  test("logs both volumes in the new unit", async () => {
    await editAliquot(await storeAliquot(), { volume: 0.1, volumeUnit: "mL" });

    expect(await listEvents({ types: ["volume"] })).toMatchObject([
      { volumeBefore: 0.2, volumeAfter: 0.1, volumeUnit: "mL" },
    ]);
  });

  test("logs no volume event for a change of barcode", async () => {
    await editAliquot(await storeAliquot({ volume: 0.1 }), { barcode: "AB1" });

    expect(await listEvents({ types: ["volume"] })).toEqual([]);
  });

  test("refuses a new volume for a consumed aliquot", async () => {
    const aliquot = await storeAliquot({ status: "consumed" });

    await expect(editAliquot(aliquot, { volume: 5 })).rejects.toMatchObject({
      code: "ALIQUOT_CONSUMED",
    });
  });
});

describe("deleting", () => {
  test.each(["in", "out", "consumed"])("removes an aliquot that is %s", async (status) => {
    const aliquot = await storeAliquot({ status });

    await deleteAliquots(context, { aliquotIds: [aliquot.id] });

    expect(await reloadAliquot(aliquot)).toBeNull();
  });

  test("keeps its events, marked deleted", async () => {
    const { id } = await storeAliquot();

    await deleteAliquots(context, { aliquotIds: [id] });

    expect(await listEvents({ aliquotId: id })).toMatchObject([
      { type: "deleted", isDeleted: true, fromPath: "ULT-1 / Rack B / Plasma 2026 / A1" },
      { type: "created", isDeleted: true, aliquotName: "Plasma lot 7 aliquot 1" },
    ]);
  });

  test("refuses a batch with an aliquot that does not exist", async () => {
    const { id } = await storeAliquot();

    await expect(deleteAliquots(context, { aliquotIds: [id, "missing"] })).rejects.toMatchObject({
      code: "NOT_FOUND",
    });
  });
});
