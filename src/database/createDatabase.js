import { RuleError } from "@/errors/RuleError";
import { runExclusiveTask } from "@/utils/taskQueue";

// expo-sqlite's errors carry SQLite's message but not its result code.
const DAMAGE_MESSAGE =
  /disk image is malformed|malformed database schema|not a database|unsupported file format/i;

function toStorageError(error) {
  if (/disk is full/i.test(error.message)) return new RuleError("STORAGE_FULL", error.message);
  if (DAMAGE_MESSAGE.test(error.message)) return new RuleError("DATABASE_DAMAGED", error.message);
  return new RuleError("STORAGE_FAILED", error.message);
}

export function rethrowAsStorageError(error) {
  throw toStorageError(error);
}

function createExecutor(connection) {
  const getAll = (sql, params = []) => connection.getAll(sql, params).catch(rethrowAsStorageError);
  return {
    execute: (sql) => connection.execute(sql).catch(rethrowAsStorageError),
    run: (sql, params = []) => connection.run(sql, params).catch(rethrowAsStorageError),
    getAll,
    getFirst: async (sql, params) => (await getAll(sql, params))[0] ?? null,
  };
}

/**
 * Puts one connection behind one queue. Transactions on a shared connection must not overlap, and
 * a read must not see a transaction's uncommitted rows, so every task waits for the previous one.
 */
export function createDatabase(connection) {
  const executor = createExecutor(connection);
  const enqueueTask = (task) => runExclusiveTask(executor, () => task(executor));

  function runTransaction(task) {
    return enqueueTask(async () => {
      await executor.execute("BEGIN IMMEDIATE");
      try {
        const result = await task(executor);
        await executor.execute("COMMIT");
        return result;
      } catch (error) {
        // ROLLBACK fails if SQLite has rolled back by itself, as it may on a full disk.
        await executor.execute("ROLLBACK").catch(() => {});
        throw error;
      }
    });
  }

  return {
    runQuery: enqueueTask,
    runTransaction,
    close: () => enqueueTask(() => connection.close()),
  };
}
