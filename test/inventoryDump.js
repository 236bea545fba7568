const TABLE_NAMES = ["freezers", "racks", "boxes", "samples", "aliquots", "custody_events"];

/** Returns every row of every table, for comparing the whole inventory before and after. */
export function dumpInventory(context) {
  return context.database.runQuery(async (executor) => {
    const dump = {};
    for (const tableName of TABLE_NAMES) {
      const order = tableName === "custody_events" ? "sequence" : "id";
      dump[tableName] = await executor.getAll(`SELECT * FROM ${tableName} ORDER BY ${order}`);
    }
    return dump;
  });
}
