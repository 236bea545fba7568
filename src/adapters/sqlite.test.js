import { createSqliteAdapter } from "@/adapters/sqlite";

import { disk } from "../../test/storage/fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("../../test/storage/fakeFileSystem"));
jest.mock("expo-sqlite", () => ({}));

beforeEach(disk.reset);

test("sets the database and its WAL aside under a name that no earlier file has", async () => {
  disk.files.set("document/SQLite/rimebox.db.damaged-1-wal", "earlier");
  disk.files.set("document/SQLite/rimebox.db", "database");
  disk.files.set("document/SQLite/rimebox.db-wal", "wal");

  await createSqliteAdapter().setAsideDatabase();

  expect(Object.fromEntries(disk.files)).toEqual({
    "document/SQLite/rimebox.db.damaged-1-wal": "earlier",
    "document/SQLite/rimebox.db.damaged-2": "database",
    "document/SQLite/rimebox.db.damaged-2-wal": "wal",
  });
});

test("puts a database that was set aside back in place of its replacement", async () => {
  disk.files.set("document/SQLite/rimebox.db", "damaged");
  const undoSetAside = await createSqliteAdapter().setAsideDatabase();
  disk.files.set("document/SQLite/rimebox.db", "replacement");
  disk.files.set("document/SQLite/rimebox.db-wal", "replacement WAL");

  await undoSetAside();

  expect(Object.fromEntries(disk.files)).toEqual({ "document/SQLite/rimebox.db": "damaged" });
});
