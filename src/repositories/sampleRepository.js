import { buildSelectList } from "@/repositories/recordRepository";
import { buildContainsCondition } from "@/repositories/sqlConditions";
import { SAMPLES } from "@/repositories/tables";

const SAMPLE_ORDERS = {
  name: "sort_key",
  project: "project_sort_key NULLS LAST, sort_key",
  recent: "last_used_at DESC, rowid DESC",
};

/** Returns the samples that match all `words`, each with its count of stored aliquots. */
export function findSampleSummaries(executor, { words, order, limit, offset }) {
  const condition = buildContainsCondition("search_text", words);
  return executor.getAll(
    `SELECT ${buildSelectList(SAMPLES)},
            (SELECT count(*) FROM aliquots WHERE sample_id = samples.id AND status <> 'consumed')
              AS storedCount
     FROM samples WHERE ${condition.sql} ORDER BY ${SAMPLE_ORDERS[order]} LIMIT ? OFFSET ?`,
    [...condition.params, limit, offset],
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
