import { randomBytes } from "node:crypto";

import { RECORD_CHUNK_SIZE } from "@/constants/archive";
import { updateAliquot } from "@/services/aliquotService";
import { exportArchive } from "@/services/exportService";
import { openArchive, replaceInventory } from "@/services/restoreService";

import { loadDemoLab } from "../../dev/demoLab";
import { generateInventory } from "../../dev/generateInventory";
import { createTestAliquot, createTestBox, createTestSample } from "../../test/factories";
import { dumpInventory } from "../../test/inventoryDump";
import { decryptWithNodeCrypto, PASSWORD, readHeader } from "../../test/storage/archiveFiles";
import { executeSql } from "../../test/storage/databaseFiles";
import { createSampleInventory } from "../../test/storage/sampleInventory";
import { createTestContext, TEST_START_TIME } from "../../test/testContext";

jest.mock("@noble/hashes/pbkdf2.js", () => jest.requireActual("../../test/storage/nodePbkdf2"));

const STEPS = ["reading", "derivingKey", "encrypting"];

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function runExport(options) {
  return exportArchive(context, { password: PASSWORD, getRandomBytes: randomBytes, ...options });
}

async function createExtremeValues() {
  const box = await createTestBox(context, { name: "🧊".repeat(60), rows: 26, cols: 26 });
  const sample = await createTestSample(context, { name: "🧬".repeat(120), notes: 'a\n\tb\\"' });
  const fields = { box, sample, cell: "Z26", volume: 1_000_000, volumeUnit: "mL" };
  const { id } = await createTestAliquot(context, { ...fields, barcode: "9".repeat(256) });
  await updateAliquot(context, { aliquotId: id, volume: 0.000001, volumeUnit: "µL" });
}

test.each([
  ["an empty inventory", () => {}],
  ["every field, status and event type", () => createSampleInventory(context)],
  ["values at their limits", createExtremeValues],
  ["the demo lab", () => loadDemoLab(context)],
  [
    "several chunks of events",
    () => generateInventory(context, { aliquotCount: RECORD_CHUNK_SIZE / 2, seed: 1 }),
  ],
])("a round trip keeps every record and event of %s", async (_, fillInventory) => {
  await fillInventory();
  const target = await createTestContext();

  const { bytes } = await runExport();
  await replaceInventory(target, await openArchive(target, { bytes, password: PASSWORD }));

  expect(await dumpInventory(target)).toEqual(await dumpInventory(context));
});

test("node:crypto alone decrypts an export", async () => {
  const { sample } = await createSampleInventory(context);

  const payload = decryptWithNodeCrypto((await runExport()).bytes, PASSWORD);

  expect(payload.samples[0]).toMatchObject({ id: sample.id, source: "Donor café" });
  expect(Object.keys(payload).join()).toBe(
    "exportedAt,freezers,racks,boxes,samples,aliquots,events",
  );
});

test("returns the counts, the time and a file name in local time", async () => {
  await createTestAliquot(context, { status: "out" });

  expect(await runExport()).toMatchObject({
    fileName: "Rimebox-2027-01-10-100000.rimebox",
    exportedAt: TEST_START_TIME,
    counts: { freezers: 1, racks: 1, boxes: 1, samples: 1, aliquots: 1, events: 2 },
  });
});

test("uses a new salt and nonce each time", async () => {
  const first = readHeader((await runExport()).bytes);
  const second = readHeader((await runExport()).bytes);

  expect(second.salt).not.toBe(first.salt);
  expect(second.nonce).not.toBe(first.nonce);
});

test("keeps the spaces around a password", async () => {
  const { bytes } = await runExport({ password: ` ${PASSWORD} ` });

  expect(decryptWithNodeCrypto(bytes, ` ${PASSWORD} `).exportedAt).toBe(TEST_START_TIME);
});

test("reports its steps in order", async () => {
  const steps = [];

  await runExport({ onStep: (step) => steps.push(step) });

  expect(steps).toEqual(STEPS);
});

test.each(STEPS)("stops with CANCELLED when aborted during %s", async (abortedStep) => {
  const controller = new AbortController();
  const onStep = jest.fn((step) => step === abortedStep && setTimeout(() => controller.abort()));

  const result = runExport({ onStep, signal: controller.signal });

  await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
  expect(onStep).toHaveBeenLastCalledWith(abortedStep);
});

test("refuses the free plan", async () => {
  context = await createTestContext({ isPro: false });

  await expect(runExport()).rejects.toMatchObject({
    code: "PLAN_REQUIRED",
    params: { reason: "archive" },
  });
});

test("refuses a short password", async () => {
  const result = runExport({ password: "123456789" });

  await expect(result).rejects.toMatchObject({ code: "PASSWORD_TOO_SHORT" });
});

test("refuses to write a record that restore would refuse", async () => {
  await createTestAliquot(context);
  await executeSql(context.database, "UPDATE aliquots SET row_index = 20");

  await expect(runExport()).rejects.toMatchObject({
    code: "ARCHIVE_RECORD_INVALID",
    params: { kind: "aliquot", recordNumber: 1, fieldName: "row" },
  });
});
