import { BOX_LOCATION_COLUMNS } from "@/repositories/containerRepository";
import { buildSelectList, IN_JSON_ARRAY } from "@/repositories/recordRepository";
import { ALIQUOTS } from "@/repositories/tables";

// Every aliquot is read with its sample and location. CROSS JOIN keeps aliquots the outer loop.
const SELECT_ALIQUOTS = `
  SELECT ${buildSelectList(ALIQUOTS)}, ${BOX_LOCATION_COLUMNS},
         samples.name AS sampleName, samples.project, samples.color_index AS colorIndex
  FROM aliquots
  CROSS JOIN samples ON samples.id = aliquots.sample_id
  LEFT JOIN boxes ON boxes.id = aliquots.box_id
  LEFT JOIN racks ON racks.id = boxes.rack_id
  LEFT JOIN freezers ON freezers.id = racks.freezer_id`;

/** Returns the aliquots that exist, once each, in the order of `aliquotIds`. */
export async function findAliquotsByIds(executor, aliquotIds) {
  const aliquots = await executor.getAll(`${SELECT_ALIQUOTS} WHERE aliquots.id ${IN_JSON_ARRAY}`, [
    JSON.stringify(aliquotIds),
  ]);
  const aliquotsById = new Map(aliquots.map((aliquot) => [aliquot.id, aliquot]));
  return [...new Set(aliquotIds)].map((id) => aliquotsById.get(id)).filter(Boolean);
}

export function findAliquotsByBoxes(executor, boxIds) {
  return executor.getAll(
    `${SELECT_ALIQUOTS} WHERE aliquots.box_id ${IN_JSON_ARRAY}
     ORDER BY aliquots.box_id, aliquots.row_index, aliquots.col_index`,
    [JSON.stringify(boxIds)],
  );
}

export function findAliquotsBySample(executor, sampleId) {
  return executor.getAll(
    `${SELECT_ALIQUOTS} WHERE aliquots.sample_id = ? ORDER BY aliquots.number`,
    [sampleId],
  );
}

export function findRecentAliquots(executor, limit) {
  return executor.getAll(
    `${SELECT_ALIQUOTS} ORDER BY aliquots.updated_at DESC, aliquots.rowid DESC LIMIT ?`,
    [limit],
  );
}

export function findCheckedOutAliquots(executor, { limit, offset }) {
  return executor.getAll(
    `${SELECT_ALIQUOTS} WHERE aliquots.status = 'out'
     ORDER BY aliquots.due_at NULLS LAST, aliquots.checked_out_at LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export function findDueDates(executor) {
  return executor.getAll(
    "SELECT id, status, due_at AS dueAt FROM aliquots WHERE status = 'out' AND due_at IS NOT NULL",
  );
}

export async function countCheckedOutAliquots(executor) {
  const row = await executor.getFirst(
    "SELECT count(*) AS checkedOutCount FROM aliquots WHERE status = 'out'",
  );
  return row.checkedOutCount;
}

export async function countOverdueAliquots(executor, now) {
  const row = await executor.getFirst(
    "SELECT count(*) AS overdueCount FROM aliquots WHERE status = 'out' AND due_at < ?",
    [now],
  );
  return row.overdueCount;
}

/** Returns `{ id, boxId, row, col, status }` of the aliquots that hold any of `positions`. */
export function findOccupants(executor, positions) {
  return executor.getAll(
    `SELECT aliquots.id, box_id AS boxId, row_index AS "row", col_index AS col, status
     FROM json_each(?) AS position CROSS JOIN aliquots
       ON box_id = position.value ->> 0
      AND row_index = position.value ->> 1
      AND col_index = position.value ->> 2`,
    [JSON.stringify(positions.map(({ boxId, row, col }) => [boxId, row, col]))],
  );
}

/** SQLite checks the unique cell index row by row, so a swap must free its cells first. */
export function clearAliquotCells(executor, aliquotIds) {
  return executor.run(
    `UPDATE aliquots SET row_index = NULL, col_index = NULL WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(aliquotIds)],
  );
}
