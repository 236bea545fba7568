// Reads and writes that are the same for every table of `tables.js`. A write takes any number of
// records in one statement, because each statement is a native round trip on a phone.

/** The SQL for membership in a JSON array parameter. */
export const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

export function buildSelectList(table) {
  return Object.entries(table.columns)
    .map(([field, column]) => `${table.name}.${column} AS "${field}"`)
    .join(", ");
}

function listWritableColumns(table) {
  return [...Object.values(table.columns), ...Object.keys(table.derivedColumns)];
}

function serializeRecords(table, records) {
  const fields = Object.keys(table.columns);
  const derivations = Object.values(table.derivedColumns);
  return JSON.stringify(
    records.map((record) => [
      ...fields.map((field) => record[field]),
      ...derivations.map((deriveValue) => deriveValue(record)),
    ]),
  );
}

export function findRecordById(executor, table, id) {
  return executor.getFirst(`SELECT ${buildSelectList(table)} FROM ${table.name} WHERE id = ?`, [
    id,
  ]);
}

export function insertRecords(executor, table, records) {
  const columns = listWritableColumns(table);
  const values = columns.map((_, index) => `value ->> ${index}`);
  // Materializing as JSONB parses each record once, instead of looking its text up per column.
  return executor.run(
    `INSERT INTO ${table.name} (${columns.join(", ")})
     WITH records AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     SELECT ${values.join(", ")} FROM records`,
    [serializeRecords(table, records)],
  );
}

/** Overwrites the rows that have the ids of `records`. `id` is every table's first column. */
export function updateRecords(executor, table, records) {
  const assignments = listWritableColumns(table)
    .map((column, index) => `${column} = record.value ->> ${index}`)
    .slice(1);
  return executor.run(
    `UPDATE ${table.name} SET ${assignments.join(", ")}
     FROM json_each(?) AS record WHERE ${table.name}.id = record.value ->> 0`,
    [serializeRecords(table, records)],
  );
}

export function deleteRecords(executor, table, ids) {
  return executor.run(`DELETE FROM ${table.name} WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]);
}
