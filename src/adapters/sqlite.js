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

function listDatabaseFiles(name) {
  return FILE_SUFFIXES.map((suffix) => getDatabaseFile(name + suffix)).filter(
    (file) => file.exists,
  );
}

function renameDatabase(oldName, newName) {
  for (const suffix of FILE_SUFFIXES) {
    const file = getDatabaseFile(oldName + suffix);
    if (file.exists) file.rename(newName + suffix);
  }
}

function findUnusedDamagedName() {
  for (let number = 1; ; number += 1) {
    const name = `${DATABASE_NAME}.damaged-${number}`;
    if (listDatabaseFiles(name).length === 0) return name;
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

    /**
     * Renames the database and its WAL to an unused name, and returns the function that reverses
     * it. Close every connection before either.
     */
    async setAsideDatabase() {
      const damagedName = findUnusedDamagedName();
      renameDatabase(DATABASE_NAME, damagedName);
      return async () => {
        listDatabaseFiles(DATABASE_NAME).forEach((file) => file.delete());
        renameDatabase(damagedName, DATABASE_NAME);
      };
    },
  };
}
