import {
  getInventoryCounts,
  openArchive,
  readArchiveFile,
  replaceInventory,
} from "@/services/restoreService";
import { searchInventory } from "@/services/searchService";

import { createFakeFiles } from "../../dev/fakeFiles";
import { createTestAliquot } from "../../test/factories";
import { dumpInventory } from "../../test/inventoryDump";
import {
  encryptWithNodeCrypto,
  PASSWORD,
  readHeader,
  readVector,
  replaceHeaderFields,
} from "../../test/storage/archiveFiles";
import { dumpSchema, executeSql } from "../../test/storage/databaseFiles";
import { createSampleInventory } from "../../test/storage/sampleInventory";
import { parseInventory } from "../../test/storage/vectorInventory";
import { createTestContext } from "../../test/testContext";

jest.mock("@noble/hashes/pbkdf2.js", () => jest.requireActual("../../test/storage/nodePbkdf2"));

const VALID_BYTES = readVector("valid.rimebox");
const VALID_COUNTS = { freezers: 1, racks: 1, boxes: 1, samples: 1, aliquots: 4, events: 8 };
const PLAN_ERROR = { code: "PLAN_REQUIRED", params: { reason: "archive" } };

async function readBytesAsFile(bytes) {
  const files = createFakeFiles();
  files.setNextPickedFile({ name: "lab.rimebox", bytes });
  return readArchiveFile(await files.pickFile());
}

