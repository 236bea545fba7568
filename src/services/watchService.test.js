import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns";

import { findEvents } from "@/repositories/eventRepository";
import { deleteAliquots, getAliquot, updateAliquot } from "@/services/aliquotService";
import {
  checkOutAliquots,
  consumeAliquots,
  moveAliquots,
  returnAliquots,
} from "@/services/custodyService";
import { syncWatch } from "@/services/watchService";

import { createFakeWatch } from "../../dev/fakeWatch";
import { createTestAliquot } from "../../test/factories";
import { dumpInventory } from "../../test/inventoryDump";
import { createTestContext } from "../../test/testContext";

let context, watch, wearable, aliquot, aliquotId;

beforeEach(async () => {
  context = await createTestContext();
  watch = createFakeWatch({ clock: context.clock });
  wearable = watch.wearable;
  aliquot = await createTestAliquot(context, { cell: "B3", barcode: "AB1", status: "out" });
  aliquotId = aliquot.id;
  await runSync();
  advanceClock();
});

function advanceClock() {
  context.clock.setNow(addMinutes(context.getNow(), 5));
}

function runSync(holder = "Bench 4") {
  return syncWatch(context, { watch, holder });
}

function reconnectWatch() {
  advanceClock();
  wearable.setOffline(false);
  return runSync();
}

async function listWatchEvents() {
  const events = await context.database.runQuery((executor) => findEvents(executor, { limit: 50 }));
  return events.filter(({ device }) => device === "watch").reverse();
}

test("records an offline return with the watch as the device and the original time", async () => {
  wearable.setOffline(true);
  const at = context.getNow().toISOString();
  const action = wearable.returnAliquot({ aliquotId });

  await reconnectWatch();

  expect(await listWatchEvents()).toMatchObject([{ id: action.id, type: "return", at }]);
});

test("returns to the reserved cell and keeps the volume", async () => {
  wearable.returnAliquot({ aliquotId });

  await runSync();

  const expected = { status: "in", row: 1, col: 2, volume: 200 };
  expect(await getAliquot(context, { aliquotId })).toMatchObject(expected);
});

test("marks an action as queued until the phone has applied it", async () => {
  wearable.setOffline(true);
  wearable.returnAliquot({ aliquotId });
  const [queuedEntry] = wearable.getState().aliquots;

  await reconnectWatch();

  expect([queuedEntry, ...wearable.getState().aliquots]).toMatchObject([
    { status: "in", isQueued: true },
    { status: "in", isQueued: false },
  ]);
});

test("applies a check-out and then a return that were both queued offline", async () => {
  await returnAliquots(context, { returns: [{ aliquotId }] });
  wearable.setOffline(true);
  wearable.checkOutAliquot({ aliquotId });
  advanceClock();
  wearable.returnAliquot({ aliquotId });

  await reconnectWatch();

  expect(await listWatchEvents()).toMatchObject([{ type: "checkout" }, { type: "return" }]);
});

test.each(["Bench 4", null])("records holder %p on a check-out", async (holder) => {
  wearable.returnAliquot({ aliquotId });
  wearable.checkOutAliquot({ aliquotId });

  await runSync(holder);

  expect(await getAliquot(context, { aliquotId })).toMatchObject({ status: "out", holder });
});

test("finds the aliquot of a typed code", async () => {
  wearable.returnAliquot({ barcode: " AB1 " });

  await runSync();

  expect(await listWatchEvents()).toMatchObject([{ aliquotId, type: "return" }]);
});

test("a duplicate delivery changes nothing and is not rejected", async () => {
  const action = wearable.returnAliquot({ aliquotId });
  await runSync();
  await checkOutAliquots(context, { aliquotIds: [aliquotId], holder: "Bench 2" });
  const inventory = await dumpInventory(context);

  wearable.sendPayload(JSON.stringify(action));

  expect(await runSync()).toEqual({ appliedCount: 0, rejections: [], error: null });
  expect(await dumpInventory(context)).toEqual(inventory);
});

test("overlapping syncs report a rejection once", async () => {
  wearable.checkOutAliquot({ aliquotId });

  const results = await Promise.all([runSync(), runSync()]);

  expect(results.flatMap(({ rejections }) => rejections)).toHaveLength(1);
});

