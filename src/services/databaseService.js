import { rethrowAsStorageError } from "@/database/createDatabase";
import { openDatabase } from "@/database/openDatabase";

/**
 * Returns the database, migrated to the current schema. Rejects with DATABASE_NEWER,
 * DATABASE_DAMAGED, STORAGE_FULL or STORAGE_FAILED, and then leaves the file's contents unchanged.
 */
export function openInventory(sqlite) {
  return openDatabase(sqlite);
}

/**
 * Keeps the damaged file under a new name and opens a new database; close the old one first. If
 * that or the optional `populateDatabase(database)` fails, the damaged file returns to its name, so
 * the next launch does not mistake an empty database for the inventory.
 */
export async function openEmptyInventory(sqlite, populateDatabase) {
  const undoSetAside = await sqlite.setAsideDatabase().catch(rethrowAsStorageError);
  let database = null;
  try {
    database = await openDatabase(sqlite);
    await populateDatabase?.(database);
    return database;
  } catch (error) {
    await database?.close();
    await undoSetAside();
    throw error;
  }
}
