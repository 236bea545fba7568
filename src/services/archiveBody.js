import { RECORD_CHUNK_SIZE } from "@/constants/archive";
import { RuleError } from "@/errors/RuleError";
import { fillInventoryDefaults } from "@/services/archiveDefaults";
import { assertConsistentInventory, createRecordError } from "@/services/archiveRules";
import { ARCHIVE_RECORD_SCHEMAS, archiveBodySchema } from "@/validation/archiveSchemas";

async function parseRecords(kind, inputs, task) {
  const records = [];
  for (const input of inputs) {
    const result = ARCHIVE_RECORD_SCHEMAS[kind].safeParse(input);
    if (!result.success) {
      // A record that is not an object has no field path, and no id either.
      throw createRecordError(kind, records.length, result.error.issues[0].path[0] ?? "id");
    }
    records.push(result.data);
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
  const inventory = {
    freezers: await parseRecords("freezer", body.freezers, task),
    racks: await parseRecords("rack", body.racks, task),
    boxes: await parseRecords("box", body.boxes, task),
    samples: await parseRecords("sample", body.samples, task),
    aliquots: await parseRecords("aliquot", body.aliquots, task),
    events: await parseRecords("event", body.events, task),
  };
  assertConsistentInventory(inventory);
  fillInventoryDefaults(inventory);
  return { exportedAt: body.exportedAt, inventory };
}
