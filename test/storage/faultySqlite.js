import { createNodeSqlite } from "../nodeSqlite";

/** A `sqlite` adapter that counts the calls on its connections and can fail one of them. */
export function createFaultySqlite(filePath) {
  const sqlite = createNodeSqlite(filePath);
  let statementCount = 0;
  let failingIndex = null;

  function addFault(runStatement) {
    return async (sql, params) => {
      statementCount += 1;
      if (statementCount - 1 === failingIndex) throw new Error("disk I/O error");
      return runStatement(sql, params);
    };
  }

  return {
    async openConnection() {
      const { execute, run, getAll, close } = await sqlite.openConnection();
      return { execute: addFault(execute), run: addFault(run), getAll: addFault(getAll), close };
    },
    getStatementCount: () => statementCount,
    /** Restarts the count, and fails the statement at `index` from now on. Null fails none. */
    setFailingIndex(index) {
      statementCount = 0;
      failingIndex = index;
    },
  };
}
