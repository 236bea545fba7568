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

export async function countCheckedOutAliquots(executor) {
  const row = await executor.getFirst(
    "SELECT count(*) AS checkedOutCount FROM aliquots WHERE status = 'out'",
  );
  return row.checkedOutCount;
}
