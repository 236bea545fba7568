import { existsSync, renameSync, rmSync } from "node:fs";

import Database from "better-sqlite3";

const FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

function renameDatabase(oldPath, newPath) {
  for (const suffix of FILE_SUFFIXES) {
    if (existsSync(oldPath + suffix)) renameSync(oldPath + suffix, newPath + suffix);
  }
}

function findUnusedDamagedPath(filePath) {
  for (let number = 1; ; number += 1) {
    const damagedPath = `${filePath}.damaged-${number}`;
    if (!FILE_SUFFIXES.some((suffix) => existsSync(damagedPath + suffix))) return damagedPath;
  }
}

/** The `sqlite` adapter on better-sqlite3, for tests and benchmarks. */
export function createNodeSqlite(filePath = ":memory:") {
  return {
    async openConnection() {
      const connection = new Database(filePath);
      // better-sqlite3 enables foreign keys by default and expo-sqlite does not.
      connection.pragma("foreign_keys = OFF");
      return {
        execute: async (sql) => void connection.exec(sql),
        run: async (sql, params) => void connection.prepare(sql).run(params),
        getAll: async (sql, params) => connection.prepare(sql).all(params),
        close: async () => void connection.close(),
      };
    },

    async setAsideDatabase() {
      const damagedPath = findUnusedDamagedPath(filePath);
      renameDatabase(filePath, damagedPath);
      return async () => {
        FILE_SUFFIXES.forEach((suffix) => rmSync(filePath + suffix, { force: true }));
        renameDatabase(damagedPath, filePath);
      };
    },
  };
}
