import { buildSelectList, IN_JSON_ARRAY } from "@/repositories/recordRepository";
import { BOXES, FREEZERS, RACKS } from "@/repositories/tables";

export const BOXES_WITH_PARENTS = `boxes
  JOIN racks ON racks.id = boxes.rack_id
  JOIN freezers ON freezers.id = racks.freezer_id`;

/** The names and ids that make up a box's path. */
export const BOX_LOCATION_COLUMNS = `boxes.name AS boxName, boxes.slot_index AS slotIndex,
  racks.id AS rackId, racks.name AS rackName,
  freezers.id AS freezerId, freezers.name AS freezerName`;

// Takes one parameter: the current instant.
const OCCUPANCY_COLUMNS = `boxes.row_count * boxes.col_count AS cellCount,
  (SELECT count(*) FROM aliquots WHERE box_id = boxes.id) AS occupiedCount,
  (SELECT count(*) FROM aliquots WHERE box_id = boxes.id AND status = 'out') AS outCount,
  (SELECT count(*) FROM aliquots WHERE box_id = boxes.id AND status = 'out' AND due_at < ?)
    AS overdueCount`;

function findBoxSummaries(executor, now, condition, params) {
  return executor.getAll(
    `SELECT ${buildSelectList(BOXES)}, ${BOX_LOCATION_COLUMNS}, ${OCCUPANCY_COLUMNS}
     FROM ${BOXES_WITH_PARENTS} WHERE ${condition} ORDER BY boxes.slot_index`,
    [now, ...params],
  );
}

export function findAllBoxSummaries(executor, now) {
  return findBoxSummaries(executor, now, "TRUE", []);
}

export function findBoxSummariesByIds(executor, boxIds, now) {
  return findBoxSummaries(executor, now, `boxes.id ${IN_JSON_ARRAY}`, [JSON.stringify(boxIds)]);
}

export function findBoxSummariesByRack(executor, rackId, now) {
  return findBoxSummaries(executor, now, "boxes.rack_id = ?", [rackId]);
}

export function findBoxSummariesByFreezer(executor, freezerId, now) {
  return findBoxSummaries(executor, now, "racks.freezer_id = ?", [freezerId]);
}

export function findBoxesByIds(executor, boxIds) {
  return executor.getAll(
    `SELECT ${buildSelectList(BOXES)}, ${BOX_LOCATION_COLUMNS}
     FROM ${BOXES_WITH_PARENTS} WHERE boxes.id ${IN_JSON_ARRAY}`,
    [JSON.stringify(boxIds)],
  );
}

export async function findBoxById(executor, boxId) {
  return (await findBoxesByIds(executor, [boxId]))[0] ?? null;
}

/** Names are not unique, so several boxes can have the same path. */
export function findBoxesByPath(executor, boxPath) {
  return executor.getAll(
    `SELECT ${buildSelectList(BOXES)} FROM ${BOXES_WITH_PARENTS}
     WHERE freezers.name || ' / ' || racks.name || ' / ' || boxes.name = ?`,
    [boxPath],
  );
}

export function findFreezerSummaries(executor, now) {
  return executor.getAll(
    `WITH freezer_totals AS (
       SELECT freezerId, sum(cellCount) AS cellCount, sum(occupiedCount) AS occupiedCount,
              sum(outCount) AS outCount, sum(overdueCount) AS overdueCount
       FROM (SELECT racks.freezer_id AS freezerId, ${OCCUPANCY_COLUMNS}
             FROM boxes JOIN racks ON racks.id = boxes.rack_id)
       GROUP BY freezerId
     )
     SELECT ${buildSelectList(FREEZERS)},
            (SELECT count(*) FROM racks WHERE freezer_id = freezers.id) AS rackCount,
            ifnull(cellCount, 0) AS cellCount, ifnull(occupiedCount, 0) AS occupiedCount,
            ifnull(outCount, 0) AS outCount, ifnull(overdueCount, 0) AS overdueCount
     FROM freezers LEFT JOIN freezer_totals ON freezerId = freezers.id`,
    [now],
  );
}

async function findRacks(executor, condition, params) {
  const racks = await executor.getAll(
    `SELECT ${buildSelectList(RACKS)}, freezers.name AS freezerName,
            (SELECT json_group_array(slot_index) FROM boxes WHERE rack_id = racks.id)
              AS usedSlotIndexes
     FROM racks JOIN freezers ON freezers.id = racks.freezer_id WHERE ${condition}`,
    params,
  );
  return racks.map((rack) => ({ ...rack, usedSlotIndexes: JSON.parse(rack.usedSlotIndexes) }));
}

export function findAllRacks(executor) {
  return findRacks(executor, "TRUE", []);
}

export function findRacksByFreezer(executor, freezerId) {
  return findRacks(executor, "racks.freezer_id = ?", [freezerId]);
}

export async function findRackById(executor, rackId) {
  return (await findRacks(executor, "racks.id = ?", [rackId]))[0] ?? null;
}

/** Returns each box with `aliquots`, reduced to the fields that its thumbnail draws. */
export async function addThumbnailCells(executor, boxes) {
  const rows = await executor.getAll(
    `SELECT box_id AS boxId,
            json_group_array(json_array(row_index, col_index, color_index, status, due_at)) AS cells
     FROM aliquots JOIN samples ON samples.id = aliquots.sample_id
     WHERE box_id ${IN_JSON_ARRAY} GROUP BY box_id`,
    [JSON.stringify(boxes.map((box) => box.id))],
  );
  const toCell = ([row, col, colorIndex, status, dueAt]) => ({
    row,
    col,
    colorIndex,
    status,
    dueAt,
  });
  const cellsByBoxId = new Map(rows.map((row) => [row.boxId, JSON.parse(row.cells).map(toCell)]));
  return boxes.map((box) => ({ ...box, aliquots: cellsByBoxId.get(box.id) ?? [] }));
}