test("a restart between commit and acknowledgement applies the action once", async () => {
  wearable.returnAliquot({ aliquotId });
  jest.spyOn(watch, "sendResult").mockRejectedValueOnce(new Error("process terminated"));
  await runSync();

  await runSync();

  expect(await listWatchEvents()).toHaveLength(1);
  expect(wearable.getState()).toMatchObject({ queue: [], rejections: [] });
});

test("a failed write leaves its action and those behind it for the next sync", async () => {
  wearable.returnAliquot({ aliquotId });
  wearable.checkOutAliquot({ aliquotId });
  jest.spyOn(context.database, "runTransaction").mockRejectedValueOnce(new Error("disk is full"));
  await runSync();

  await runSync();

  expect(await listWatchEvents()).toMatchObject([{ type: "return" }, { type: "checkout" }]);
});

describe("an aliquot changed on the phone meanwhile", () => {
  beforeEach(() => {
    wearable.setOffline(true);
    wearable.returnAliquot({ aliquotId });
    advanceClock();
  });

  const returnOnPhone = () => returnAliquots(context, { returns: [{ aliquotId }] });
  const moveOnPhone = () =>
    moveAliquots(context, { moves: [{ aliquotId, boxId: aliquot.boxId, row: 0, col: 0 }] });

  async function checkOutAgainOnPhone() {
    await returnOnPhone();
    await checkOutAliquots(context, { aliquotIds: [aliquotId], holder: "Bench 2" });
  }

  test.each([
    ["a return", "STATE_CHANGED", returnOnPhone],
    ["a move", "STATE_CHANGED", moveOnPhone],
    ["a second check-out", "STATE_CHANGED", checkOutAgainOnPhone],
    ["consumption", "STATE_CHANGED", () => consumeAliquots(context, { aliquotIds: [aliquotId] })],
    ["deletion", "NOT_FOUND", () => deleteAliquots(context, { aliquotIds: [aliquotId] })],
  ])("by %s rejects the action as %s", async (_, reason, changeAliquot) => {
    await changeAliquot();
    const inventory = await dumpInventory(context);

    const { rejections } = await reconnectWatch();

    expect(rejections).toMatchObject([{ type: "return", reason }]);
    expect(await dumpInventory(context)).toEqual(inventory);
  });

  test("is named in the rejection", async () => {
    await returnOnPhone();

    const { rejections } = await reconnectWatch();

    expect(rejections).toMatchObject([{ aliquotName: "Plasma lot 7 aliquot 1" }]);
  });

  test("is reported to the watch", async () => {
    await returnOnPhone();

    await reconnectWatch();

    expect(wearable.getState().rejections).toMatchObject([{ rejectionReason: "STATE_CHANGED" }]);
  });

  test("only in volume does not reject the action", async () => {
    await updateAliquot(context, { aliquotId, barcode: "AB1", volume: 50, volumeUnit: "µL" });

    expect(await reconnectWatch()).toMatchObject({ appliedCount: 1 });
  });
});

test.each(["ZZ9", "\u001d"])("rejects unknown code %j", async (barcode) => {
  wearable.returnAliquot({ barcode });

  expect((await runSync()).rejections).toMatchObject([{ reason: "NOT_FOUND", aliquotName: null }]);
});

describe("a malformed message", () => {
  function buildPayload(fields) {
    const at = context.getNow().getTime();
    return JSON.stringify({
      version: 1,
      id: randomUUID(),
      type: "return",
      at,
      aliquotId,
      ...fields,
    });
  }

  test.each([
    ["invalid JSON", () => "{"],
    ["a null body", () => "null"],
    ["a newer version", () => buildPayload({ version: 2 })],
    ["an unknown type", () => buildPayload({ type: "delete" })],
    ["an invalid id", () => buildPayload({ id: "1" })],
    ["a time out of range", () => buildPayload({ at: 1e20 })],
    ["no target", () => buildPayload({ aliquotId: undefined })],
  ])("with %s is dropped and does not block the next one", async (_, getPayload) => {
    wearable.sendPayload(getPayload());
    const action = wearable.returnAliquot({ aliquotId });

    await runSync();

    expect(await listWatchEvents()).toMatchObject([{ id: action.id }]);
    expect(await watch.listMessages()).toEqual([]);
  });

  test("with a readable id gets a result, so that it leaves the watch's queue", async () => {
    wearable.returnAliquot({ barcode: "9".repeat(300) });

    await runSync();

    expect(wearable.getState().rejections).toMatchObject([{ rejectionReason: "MALFORMED" }]);
  });
});
