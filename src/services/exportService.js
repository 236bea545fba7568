import { format } from "date-fns";

import { ARCHIVE_FILE_EXTENSION, COLLECTION_NAMES, RECORD_CHUNK_SIZE } from "@/constants/archive";
import { findRecordChunk } from "@/repositories/inventoryRepository";
import { parseArchiveBody } from "@/services/archiveBody";
import { encryptArchive } from "@/services/archiveCipher";
import { NONCE_LENGTH, SALT_LENGTH } from "@/services/archiveHeader";
import { assertArchivePlan, countCollections, createArchiveTask } from "@/services/archiveTask";
import { getTimestamp } from "@/services/serviceContext";
import { parseInput } from "@/validation/parseInput";
import { newPasswordSchema } from "@/validation/passwordSchema";

/** An absent field reads as null, and leaving it out makes the archive smaller. */
function toArchiveRecord({ rowid, ...record }) {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));
}

async function readCollection(executor, collectionName, task) {
  const records = [];
  let afterRowid = 0;
  for (;;) {
    const rows = await findRecordChunk(executor, collectionName, afterRowid);
    records.push(...rows.map(toArchiveRecord));
    if (rows.length < RECORD_CHUNK_SIZE) return records;
    afterRowid = rows[rows.length - 1].rowid;
    await task.yieldToEventLoop();
  }
}

/** Reads in one task of the database's queue, so no write falls between two tables. */
function readSnapshot(context, task) {
  return context.database.runQuery(async (executor) => {
    const payload = { exportedAt: getTimestamp(context) };
    for (const name of COLLECTION_NAMES) {
      payload[name] = await readCollection(executor, name, task);
    }
    return payload;
  });
}

/**
 * Returns `{ fileName, bytes, counts, exportedAt }`. `onStep` receives "reading", "derivingKey"
 * and "encrypting". `getRandomBytes(byteCount)` must be cryptographically secure.
 */
export async function exportArchive(context, { password, getRandomBytes, onStep, signal }) {
  assertArchivePlan(context);
  parseInput(newPasswordSchema, { password });
  const task = createArchiveTask({ onStep, signal });

  await task.beginStep("reading");
  const payload = await readSnapshot(context, task);
  // Restore's own validation, so that export fails where restore would.
  await parseArchiveBody(payload, task);
  const bytes = await encryptArchive({
    payload,
    password,
    salt: await getRandomBytes(SALT_LENGTH),
    nonce: await getRandomBytes(NONCE_LENGTH),
    beginStep: task.beginStep,
  });
  await task.yieldToEventLoop();

  const { exportedAt } = payload;
  const fileName = `Rimebox-${format(exportedAt, "yyyy-MM-dd-HHmmss")}.${ARCHIVE_FILE_EXTENSION}`;
  return { fileName, bytes, counts: countCollections(payload), exportedAt };
}
