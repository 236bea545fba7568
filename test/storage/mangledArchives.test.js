import * as fc from "fast-check";

import { COLLECTION_NAMES } from "@/constants/archive";
import { RuleError } from "@/errors/RuleError";
import {
  getInventoryCounts,
  openArchive,
  readArchiveFile,
  replaceInventory,
} from "@/services/restoreService";

import { createTestContext } from "../testContext";
import { PASSWORD, readVector, readVectorPayload } from "./archiveFiles";
import { parseInventory } from "./vectorInventory";

jest.mock("@noble/hashes/pbkdf2.js", () => jest.requireActual("./nodePbkdf2"));

const SEED = 20270110;
const VALID_BYTES = readVector("valid.rimebox");
const HEADER_LENGTH = VALID_BYTES.indexOf(0x0a);

// The header is a small part of the file and has the most cases, so it gets half of the offsets.
const offsetArbitrary = fc.oneof(fc.nat(HEADER_LENGTH), fc.nat(VALID_BYTES.length - 1));

function spliceBytes(offset, deleteCount, insertedBytes) {
  const tail = VALID_BYTES.subarray(offset + deleteCount);
  return Buffer.concat([VALID_BYTES.subarray(0, offset), insertedBytes, tail]);
}

const mangledBytesArbitrary = fc
  .oneof(
    offsetArbitrary.map((offset) => VALID_BYTES.subarray(0, offset)),
    fc
      .tuple(offsetArbitrary, fc.integer({ min: 1, max: 255 }))
      .map(([offset, mask]) => spliceBytes(offset, 1, Uint8Array.of(VALID_BYTES[offset] ^ mask))),
    fc.tuple(offsetArbitrary, fc.nat(40), fc.uint8Array()).map((edit) => spliceBytes(...edit)),
    fc.uint8Array({ maxLength: 300 }),
  )
  .filter((bytes) => Buffer.compare(bytes, VALID_BYTES) !== 0);

const VALID_RECORDS = COLLECTION_NAMES.flatMap((name) => readVectorPayload()[name]);
const ADDED_FIELDS = ["number", "nextAliquotNumber", "colorIndex", "checkedOutAt", "aliquotName"];

// A value from another record passes the field's schema and so reaches the rules between records.
const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.integer({ min: -1, max: 60 }),
  fc.string({ unit: "binary" }),
  fc.constantFrom(undefined, ...VALID_RECORDS.flatMap(Object.values)),
);

const mangledPayloadArbitrary = fc
  .array(fc.tuple(fc.nat(VALID_RECORDS.length - 1), fc.nat(), valueArbitrary), {
    minLength: 1,
    maxLength: 3,
  })
  .map((edits) => {
    const payload = readVectorPayload();
    const records = COLLECTION_NAMES.flatMap((name) => payload[name]);
    for (const [recordIndex, fieldIndex, value] of edits) {
      const fieldNames = [...Object.keys(records[recordIndex]), ...ADDED_FIELDS];
      records[recordIndex][fieldNames[fieldIndex % fieldNames.length]] = value;
    }
    return payload;
  });

function expectArchiveError(error) {
  expect(error).toBeInstanceOf(RuleError);
  expect(error.code).toMatch(/^ARCHIVE_/);
}

test("a file with mangled bytes is refused with a named cause", async () => {
  const context = await createTestContext();

  const property = fc.asyncProperty(mangledBytesArbitrary, async (bytes) => {
    const outcome = await readArchiveFile({ size: bytes.length, readBytes: async () => bytes })
      .then(() => openArchive(context, { bytes, password: PASSWORD }))
      .catch((error) => error);
    expectArchiveError(outcome);
  });

  await fc.assert(property, { seed: SEED, numRuns: 300 });
});

test("a body with mangled fields is refused with a named cause or restores whole", async () => {
  const context = await createTestContext();
  const expectedCounts = { freezers: 1, racks: 1, boxes: 1, samples: 1, aliquots: 4, events: 8 };

  const property = fc.asyncProperty(mangledPayloadArbitrary, async (payload) => {
    const inventory = await parseInventory(payload).catch(expectArchiveError);
    if (!inventory) return;
    await replaceInventory(context, { inventory });
    expect(await getInventoryCounts(context)).toEqual(expectedCounts);
  });

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});