describe("readArchiveFile", () => {
  const changeHeader = (fields) => replaceHeaderFields(VALID_BYTES, fields);

  test("returns the bytes of an archive", async () => {
    expect(await readBytesAsFile(VALID_BYTES)).toEqual(VALID_BYTES);
  });

  test.each([
    ["an empty file", new Uint8Array(), "ARCHIVE_EMPTY"],
    ["a photo", Buffer.from("89504e470d0a1a0a0000000d", "hex"), "ARCHIVE_NOT_RECOGNIZED"],
    ["a plaintext body", readVector("valid.json"), "ARCHIVE_NOT_RECOGNIZED"],
    ["another format", changeHeader({ format: "other" }), "ARCHIVE_NOT_RECOGNIZED"],
    ["the newer-version vector", readVector("newer-version.rimebox"), "ARCHIVE_NEWER"],
    ["a newer version with a new KDF", changeHeader({ version: 2, kdf: "new" }), "ARCHIVE_NEWER"],
    ["another KDF", changeHeader({ kdf: "scrypt" }), "ARCHIVE_UNSUPPORTED"],
    ["another iteration count", changeHeader({ iterations: 1e9 }), "ARCHIVE_UNSUPPORTED"],
    ["another cipher", changeHeader({ cipher: "AES-256-CBC" }), "ARCHIVE_UNSUPPORTED"],
  ])("refuses %s", async (_, bytes, code) => {
    await expect(readBytesAsFile(bytes)).rejects.toMatchObject({ code });
  });

  test("refuses a file over 128 MB without reading it", async () => {
    const pickedFile = { size: 128 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(readArchiveFile(pickedFile)).rejects.toMatchObject({
      code: "ARCHIVE_TOO_LARGE",
      params: { limitMegabytes: 128 },
    });
    expect(pickedFile.readBytes).not.toHaveBeenCalled();
  });
});

describe("openArchive", () => {
  const STEPS = ["derivingKey", "decrypting", "validating"];
  const AUTHENTICATION_ERROR = {
    code: "ARCHIVE_AUTHENTICATION_FAILED",
    params: { field: "password" },
  };
  const { salt, nonce } = readHeader(VALID_BYTES);

  async function openBytes(bytes, options) {
    const context = { database: null, isPro: () => true };
    const input = { bytes: await readBytesAsFile(bytes), password: PASSWORD, ...options };
    return openArchive(context, input);
  }

  function replaceByte(offset, character) {
    const bytes = Buffer.from(VALID_BYTES);
    bytes.write(character, typeof offset === "string" ? bytes.indexOf(offset) : offset);
    return bytes;
  }

  test("gives the valid vector's date and counts without a database", async () => {
    expect(await openBytes(VALID_BYTES)).toMatchObject({
      exportedAt: "2027-01-09T08:00:00.000Z",
      counts: VALID_COUNTS,
    });
  });

  test("refuses a wrong password", async () => {
    const result = openBytes(VALID_BYTES, { password: `${PASSWORD} ` });

    await expect(result).rejects.toMatchObject(AUTHENTICATION_ERROR);
  });

  test.each([
    ["a changed salt", replaceByte(salt, "A")],
    ["a salt that is not base64", replaceByte(salt, "!")],
    ["a salt that ends its JSON string", replaceByte(salt, '"')],
    ["a changed nonce", replaceByte(nonce, "A")],
    ["a line feed in the nonce", replaceByte(nonce, "\n")],
    ["an added header field", replaceHeaderFields(VALID_BYTES, { note: "added" })],
    ["a changed body", replaceByte(1000, "A")],
    ["a changed tag", replaceByte(VALID_BYTES.length - 1, "A")],
    ["a truncated tag", VALID_BYTES.subarray(0, -1)],
    ["no body", VALID_BYTES.subarray(0, VALID_BYTES.indexOf(0x0a) + 1)],
    ["a truncated header", VALID_BYTES.subarray(0, 60)],
  ])("fails authentication for %s", async (_, bytes) => {
    await expect(openBytes(bytes)).rejects.toMatchObject(AUTHENTICATION_ERROR);
  });

  test("names the cell of the cell-conflict vector", async () => {
    await expect(openBytes(readVector("cell-conflict.rimebox"))).rejects.toMatchObject({
      code: "ARCHIVE_CELL_CONFLICT",
      params: { cellLabel: "A1", boxName: "Plasma 2026" },
    });
  });

  test.each([
    ["JSON", "Plasma lot 7"],
    ["UTF-8", Buffer.from([0x22, 0xff, 0x22])],
    ["an object", "null"],
  ])("refuses an authentic body that is not %s", async (_, body) => {
    const result = openBytes(encryptWithNodeCrypto(body, PASSWORD));

    await expect(result).rejects.toMatchObject({ code: "ARCHIVE_BODY_INVALID" });
  });

  test("reports its steps in order", async () => {
    const steps = [];

    await openBytes(VALID_BYTES, { onStep: (step) => steps.push(step) });

    expect(steps).toEqual(STEPS);
  });

  test.each(STEPS)("stops with CANCELLED when aborted during %s", async (abortedStep) => {
    const controller = new AbortController();
    const onStep = jest.fn((step) => step === abortedStep && setTimeout(() => controller.abort()));

    const result = openBytes(VALID_BYTES, { onStep, signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
    expect(onStep).toHaveBeenLastCalledWith(abortedStep);
  });

  test("refuses the free plan", async () => {
    const result = openArchive({ isPro: () => false }, { bytes: VALID_BYTES, password: PASSWORD });

    await expect(result).rejects.toMatchObject(PLAN_ERROR);
  });
});

describe("replaceInventory", () => {
  let context, inventory;

  beforeEach(async () => {
    context = await createTestContext();
    await createSampleInventory(context);
    inventory = await parseInventory();
  });

  test("leaves nothing of the previous inventory", async () => {
    const emptyContext = await createTestContext();
    await replaceInventory(emptyContext, { inventory });

    await replaceInventory(context, { inventory });

    expect(await getInventoryCounts(context)).toEqual(VALID_COUNTS);
    expect(await dumpInventory(context)).toEqual(await dumpInventory(emptyContext));
  });

  test("keeps every index and trigger", async () => {
    const expected = await dumpSchema(context.database);

    await replaceInventory(context, { inventory });

    expect(await dumpSchema(context.database)).toEqual(expected);
  });

  test("keeps the custody log append-only", async () => {
    await replaceInventory(context, { inventory });

    const result = executeSql(context.database, "DELETE FROM custody_events");

    await expect(result).rejects.toThrow("append-only");
  });

  test("makes the restored aliquots searchable", async () => {
    await replaceInventory(context, { inventory });

    expect((await searchInventory(context, { text: "p-12" })).items).toHaveLength(4);
  });

  test("numbers the next aliquot after the restored ones", async () => {
    await replaceInventory(context, { inventory });

    const parents = { box: inventory.boxes[0], sample: inventory.samples[0] };

    expect((await createTestAliquot(context, { ...parents, cell: "B1" })).number).toBe(5);
  });

  test("refuses the free plan", async () => {
    const result = replaceInventory({ ...context, isPro: () => false }, { inventory });

    await expect(result).rejects.toMatchObject(PLAN_ERROR);
  });
});
