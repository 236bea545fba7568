import { COLLECTION_NAMES, RECORD_CHUNK_SIZE } from "@/constants/archive";
import { buildSelectList, insertRecords } from "@/repositories/recordRepository";
import { ALIQUOTS, BOXES, CUSTODY_EVENTS, FREEZERS, RACKS, SAMPLES } from "@/repositories/tables";
import { splitIntoChunks } from "@/utils/chunks";

// Reads and writes of the whole inventory.

export const COLLECTION_TABLES = {
  freezers: FREEZERS,
  racks: RACKS,
  boxes: BOXES,
  samples: SAMPLES,
  aliquots: ALIQUOTS,
  events: CUSTODY_EVENTS,
};

const APPEND_ONLY_TRIGGER_NAME = "custody_events_reject_delete";

export function countAllRecords(executor) {
  const counts = COLLECTION_NAMES.map(
    (name) => `(SELECT count(*) FROM ${COLLECTION_TABLES[name].name}) AS ${name}`,
  );
  return executor.getFirst(`SELECT ${counts.join(", ")}`);
}

/** Returns the counts that the free plan limits. */
export function countLimitedRecords(executor) {
  return executor.getFirst(
    `SELECT (SELECT count(*) FROM freezers) AS freezer, (SELECT count(*) FROM racks) AS rack,
            (SELECT count(*) FROM boxes) AS box, (SELECT count(*) FROM samples) AS sample`,
  );
}

/** Returns the next records in insertion order, each with the `rowid` to continue from. */
export function findRecordChunk(executor, collectionName, afterRowid) {
  const table = COLLECTION_TABLES[collectionName];
  return executor.getAll(
    `SELECT rowid AS rowid, ${buildSelectList(table)} FROM ${table.name}
     WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [afterRowid, RECORD_CHUNK_SIZE],
  );
}

/**
 * Returns the trigger that forbids deleting events, and the indexes that enforce nothing, which are
 * faster to build once than to update row by row.
 */
function findSuspendedSchemaObjects(transaction) {
  return transaction.getAll(
    "SELECT type, name, sql FROM sqlite_schema WHERE name = ? OR sql LIKE 'CREATE INDEX %'",
    [APPEND_ONLY_TRIGGER_NAME],
  );
}

/** The only write that removes custody events. A rollback restores the schema with the rows. */
export async function replaceAllRecords(transaction, inventory) {
  const schemaObjects = await findSuspendedSchemaObjects(transaction);
  await transaction.execute(
    schemaObjects.map(({ type, name }) => `DROP ${type} ${name};`).join(""),
  );
  for (const name of [...COLLECTION_NAMES].reverse()) {
    await transaction.execute(`DELETE FROM ${COLLECTION_TABLES[name].name}`);
  }
  for (const name of COLLECTION_NAMES) {
    for (const records of splitIntoChunks(inventory[name], RECORD_CHUNK_SIZE)) {
      await insertRecords(transaction, COLLECTION_TABLES[name], records);
    }
  }
  await transaction.execute(schemaObjects.map(({ sql }) => `${sql};`).join(""));
}
