import { buildSelectList } from "@/repositories/recordRepository";
import { buildContainsCondition } from "@/repositories/sqlConditions";
import { SAMPLES } from "@/repositories/tables";

// "P-12" and "p-12" share a sort key, so `project` itself keeps each group's samples together.
const SAMPLE_ORDERS = {
  name: "sort_key, id",
  project: "project_sort_key NULLS LAST, project, sort_key, rowid",
  recent: "last_used_at DESC, rowid DESC",
};

/**
 * Returns the samples that match all `words`, each with its count of stored aliquots. If `phrase`
 * is given, those that contain it come first.
 */
export function findSampleSummaries(executor, { words, phrase, order, limit, offset }) {
  const condition = buildContainsCondition("search_text", words);
  // The subquery scans the narrow search index, not the table.
  const filter =
    words.length === 0 ? "" : `WHERE rowid IN (SELECT rowid FROM samples WHERE ${condition.sql})`;
  const phraseOrder = phrase
    ? { sql: "instr(search_text, ?) = 0,", params: [phrase] }
    : { sql: "", params: [] };
  return executor.getAll(
    `SELECT ${buildSelectList(SAMPLES)},
            (SELECT count(*) FROM aliquots WHERE sample_id = samples.id AND status <> 'consumed')
              AS storedCount
     FROM samples ${filter}
     ORDER BY ${phraseOrder.sql} ${SAMPLE_ORDERS[order]} LIMIT ? OFFSET ?`,
    [...condition.params, ...phraseOrder.params, limit, offset],
  );
}

export async function findNewestColorIndex(executor) {
  const row = await executor.getFirst(
    "SELECT color_index AS colorIndex FROM samples ORDER BY rowid DESC LIMIT 1",
  );
  return row?.colorIndex ?? null;
}

export async function findRecentProjects(executor, limit) {
  const rows = await executor.getAll(
    `SELECT project FROM samples WHERE project IS NOT NULL
     GROUP BY project_sort_key ORDER BY max(last_used_at) DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => row.project);
}
