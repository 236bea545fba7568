import { deleteAliquots, updateAliquot } from "@/services/aliquotService";
import * as boxService from "@/services/boxService";
import * as custodyService from "@/services/custodyService";
import * as freezerService from "@/services/freezerService";
import { createAliquotInNextCell, createAliquots } from "@/services/intakeService";
import * as rackService from "@/services/rackService";
import { replaceInventory } from "@/services/restoreService";
import { createSample, deleteSample, updateSample } from "@/services/sampleService";
import { syncWatch } from "@/services/watchService";
import { listCells } from "@/utils/cell";

import { createFakeWatch } from "../../dev/fakeWatch";
import { dumpInventory } from "../inventoryDump";
import { createNodeSqlite } from "../nodeSqlite";
import { createTestContext } from "../testContext";
import { readVectorPayload } from "./archiveFiles";
import { dumpSchema, executeSql, registerDatabasePath } from "./databaseFiles";
import { createFaultySqlite } from "./faultySqlite";
import { createSampleInventory } from "./sampleInventory";
import { parseInventory } from "./vectorInventory";

const BOX_FIELDS = { name: "New", rows: 5, cols: 5, barcode: "NEW" };
const RACK_FIELDS = { name: "New", slotCount: 9 };

function buildIntake({ sample, emptyBox }, cells) {
  return { sampleId: sample.id, boxId: emptyBox.id, volumeUnit: "µL", cells };
}

async function returnFromWatch(context, { aliquotId }) {
  // An unavailable watch gets no snapshot, which would be read after the action has committed.
  const watch = { ...createFakeWatch({ clock: context.clock }), isAvailable: async () => false };
  watch.wearable.returnAliquot({ aliquotId });
  const { error } = await syncWatch(context, { watch, holder: null });
  if (error) throw error;
}

// Each write action, with a function that builds its input from the sample inventory.
const WRITE_ACTIONS = [
  [freezerService.createFreezer, () => ({ name: "New" })],
  [freezerService.updateFreezer, ({ freezer }) => ({ freezerId: freezer.id, name: "New" })],
  [freezerService.deleteFreezer, ({ emptyFreezer }) => ({ freezerId: emptyFreezer.id })],
  [rackService.createRack, ({ freezer }) => ({ freezerId: freezer.id, ...RACK_FIELDS })],
  [rackService.updateRack, ({ rack }) => ({ rackId: rack.id, ...RACK_FIELDS })],
  [
    rackService.moveRack,
    ({ rack, emptyFreezer }) => ({ rackId: rack.id, freezerId: emptyFreezer.id }),
  ],
  [rackService.deleteRack, ({ emptyRack }) => ({ rackId: emptyRack.id })],
  [boxService.createBox, ({ rack }) => ({ rackId: rack.id, slotIndex: 1, ...BOX_FIELDS })],
  [boxService.updateBox, ({ box }) => ({ boxId: box.id, ...BOX_FIELDS })],
  [boxService.moveBox, ({ box, rack }) => ({ boxId: box.id, rackId: rack.id, slotIndex: 5 })],
  [boxService.deleteBox, ({ emptyBox }) => ({ boxId: emptyBox.id })],
  [createSample, () => ({ name: "New", barcode: "NEW" })],
  [updateSample, ({ sample }) => ({ sampleId: sample.id, name: "New", barcode: "NEW" })],
  [deleteSample, ({ consumedSample }) => ({ sampleId: consumedSample.id })],
  [createAliquots, (records) => buildIntake(records, listCells({ rows: 2, cols: 2 }))],
  [createAliquotInNextCell, (records) => ({ ...buildIntake(records), barcode: "NEW" })],
  [updateAliquot, ({ stored }) => ({ aliquotId: stored.id, volume: 5, volumeUnit: "µL" })],
  [deleteAliquots, ({ stored, checkedOut }) => ({ aliquotIds: [stored.id, checkedOut.id] })],
  [
    custodyService.checkOutAliquots,
    ({ stored }) => ({ aliquotIds: [stored.id], holder: "Bench 1" }),
  ],
  [
    custodyService.returnAliquots,
    ({ checkedOut }) => ({ returns: [{ aliquotId: checkedOut.id }] }),
  ],
  [
    custodyService.moveAliquots,
    ({ stored, box }) => ({ moves: [{ aliquotId: stored.id, boxId: box.id, row: 8, col: 8 }] }),
  ],
  [custodyService.consumeAliquots, ({ stored }) => ({ aliquotIds: [stored.id] })],
  [custodyService.setDueDate, ({ checkedOut }) => ({ aliquotId: checkedOut.id, dueAt: null })],
  [returnFromWatch, ({ checkedOut }) => ({ aliquotId: checkedOut.id })],
  [replaceInventory, async () => ({ inventory: await parseInventory() })],
].map(([action, buildInput]) => ({ name: action.name, action, buildInput }));

