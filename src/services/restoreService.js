import { COLLECTION_NAMES } from "@/constants/archive";
import { countAllRecords, replaceAllRecords } from "@/repositories/inventoryRepository";
import { parseArchiveBody } from "@/services/archiveBody";
import { decryptArchive } from "@/services/archiveCipher";
import { assertArchiveSize, splitArchive } from "@/services/archiveHeader";
import { assertArchivePlan, createArchiveTask } from "@/services/archiveTask";

/** Returns the bytes of a file from `files.pickFile`, unless its size or header rules it out. */
export async function readArchiveFile(pickedFile) {
  assertArchiveSize(pickedFile.size);
  const bytes = await pickedFile.readBytes();
  splitArchive(bytes);
  return bytes;
}

/**
 * Returns `{ exportedAt, counts, inventory }`, fully validated. Uses no database. `onStep`
 * receives "derivingKey", "decrypting" and "validating".
 */
export async function openArchive(context, { bytes, password, onStep, signal }) {
  assertArchivePlan(context);
  const task = createArchiveTask({ onStep, signal });
  const payload = await decryptArchive({ bytes, password, beginStep: task.beginStep });
  await task.beginStep("validating");
  const { exportedAt, inventory } = await parseArchiveBody(payload, task);
  await task.yieldToEventLoop();
  const counts = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, inventory[name].length]));
  return { exportedAt, counts, inventory };
}

export function getInventoryCounts(context) {
  return context.database.runQuery(countAllRecords);
}

/** Replaces every record and custody event with the `inventory` from `openArchive`. */
export function replaceInventory(context, { inventory }) {
  return context.database.runTransaction((transaction) => {
    assertArchivePlan(context);
    return replaceAllRecords(transaction, inventory);
  });
}
