import { useDatabaseStore } from "@/hooks/store/databaseStore";

export const DAMAGE_MESSAGE = "database disk image is malformed";
export const FULL_DISK_MESSAGE = "database or disk is full";

/**
 * Wraps `adapters.sqlite`; call it before the launch. After `failStatements(pattern, message)`, the
 * app's statements that match `pattern` fail with SQLite's `message`, until `clearFault()`.
 */
export function installStorageFaults(adapters) {
  const { sqlite } = adapters;
  let fault = null;

  function addFault(runStatement) {
    return async (sql, params) => {
      if (fault?.pattern.test(sql)) throw new Error(fault.message);
      return runStatement(sql, params);
    };
  }

  adapters.sqlite = {
    ...sqlite,
    async openConnection() {
      const { execute, run, getAll, close } = await sqlite.openConnection();
      return { execute: addFault(execute), run: addFault(run), getAll: addFault(getAll), close };
    },
  };

  return {
    failStatements(pattern, message) {
      fault = { pattern, message };
    },
    /** Fails every commit as a full disk does. */
    fillDisk() {
      fault = { pattern: /^COMMIT/, message: FULL_DISK_MESSAGE };
    },
    clearFault() {
      fault = null;
    },
  };
}

/** Keeps every query and transaction of the app waiting. Call the returned function to resume. */
export function blockDatabase() {
  let resume;
  const blocker = new Promise((resolve) => {
    resume = resolve;
  });
  useDatabaseStore.getState().database.runQuery(() => blocker);
  return resume;
}
