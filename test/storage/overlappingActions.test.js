import { randomBytes } from "node:crypto";

import { checkOutAliquots, moveAliquots, returnAliquots } from "@/services/custodyService";
import { exportArchive } from "@/services/exportService";
import { createAliquots } from "@/services/intakeService";
import { listCells } from "@/utils/cell";

import { createTestBox, createTestSample } from "../factories";
import { dumpInventory } from "../inventoryDump";
import { createTestContext } from "../testContext";
import { decryptWithNodeCrypto, PASSWORD } from "./archiveFiles";

jest.mock("@noble/hashes/pbkdf2.js", () => jest.requireActual("./nodePbkdf2"));

const CONTESTED_CELL = { row: 8, col: 8 };

/** Returns a context with ten aliquots, and fifty actions on them: twenty target one cell. */
async function prepareActions() {
  let idCount = 0;
  const context = { ...(await createTestContext()), createId: () => `id-${(idCount += 1)}` };
  const boxId = (await createTestBox(context)).id;
  const intake = { boxId, sampleId: (await createTestSample(context)).id, volumeUnit: "µL" };
  const cells = listCells({ rows: 2, cols: 5 });
  const aliquots = await createAliquots(context, { ...intake, cells });
  const actions = aliquots.flatMap(({ id: aliquotId }) => [
    () => checkOutAliquots(context, { aliquotIds: [aliquotId], holder: "Bench 1" }),
    () => checkOutAliquots(context, { aliquotIds: [aliquotId], holder: "Bench 3" }),
    () => moveAliquots(context, { moves: [{ aliquotId, boxId, ...CONTESTED_CELL }] }),
    () => createAliquots(context, { ...intake, cells: [CONTESTED_CELL] }),
    () => returnAliquots(context, { returns: [{ aliquotId }] }),
  ]);
  return { context, actions };
}

function runConcurrently(actions) {
  return Promise.allSettled(actions.map((runAction) => runAction()));
}

test("fifty overlapping actions give the same inventory as one at a time", async () => {
  const overlapping = await prepareActions();
  const sequential = await prepareActions();

  await runConcurrently(overlapping.actions);
  for (const runAction of sequential.actions) await runConcurrently([runAction]);

  expect(overlapping.actions).toHaveLength(50);
  expect(await dumpInventory(overlapping.context)).toEqual(await dumpInventory(sequential.context));
});

test("one of twenty overlapping actions on a cell gets it", async () => {
  const { context, actions } = await prepareActions();

  const results = await runConcurrently(actions);

  const { aliquots } = await dumpInventory(context);
  expect(aliquots.filter((row) => row.row_index === CONTESTED_CELL.row)).toHaveLength(1);
  expect(results.filter(({ reason }) => reason?.code.startsWith("CELL_"))).toHaveLength(19);
});

test("each overlapping action that succeeds logs one event, and no other does", async () => {
  const { context, actions } = await prepareActions();
  const initialCount = (await dumpInventory(context)).custody_events.length;

  const results = await runConcurrently(actions);

  const successCount = results.filter(({ status }) => status === "fulfilled").length;
  expect((await dumpInventory(context)).custody_events).toHaveLength(initialCount + successCount);
});

test("an export holds one snapshot although a write arrives while it reads", async () => {
  const { context, actions } = await prepareActions();
  const runQuery = (task) => {
    const result = context.database.runQuery(task);
    actions.shift()();
    return result;
  };

  const { bytes } = await exportArchive(
    { ...context, database: { runQuery } },
    { password: PASSWORD, getRandomBytes: randomBytes },
  );

  const { aliquots, events } = decryptWithNodeCrypto(bytes, PASSWORD);
  expect(aliquots.map((aliquot) => aliquot.status)).toEqual(Array(10).fill("in"));
  expect(events.map((event) => event.type)).toEqual(Array(10).fill("created"));
});
