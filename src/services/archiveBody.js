import { COLLECTION_NAMES, RECORD_CHUNK_SIZE, RECORD_KINDS } from "@/constants/archive";
import { RuleError } from "@/errors/RuleError";
import { fillInventoryDefaults } from "@/services/archiveDefaults";
import { assertConsistentInventory, createRecordError } from "@/services/archiveRules";
import { ARCHIVE_RECORD_SCHEMAS, archiveBodySchema } from "@/validation/archiveSchemas";

/** Returns `input` as its schema normalizes it. `recordIndex` counts within the collection. */
export function parseArchiveRecord(collectionName, input, recordIndex) {
  const kind = RECORD_KINDS[collectionName];
  const { data: record, error } = ARCHIVE_RECORD_SCHEMAS[kind].safeParse(input);
  // A record that is not an object has no field path, and no id either.
  if (error) throw createRecordError(kind, recordIndex, error.issues[0].path[0] ?? "id");
  return record;
}

async function parseCollection(collectionName, inputs, task) {
  const records = [];
  for (const input of inputs) {
    records.push(parseArchiveRecord(collectionName, input, records.length));
    if (records.length % RECORD_CHUNK_SIZE === 0) await task.yieldToEventLoop();
  }
  return records;
}

/** Validates a decrypted payload. Returns `exportedAt` and an `inventory` that is ready to insert. */
export async function parseArchiveBody(payload, task) {
  const { data: body, error } = archiveBodySchema.safeParse(payload);
  if (error) {
    const fieldPath = error.issues[0].path.join(".");
    throw new RuleError("ARCHIVE_BODY_INVALID", `archive body is invalid at "${fieldPath}"`);
  }
  const inventory = {};
  for (const name of COLLECTION_NAMES) {
    inventory[name] = await parseCollection(name, body[name], task);
  }
  assertConsistentInventory(inventory);
  fillInventoryDefaults(inventory);
  return { exportedAt: body.exportedAt, inventory };
}
