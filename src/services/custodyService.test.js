import { getAliquot } from "@/services/aliquotService";
import { listCustodyEvents } from "@/services/custodyLogService";
import {
  checkOutAliquots,
  consumeAliquots,
  moveAliquots,
  returnAliquots,
  setDueDate,
} from "@/services/custodyService";
import { parseCellLabel } from "@/utils/cell";

import { createTestAliquot, createTestBox } from "../../test/factories";
import { dumpInventory } from "../../test/inventoryDump";
import { createTestContext, TEST_START_TIME } from "../../test/testContext";

const BOX_PATH = "ULT-1 / Rack B / Plasma 2026";
const TOMORROW = "2027-01-11T23:00:00.000Z";

let context;
let box;

beforeEach(async () => {
  context = await createTestContext();
  box = await createTestBox(context);
});

const storeAliquot = (cell, status, fields) =>
  createTestAliquot(context, { box, cell, status, ...fields });
const getPosition = (cell) => ({ boxId: box.id, ...parseCellLabel(cell) });
const reloadAliquot = ({ id }) => getAliquot(context, { aliquotId: id });
const listEvents = async (type) => (await listCustodyEvents(context, { types: [type] })).items;
const checkOutAliquot = ({ id }, fields) =>
  checkOutAliquots(context, { aliquotIds: [id], holder: "Bench 2", ...fields });
const returnAliquot = ({ id }, fields) =>
  returnAliquots(context, { returns: [{ aliquotId: id, ...fields }] });
const buildMove = ({ id }, cell) => ({ aliquotId: id, ...getPosition(cell) });
const moveAliquot = (aliquot, cell) => moveAliquots(context, { moves: [buildMove(aliquot, cell)] });
const consumeAliquot = ({ id }) => consumeAliquots(context, { aliquotIds: [id] });

describe("checking out", () => {
  test("sets the status, holder and due date, and keeps the cell", async () => {
    const aliquot = await storeAliquot("B3");

    await checkOutAliquot(aliquot, { dueAt: TOMORROW });

    const expected = { status: "out", holder: "Bench 2", dueAt: TOMORROW, ...getPosition("B3") };
    expect(await reloadAliquot(aliquot)).toMatchObject(expected);
  });

  test("logs the holder, purpose and time", async () => {
    await checkOutAliquot(await storeAliquot("B3"), { purpose: "ELISA" });

    expect(await listEvents("checkout")).toMatchObject([
      { holder: "Bench 2", purpose: "ELISA", at: TEST_START_TIME, fromPath: `${BOX_PATH} / B3` },
    ]);
  });

  test.each([
    ["a blank holder", "in", { holder: " " }, "REQUIRED"],
    ["a due date that is not in the future", "in", { dueAt: TEST_START_TIME }, "DUE_DATE_PAST"],
    ["an aliquot that is out", "out", {}, "ALIQUOT_OUT"],
    ["a consumed aliquot", "consumed", {}, "ALIQUOT_CONSUMED"],
  ])("refuses %s", async (_, status, fields, code) => {
    const aliquot = await storeAliquot("A1", status);

    await expect(checkOutAliquot(aliquot, fields)).rejects.toMatchObject({ code });
  });
});

describe("returning", () => {
  test("restores the reserved cell, keeps the volume and clears the check-out", async () => {
    const aliquot = await storeAliquot("B3", "out", { dueAt: TOMORROW });

    await returnAliquot(aliquot);

    const expected = { status: "in", volume: 200, holder: null, dueAt: null, ...getPosition("B3") };
    expect(await reloadAliquot(aliquot)).toMatchObject(expected);
  });

  test("logs both paths and both volumes", async () => {
    await returnAliquot(await storeAliquot("B3", "out"), {
      position: getPosition("C1"),
      volume: 40,
    });

    const paths = { fromPath: `${BOX_PATH} / B3`, toPath: `${BOX_PATH} / C1` };
    expect(await listEvents("return")).toMatchObject([
      { ...paths, volumeBefore: 200, volumeAfter: 40 },
    ]);
  });

  test("frees the old cell", async () => {
    await returnAliquot(await storeAliquot("B3", "out"), { position: getPosition("C1") });

    await expect(storeAliquot("B3")).resolves.toMatchObject(getPosition("B3"));
  });

  test.each([250, 0, null])("stores the remaining volume %s", async (volume) => {
    const aliquot = await storeAliquot("A1", "out");

    await returnAliquot(aliquot, { volume });

    expect(await reloadAliquot(aliquot)).toMatchObject({ status: "in", volume });
  });

  test("puts a consumed aliquot back", async () => {
    const aliquot = await storeAliquot("A1", "consumed");

    await returnAliquot(aliquot, { position: getPosition("C1"), volume: 200 });

    expect(await reloadAliquot(aliquot)).toMatchObject({ status: "in", ...getPosition("C1") });
  });

  test.each([
    ["a negative volume", "out", { volume: -1 }, "NUMBER_OUT_OF_RANGE"],
    ["an aliquot that is in", "in", {}, "ALIQUOT_IN"],
    ["a consumed aliquot without a position", "consumed", {}, "POSITION_REQUIRED"],
  ])("refuses %s", async (_, status, fields, code) => {
    const aliquot = await storeAliquot("A1", status);

    await expect(returnAliquot(aliquot, fields)).rejects.toMatchObject({ code });
  });
});

