import { createDatabase, rethrowAsStorageError } from "@/database/createDatabase";
import { MIGRATIONS } from "@/database/migrations";
import { RuleError } from "@/errors/RuleError";

// fullfsync makes iOS flush the drive's cache on commit. temp_store keeps rows out of temporary
// files. journal_size_limit shrinks the WAL again after a restore. cache_size (negative: KiB) holds the
// indexes behind the fill counts and search of 50,000 aliquots, which the 2 MiB default does not.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = ${-16 * 1024};
  PRAGMA journal_size_limit = ${4 * 1024 * 1024};`;

/** The tables that every schema version has. */
const CORE_TABLE_NAMES = ["freezers", "racks", "boxes", "samples", "aliquots", "custody_events"];

async function assertTablesMatchVersion(executor, schemaVersion) {
  const tables = await executor.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const tableNames = tables.map((table) => table.name);
  const isNew = schemaVersion === 0 && tableNames.length === 0;
  const isComplete =
    schemaVersion > 0 && CORE_TABLE_NAMES.every((name) => tableNames.includes(name));
  if (!isNew && !isComplete) {
    const message = `tables [${tableNames}] do not match schema version ${schemaVersion}`;
    throw new RuleError("DATABASE_DAMAGED", message);
  }
}

/** Reads each table's first row. Unlike `PRAGMA quick_check`, the cost does not grow with rows. */
function probeTables(executor) {
  const probes = CORE_TABLE_NAMES.map((name) => `(SELECT min(rowid) FROM ${name} NOT INDEXED)`);
  return executor.getAll(`SELECT ${probes.join(", ")}`);
}

/** Returns the version of a database that this build can use. Writes nothing. */
async function readSchemaVersion(executor) {
  const { user_version: schemaVersion } = await executor.getFirst("PRAGMA user_version");
  if (schemaVersion > MIGRATIONS.length) {
    const message = `schema version ${schemaVersion} is newer than ${MIGRATIONS.length}`;
    throw new RuleError("DATABASE_NEWER", message);
  }
  await assertTablesMatchVersion(executor, schemaVersion);
  if (schemaVersion > 0) await probeTables(executor);
  return schemaVersion;
}

function applyMigrations(database, schemaVersion) {
  return database.runTransaction(async (transaction) => {
    for (const migrationSql of MIGRATIONS.slice(schemaVersion)) {
      await transaction.execute(migrationSql);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Opens the inventory through the `sqlite` adapter and migrates it to the current schema. */
export async function openDatabase(sqlite) {
  const database = createDatabase(await sqlite.openConnection().catch(rethrowAsStorageError));
  try {
    const schemaVersion = await database.runQuery(readSchemaVersion);
    await database.runQuery((executor) => executor.execute(CONNECTION_PRAGMAS));
    if (schemaVersion < MIGRATIONS.length) await applyMigrations(database, schemaVersion);
    return database;
  } catch (error) {
    // A failure to close must not hide why the database could not be opened.
    await database.close().catch(() => {});
    throw error;
  }
}