async function dumpDatabase(context) {
  return { rows: await dumpInventory(context), schema: await dumpSchema(context.database) };
}

async function prepareAction({ action, buildInput }) {
  const sqlite = createFaultySqlite();
  const context = await createTestContext({ sqlite });
  const input = await buildInput(await createSampleInventory(context));
  return { sqlite, context, runAction: () => action(context, input) };
}

async function countStatements(writeAction) {
  const { sqlite, runAction } = await prepareAction(writeAction);
  sqlite.setFailingIndex(null);
  await runAction();
  return sqlite.getStatementCount();
}

describe.each(WRITE_ACTIONS)("$name", (writeAction) => {
  test("changes nothing when any one of its statements fails", async () => {
    const statementCount = await countStatements(writeAction);
    const { sqlite, context, runAction } = await prepareAction(writeAction);
    const expected = await dumpDatabase(context);

    for (let index = 0; index < statementCount; index += 1) {
      sqlite.setFailingIndex(index);
      await expect(runAction()).rejects.toMatchObject({ code: "STORAGE_FAILED" });
      sqlite.setFailingIndex(null);
      expect(await dumpDatabase(context)).toEqual(expected);
    }

    await runAction();
    expect(await dumpDatabase(context)).not.toEqual(expected);
  });
});

describe("a full disk", () => {
  const getDatabasePath = registerDatabasePath();
  let context, intake, expected;

  beforeEach(async () => {
    context = await createTestContext({ sqlite: createNodeSqlite(getDatabasePath()) });
    intake = buildIntake(await createSampleInventory(context), listCells({ rows: 9, cols: 9 }));
    expected = await dumpDatabase(context);
    // SQLite raises a limit below the current page count to that count.
    await executeSql(context.database, "PRAGMA max_page_count = 1");
  });

  afterEach(() => context.database.close());

  test("fails an action with STORAGE_FULL and keeps the data", async () => {
    await expect(createAliquots(context, intake)).rejects.toMatchObject({ code: "STORAGE_FULL" });

    expect(await dumpDatabase(context)).toEqual(expected);
  });

  test("fails a restore with STORAGE_FULL and keeps the data", async () => {
    const payload = readVectorPayload();
    const events = Array.from({ length: 500 }, (_, index) => ({
      ...payload.events[0],
      id: `event-${index}`,
    }));
    const inventory = await parseInventory({ ...payload, events });

    const result = replaceInventory(context, { inventory });

    await expect(result).rejects.toMatchObject({ code: "STORAGE_FULL" });
    expect(await dumpDatabase(context)).toEqual(expected);
  });

  test("lets the same action succeed once there is space", async () => {
    await expect(createAliquots(context, intake)).rejects.toThrow();
    await executeSql(context.database, "PRAGMA max_page_count = 100000");

    expect(await createAliquots(context, intake)).toHaveLength(81);
  });
});
