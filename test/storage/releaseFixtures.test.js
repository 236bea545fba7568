import { copyFileSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { MIGRATIONS } from "@/database/migrations";
import { ARCHIVE_VERSION } from "@/services/archiveHeader";
import { encodeSnapshot } from "@/services/archiveSnapshot";
import { createArchiveTask } from "@/services/archiveTask";
import { openInventory } from "@/services/databaseService";
import { openArchive, replaceInventory } from "@/services/restoreService";

import { createNodeSqlite } from "../nodeSqlite";
import { createTestContext, TEST_START_TIME } from "../testContext";
import { FIXTURE_DIRECTORY, PASSWORD } from "./archiveFiles";
import { dumpSchema, registerDatabasePath } from "./databaseFiles";

jest.mock("@noble/hashes/pbkdf2.js", () => jest.requireActual("./nodePbkdf2"));

const getDatabasePath = registerDatabasePath();

function listVersions(latestVersion) {
  return Array.from({ length: latestVersion }, (_, index) => index + 1);
}

function getFixturePath(fileName) {
  return join(FIXTURE_DIRECTORY, "releases", fileName);
}

function readExpectedRecords(baseName) {
  return JSON.parse(readFileSync(getFixturePath(`${baseName}.json`), "utf8"));
}

async function readRecords(database) {
  const options = { exportedAt: TEST_START_TIME, task: createArchiveTask({}) };
  const { bodyBytes } = await database.runQuery((executor) => encodeSnapshot(executor, options));
  return JSON.parse(Buffer.from(bodyBytes).toString());
}

describe.each(listVersions(MIGRATIONS.length))("a database of schema version %i", (version) => {
  let database;

  beforeEach(async () => {
    copyFileSync(getFixturePath(`schema-${version}.db`), getDatabasePath());
    database = await openInventory(createNodeSqlite(getDatabasePath()));
  });

  afterEach(() => database.close());

  test("opens with every record and event", async () => {
    expect(await readRecords(database)).toMatchObject(readExpectedRecords(`schema-${version}`));
  });

  test("ends with the schema of a new installation", async () => {
    const newDatabase = await openInventory(createNodeSqlite());

    expect(await dumpSchema(database)).toEqual(await dumpSchema(newDatabase));
  });
});

describe.each(listVersions(ARCHIVE_VERSION))("an archive of version %i", (version) => {
  test("restores with every record and event", async () => {
    const context = await createTestContext();
    const bytes = readFileSync(getFixturePath(`archive-${version}.rimebox`));

    await replaceInventory(context, await openArchive(context, { bytes, password: PASSWORD }));

    const expected = readExpectedRecords(`archive-${version}`);
    expect(await readRecords(context.database)).toMatchObject(expected);
  });
});