describe("moving", () => {
  test("logs both paths", async () => {
    await moveAliquot(await storeAliquot("A4"), "B8");

    expect(await listEvents("move")).toMatchObject([
      { fromPath: `${BOX_PATH} / A4`, toPath: `${BOX_PATH} / B8` },
    ]);
  });

  test("moves the reservation of an aliquot that is out", async () => {
    const aliquot = await storeAliquot("A1", "out");

    await moveAliquot(aliquot, "C1");

    expect(await reloadAliquot(aliquot)).toMatchObject({ status: "out", ...getPosition("C1") });
  });

  test("swaps two aliquots", async () => {
    const aliquots = [await storeAliquot("A1"), await storeAliquot("A2")];

    await moveAliquots(context, {
      moves: [buildMove(aliquots[0], "A2"), buildMove(aliquots[1], "A1")],
    });

    expect(await Promise.all(aliquots.map(reloadAliquot))).toMatchObject([{ col: 1 }, { col: 0 }]);
  });

  test("refuses one target for two aliquots", async () => {
    const aliquots = [await storeAliquot("A1"), await storeAliquot("A2")];
    const moves = aliquots.map((aliquot) => buildMove(aliquot, "C1"));

    await expect(moveAliquots(context, { moves })).rejects.toMatchObject({ code: "CELL_OCCUPIED" });
  });
});

describe.each([
  ["in", "CELL_OCCUPIED"],
  ["out", "CELL_RESERVED"],
])("the cell of an aliquot that is %s", (status, code) => {
  beforeEach(() => storeAliquot("A1", status));

  test("refuses a move", async () => {
    await expect(moveAliquot(await storeAliquot("A2"), "A1")).rejects.toMatchObject({ code });
  });

  test("refuses another aliquot's return", async () => {
    const result = returnAliquot(await storeAliquot("A2", "out"), { position: getPosition("A1") });

    await expect(result).rejects.toMatchObject({ code });
  });
});

describe("consuming", () => {
  test("clears the cell and the check-out", async () => {
    const aliquot = await storeAliquot("A1", "out", { dueAt: TOMORROW });

    await consumeAliquot(aliquot);

    const expected = { status: "consumed", boxId: null, row: null, holder: null, dueAt: null };
    expect(await reloadAliquot(aliquot)).toMatchObject(expected);
  });

  test("logs the last path and volume", async () => {
    await consumeAliquot(await storeAliquot("B3"));

    expect(await listEvents("consumed")).toMatchObject([
      { fromPath: `${BOX_PATH} / B3`, volumeBefore: 200, volumeAfter: 0 },
    ]);
  });
});

describe("setting a due date", () => {
  test.each(["2027-02-01T23:00:00.000Z", null])("changes it to %s", async (dueAt) => {
    const aliquot = await storeAliquot("A1", "out", { dueAt: TOMORROW });

    await setDueDate(context, { aliquotId: aliquot.id, dueAt });

    expect((await reloadAliquot(aliquot)).dueAt).toBe(dueAt);
  });

  test.each([
    ["in", TOMORROW, "ALIQUOT_IN"],
    ["out", TEST_START_TIME, "DUE_DATE_PAST"],
  ])("refuses status %s with dueAt %s", async (status, dueAt, code) => {
    const { id } = await storeAliquot("A1", status);

    await expect(setDueDate(context, { aliquotId: id, dueAt })).rejects.toMatchObject({ code });
  });
});

describe("atomicity", () => {
  test.each([
    ["checkout", "in", checkOutAliquot],
    ["return", "out", returnAliquot],
    ["move", "in", (aliquot) => moveAliquot(aliquot, "C1")],
    ["consumed", "in", consumeAliquot],
  ])("logs one %s event for a double tap", async (type, status, runAction) => {
    const aliquot = await storeAliquot("A1", status);

    await Promise.allSettled([runAction(aliquot), runAction(aliquot)]);

    expect(await listEvents(type)).toHaveLength(1);
  });

  test("undoes the change if its event cannot be written", async () => {
    const { id } = await storeAliquot("A1");
    const before = await dumpInventory(context);
    const collidingContext = { ...context, createId: () => before.custody_events[0].id };

    await expect(consumeAliquots(collidingContext, { aliquotIds: [id] })).rejects.toThrow("UNIQUE");

    expect(await dumpInventory(context)).toEqual(before);
  });
});
