import { File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_NAME = "rimebox.db";
// expo-sqlite's default directory, which the native configuration excludes from cloud backup.
const DATABASE_DIRECTORY_NAME = "SQLite";
// The main file comes last, because SQLite deletes a WAL that it finds without its database.
const FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

function getDatabaseFile(fileName) {
  return new File(Paths.document, DATABASE_DIRECTORY_NAME, fileName);
}

function findUnusedDamagedName() {
  for (let number = 1; ; number += 1) {
    const name = `${DATABASE_NAME}.damaged-${number}`;
    if (!FILE_SUFFIXES.some((suffix) => getDatabaseFile(name + suffix).exists)) return name;
  }
}

export function createSqliteAdapter() {
  return {
    async openConnection() {
      // A cached connection could still point at a file that has been set aside.
      const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
      return {
        execute: (sql) => database.execAsync(sql),
        run: async (sql, params) => void (await database.runAsync(sql, params)),
        getAll: (sql, params) => database.getAllAsync(sql, params),
        close: () => database.closeAsync(),
      };
    },

    /** Renames the database and its WAL to an unused name. Close every connection first. */
    async setAsideDatabase() {
      const damagedName = findUnusedDamagedName();
      for (const suffix of FILE_SUFFIXES) {
        const file = getDatabaseFile(DATABASE_NAME + suffix);
        if (file.exists) file.rename(damagedName + suffix);
      }
    },
  };
}
