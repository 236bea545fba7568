import { readFileSync, truncateSync, writeFileSync } from "node:fs";

import Database from "better-sqlite3";

import { MIGRATIONS } from "@/database/migrations";
import { openEmptyInventory, openInventory } from "@/services/databaseService";
import { listFreezers } from "@/services/freezerService";

import { dumpInventory } from "../../test/inventoryDump";
import { createNodeSqlite } from "../../test/nodeSqlite";
import { querySql, registerDatabasePath } from "../../test/storage/databaseFiles";
import { createFaultySqlite } from "../../test/storage/faultySqlite";
import { createSampleInventory } from "../../test/storage/sampleInventory";
import { createTestContext } from "../../test/testContext";

const PAGE_SIZE = 4096;

const getDatabasePath = registerDatabasePath();
let filePath, sqlite;

beforeEach(() => {
  filePath = getDatabasePath();
  sqlite = createNodeSqlite(filePath);
});

async function writeSampleDatabase() {
  const context = await createTestContext({ sqlite });
  await createSampleInventory(context);
  const dump = await dumpInventory(context);
  await context.database.close();
  return dump;
}

async function readOpenedInventory(openingDatabase) {
  const database = await openingDatabase;
  const dump = await dumpInventory({ database });
  await database.close();
  return dump;
}

/** Runs `task` on the file directly, past every check of the app. */
function accessFile(task) {
  const connection = new Database(filePath);
  const result = task(connection);
  connection.close();
  return result;
}

function executeOnFile(sql) {
  accessFile((connection) => connection.exec(sql));
}

function overwriteBytes(start, end) {
  writeFileSync(filePath, readFileSync(filePath).fill(0xa5, start, end));
}

