import { BOXES_WITH_PARENTS } from "@/repositories/containerRepository";
import { buildContainsCondition, joinConditions } from "@/repositories/sqlConditions";
import { parseCellLabel } from "@/utils/cell";

const BOX_PATH_TEXT = `freezers.search_text || ' / ' || racks.search_text || ' / ' || boxes.search_text`;
const IS_IN_MATCHING_BOX = `aliquots.box_id IN (
  SELECT boxes.id FROM ${BOXES_WITH_PARENTS} WHERE instr(${BOX_PATH_TEXT}, ?))`;

function buildWordCondition(word) {
  const sql = `instr(samples.search_text, ?) OR instr(aliquots.search_text, ?)
    OR ${IS_IN_MATCHING_BOX}`;
  const cell = parseCellLabel(word);
  if (!cell) return { sql, params: [word, word, word] };
  return {
    sql: `${sql} OR (aliquots.row_index = ? AND aliquots.col_index = ?)`,
    params: [word, word, word, cell.row, cell.col],
  };
}

function buildStatusCondition(status, now) {
  if (status === "overdue") {
    return { sql: "aliquots.status = 'out' AND aliquots.due_at < ?", params: [now] };
  }
  return status && { sql: "aliquots.status = ?", params: [status] };
}

/** Orders stored aliquots before consumed ones, then whole-phrase matches first, then by name. */
export async function findMatchingAliquotIds(
  executor,
  { words, phrase, status, now, limit, offset },
) {
  const condition = joinConditions([
    buildStatusCondition(status, now),
    ...words.map(buildWordCondition),
  ]);
  const rows = await executor.getAll(
    `SELECT aliquots.id FROM samples CROSS JOIN aliquots ON aliquots.sample_id = samples.id
     WHERE ${condition.sql}
     ORDER BY aliquots.status = 'consumed',
              (instr(samples.search_text || ' ' || aliquots.search_text, ?)
                OR ${IS_IN_MATCHING_BOX}) IS NOT TRUE,
              samples.sort_key, samples.id, aliquots.number
     LIMIT ? OFFSET ?`,
    [...condition.params, phrase, phrase, limit, offset],
  );
  return rows.map((row) => row.id);
}

export async function findMatchingBoxIds(executor, { words, phrase, limit }) {
  const condition = buildContainsCondition(
    `${BOX_PATH_TEXT} || char(10) || boxes.search_barcode`,
    words,
  );
  const rows = await executor.getAll(
    `SELECT boxes.id FROM ${BOXES_WITH_PARENTS} WHERE ${condition.sql}
     ORDER BY instr(${BOX_PATH_TEXT}, ?) = 0, freezers.search_text, racks.search_text,
              boxes.slot_index
     LIMIT ?`,
    [...condition.params, phrase, limit],
  );
  return rows.map((row) => row.id);
}
