import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Returns a function that gives a database path in a directory that is deleted after the test. */
export function registerDatabasePath() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "rimebox-"));
  });
  afterEach(() => rmSync(directory, { recursive: true, force: true }));
  return (fileName = "rimebox.db") => join(directory, fileName);
}

export function executeSql(database, sql) {
  return database.runQuery((executor) => executor.execute(sql));
}

export function querySql(database, sql) {
  return database.runQuery((executor) => executor.getAll(sql));
}

export function dumpSchema(database) {
  return querySql(database, "SELECT type, name, sql FROM sqlite_schema ORDER BY name");
}
