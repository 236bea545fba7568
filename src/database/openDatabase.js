import { createDatabase } from "@/database/createDatabase";
import { MIGRATIONS } from "@/database/migrations";
import { RuleError } from "@/errors/RuleError";

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;`;

async function getSchemaVersion(database) {
  const row = await database.runQuery((executor) => executor.getFirst("PRAGMA user_version"));
  return row.user_version;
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
  const database = createDatabase(await sqlite.openConnection());
  try {
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > MIGRATIONS.length) {
      throw new RuleError(
        "DATABASE_NEWER",
        `schema version ${schemaVersion} is newer than ${MIGRATIONS.length}`,
      );
    }
    await database.runQuery((executor) => executor.execute(CONNECTION_PRAGMAS));
    if (schemaVersion < MIGRATIONS.length) await applyMigrations(database, schemaVersion);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
