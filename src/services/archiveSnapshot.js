import { concatBytes } from "@noble/hashes/utils.js";

import { COLLECTION_NAMES, RECORD_CHUNK_SIZE } from "@/constants/archive";
import { findRecordChunk } from "@/repositories/inventoryRepository";
import { parseArchiveRecord } from "@/services/archiveBody";
import { assertConsistentInventory } from "@/services/archiveRules";

function encodeText(text) {
  return new TextEncoder().encode(text);
}

/** Returns the array's JSON without its brackets. A null field is left out, to save space. */
function serializeElements(records) {
  return JSON.stringify(records, (_, value) => value ?? undefined).slice(1, -1);
}

/** Validates and encodes one chunk at a time, so that the body never exists as one string. */
async function encodeCollection(executor, name, task) {
  const collection = { byteChunks: [], recordCount: 0, records: [] };
  let afterRowid = 0;
  for (;;) {
    const rows = await findRecordChunk(executor, name, afterRowid);
    if (rows.length === 0) return collection;
    const firstIndex = collection.recordCount;
    const records = rows.map((row, index) => parseArchiveRecord(name, row, firstIndex + index));
    const separator = firstIndex === 0 ? "" : ",";
    collection.byteChunks.push(encodeText(separator + serializeElements(records)));
    collection.recordCount += records.length;
    // Events are most of the data. Their only rule between records, a unique id, is a constraint.
    if (name !== "events") collection.records.push(...records);
    if (rows.length < RECORD_CHUNK_SIZE) return collection;
    afterRowid = rows[rows.length - 1].rowid;
    await task.yieldToEventLoop();
  }
}

/**
 * Returns the archive's body as UTF-8 JSON in `bodyBytes`, with its `counts`. Applies restore's own
 * validation, so it throws where restore would.
 */
export async function encodeSnapshot(executor, { exportedAt, task }) {
  const byteChunks = [encodeText(`{"exportedAt":"${exportedAt}"`)];
  const inventory = {};
  const counts = {};
  for (const name of COLLECTION_NAMES) {
    const collection = await encodeCollection(executor, name, task);
    byteChunks.push(encodeText(`,"${name}":[`), ...collection.byteChunks, encodeText("]"));
    inventory[name] = collection.records;
    counts[name] = collection.recordCount;
  }
  assertConsistentInventory(inventory);
  return { bodyBytes: concatBytes(...byteChunks, encodeText("}")), counts };
}
