import { rethrowAsStorageError } from "@/database/createDatabase";
import { openDatabase } from "@/database/openDatabase";

/**
 * Returns the database, migrated to the current schema. Rejects with DATABASE_NEWER,
 * DATABASE_DAMAGED, STORAGE_FULL or STORAGE_FAILED, and then leaves the file's contents unchanged.
 */
export function openInventory(sqlite) {
  return openDatabase(sqlite);
}

/** Keeps the damaged file under a new name and opens a new database. Close the old one first. */
export async function openEmptyInventory(sqlite) {
  await sqlite.setAsideDatabase().catch(rethrowAsStorageError);
  return openDatabase(sqlite);
}