function overwriteRootPage(name) {
  const sql = "SELECT rootpage FROM sqlite_schema WHERE name = ?";
  const pageNumber = accessFile((connection) => connection.prepare(sql).pluck().get(name));
  overwriteBytes((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
}

describe("openInventory", () => {
  test("reopens a database with all its rows", async () => {
    const expected = await writeSampleDatabase();

    expect(await readOpenedInventory(openInventory(sqlite))).toEqual(expected);
  });

  test.each([
    ["foreign_keys", 1],
    ["journal_mode", "wal"],
    ["synchronous", 2],
    ["temp_store", 2],
  ])("sets %s to %s", async (pragmaName, expected) => {
    const database = await openInventory(sqlite);

    expect(await querySql(database, `PRAGMA ${pragmaName}`)).toEqual([{ [pragmaName]: expected }]);
    await database.close();
  });

  test.each([
    ["a newer schema", "DATABASE_NEWER", () => executeOnFile("PRAGMA user_version = 999")],
    [
      "a newer schema without WAL",
      "DATABASE_NEWER",
      () => executeOnFile("PRAGMA journal_mode = DELETE; PRAGMA user_version = 999"),
    ],
    ["an overwritten header", "DATABASE_DAMAGED", () => overwriteBytes(0, 100)],
    ["an overwritten schema", "DATABASE_DAMAGED", () => overwriteBytes(100, PAGE_SIZE)],
    ["an overwritten table", "DATABASE_DAMAGED", () => overwriteRootPage("custody_events")],
    ["a truncated file", "DATABASE_DAMAGED", () => truncateSync(filePath, 5 * PAGE_SIZE)],
    ["a lost version", "DATABASE_DAMAGED", () => executeOnFile("PRAGMA user_version = 0")],
    ["a missing table", "DATABASE_DAMAGED", () => executeOnFile("DROP TABLE custody_events")],
  ])("rejects %s with %s and changes no byte", async (_, code, changeFile) => {
    await writeSampleDatabase();
    changeFile();
    const expected = readFileSync(filePath);

    await expect(openInventory(sqlite)).rejects.toMatchObject({ code });

    expect(readFileSync(filePath).equals(expected)).toBe(true);
  });

  test("leaves damage outside the launch check to the query that meets it", async () => {
    await writeSampleDatabase();
    overwriteRootPage("racks_by_freezer");
    const context = await createTestContext({ sqlite });

    await expect(listFreezers(context)).rejects.toMatchObject({ code: "DATABASE_DAMAGED" });
    await context.database.close();
  });

  test("rejects a file that cannot be opened with STORAGE_FAILED", async () => {
    const result = openInventory(createNodeSqlite(getDatabasePath("missing/rimebox.db")));

    await expect(result).rejects.toMatchObject({ code: "STORAGE_FAILED" });
  });

  test("rejects with STORAGE_FULL when the schema does not fit", async () => {
    const connection = await sqlite.openConnection();
    await connection.execute("PRAGMA max_page_count = 3");

    const result = openInventory({ openConnection: async () => connection });

    await expect(result).rejects.toMatchObject({ code: "STORAGE_FULL" });
  });
});

describe("migration", () => {
  const NEXT_MIGRATION = "ALTER TABLE freezers ADD note TEXT; UPDATE freezers SET note = name;";
  const releasedCount = MIGRATIONS.length;

  afterEach(() => MIGRATIONS.splice(releasedCount));

  test("creates no table when any one statement of the first launch fails", async () => {
    const faultySqlite = createFaultySqlite(filePath);
    const countingSqlite = createFaultySqlite();
    await openInventory(countingSqlite);

    for (let index = 0; index < countingSqlite.getStatementCount(); index += 1) {
      faultySqlite.setFailingIndex(index);
      await expect(openInventory(faultySqlite)).rejects.toMatchObject({ code: "STORAGE_FAILED" });
      expect(accessFile((connection) => connection.pragma("schema_version"))).toEqual([
        { schema_version: 0 },
      ]);
    }
  });

  test("applies a pending migration once", async () => {
    await writeSampleDatabase();
    MIGRATIONS.push(NEXT_MIGRATION);

    await readOpenedInventory(openInventory(sqlite));
    const { freezers } = await readOpenedInventory(openInventory(sqlite));

    expect(freezers.map((freezer) => freezer.note)).toContain("ULT-1");
  });

  test("undoes every pending migration when a later statement fails", async () => {
    await writeSampleDatabase();
    const expected = readFileSync(filePath);
    MIGRATIONS.push(NEXT_MIGRATION, "DROP INDEX racks_by_freezer; UPDATE racks SET name = NULL;");

    await expect(openInventory(sqlite)).rejects.toMatchObject({ code: "STORAGE_FAILED" });

    expect(readFileSync(filePath).equals(expected)).toBe(true);
  });
});

describe("openEmptyInventory", () => {
  function readSetAsideFile(suffix) {
    return readFileSync(`${filePath}.${suffix}`, "utf8");
  }

  test("opens an empty inventory", async () => {
    await writeSampleDatabase();
    overwriteBytes(0, 100);

    expect((await readOpenedInventory(openEmptyInventory(sqlite))).freezers).toEqual([]);
  });

  test("keeps the damaged file with its WAL", async () => {
    writeFileSync(filePath, "damaged");
    writeFileSync(`${filePath}-wal`, "wal");

    await readOpenedInventory(openEmptyInventory(sqlite));

    expect(["damaged-1", "damaged-1-wal"].map(readSetAsideFile)).toEqual(["damaged", "wal"]);
  });

  test("never overwrites a file that was set aside earlier", async () => {
    for (const contents of ["first", "second"]) {
      writeFileSync(filePath, contents);
      await readOpenedInventory(openEmptyInventory(sqlite));
    }

    expect(["damaged-1", "damaged-2"].map(readSetAsideFile)).toEqual(["first", "second"]);
  });

  test("opens nothing if the damaged file cannot be set aside", async () => {
    const setAsideDatabase = () => Promise.reject(new Error("permission denied"));
    const openConnection = jest.fn();

    const result = openEmptyInventory({ setAsideDatabase, openConnection });

    await expect(result).rejects.toMatchObject({ code: "STORAGE_FAILED" });
    expect(openConnection).not.toHaveBeenCalled();
  });
});
