import { buildSelectList } from "@/repositories/recordRepository";
import { buildContainsCondition, joinConditions } from "@/repositories/sqlConditions";
import { CUSTODY_EVENTS } from "@/repositories/tables";

/** Returns events newest first, in insertion order. Every filter is optional. */
export async function findEvents(
  executor,
  { aliquotId, types = [], holder, startAt, endAt, words = [], beforeSequence, limit },
) {
  const condition = joinConditions([
    aliquotId && { sql: "aliquot_id = ?", params: [aliquotId] },
    types.length > 0 && { sql: `type IN (${types.map(() => "?").join(", ")})`, params: types },
    holder && { sql: "holder = ?", params: [holder] },
    startAt && { sql: "at >= ?", params: [startAt] },
    endAt && { sql: "at < ?", params: [endAt] },
    beforeSequence && { sql: "sequence < ?", params: [beforeSequence] },
    buildContainsCondition("search_text", words),
  ]);
  const events = await executor.getAll(
    `SELECT sequence, ${buildSelectList(CUSTODY_EVENTS)},
            NOT EXISTS (SELECT 1 FROM aliquots WHERE id = custody_events.aliquot_id) AS isDeleted
     FROM custody_events WHERE ${condition.sql} ORDER BY sequence DESC LIMIT ?`,
    [...condition.params, limit],
  );
  return events.map((event) => ({ ...event, isDeleted: event.isDeleted === 1 }));
}

export async function countCheckouts(executor, aliquotId) {
  const row = await executor.getFirst(
    "SELECT count(*) AS checkoutCount FROM custody_events WHERE aliquot_id = ? AND type = 'checkout'",
    [aliquotId],
  );
  return row.checkoutCount;
}

export async function findHolders(executor) {
  const rows = await executor.getAll(
    "SELECT DISTINCT holder FROM custody_events WHERE holder IS NOT NULL",
  );
  return rows.map((row) => row.holder);
}

export async function hasEvent(executor, eventId) {
  return (await executor.getFirst("SELECT 1 FROM custody_events WHERE id = ?", [eventId])) !== null;
}

/** Whether the aliquot's status or position changed after the ISO 8601 instant `at`. */
export async function hasStateChangeAfter(executor, aliquotId, at) {
  const row = await executor.getFirst(
    `SELECT 1 FROM custody_events
     WHERE aliquot_id = ? AND at > ?
       AND type IN ('checkout', 'return', 'move', 'consumed', 'deleted')
     LIMIT 1`,
    [aliquotId, at],
  );
  return row !== null;
}
