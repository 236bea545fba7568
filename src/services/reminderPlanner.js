import { addDays, max, min, set } from "date-fns";

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_REMINDERS = 60;

// A batch is `{ dueAt, aliquotCount, aliquotId }`: the aliquots that share a due date, and the id
// of the first. An occurrence is a batch with the `date` and `kind` of one reason to notify.

function setLocalHour(date, hours) {
  return set(date, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(getKey(item))) groups.set(getKey(item), []);
    groups.get(getKey(item)).push(item);
  }
  return [...groups.values()];
}

function listBatches(aliquots) {
  const dueAliquots = aliquots.filter(({ status, dueAt }) => status === "out" && dueAt !== null);
  return groupByKey(dueAliquots, ({ dueAt }) => dueAt).map((group) => ({
    dueAt: new Date(group[0].dueAt),
    aliquotCount: group.length,
    aliquotId: group[0].id,
  }));
}

function listDueOccurrences(batches) {
  return batches.map((batch) => ({ ...batch, date: batch.dueAt, kind: "due" }));
}

function listDayBeforeOccurrences(batches, reminderHour) {
  return batches.map((batch) => ({
    ...batch,
    date: setLocalHour(addDays(batch.dueAt, -1), reminderHour),
    kind: "dueTomorrow",
  }));
}

function listOverdueOccurrences(batches, reminderHour, now) {
  const firstDay = max([now, min(batches.map(({ dueAt }) => dueAt))]);
  // One extra day, because reminderHour may already have passed on firstDay.
  return Array.from({ length: MAX_PENDING_REMINDERS + 1 }, (_, dayIndex) => {
    const date = setLocalHour(addDays(firstDay, dayIndex), reminderHour);
    return batches
      .filter(({ dueAt }) => dueAt < date)
      .map((batch) => ({ ...batch, date, kind: "overdue" }));
  }).flat();
}

function mergeOccurrences(occurrences) {
  const [first] = occurrences;
  const kind = occurrences.every((other) => other.kind === first.kind) ? first.kind : "mixed";
  const aliquotCount = occurrences.reduce((sum, other) => sum + other.aliquotCount, 0);
  const aliquotId = aliquotCount === 1 ? first.aliquotId : null;
  // The id covers all content, so a reminder whose content changes gets a new id.
  const id = [first.date.getTime(), kind, aliquotId ?? aliquotCount].join("_");
  return { id, date: first.date, kind, aliquotCount, aliquotId };
}

/**
 * Returns the reminders that should be pending, soonest first, each as
 * `{ id, date, kind, aliquotCount, aliquotId }`. `kind` is "due", "dueTomorrow", "overdue", or
 * "mixed" when several kinds fall on one instant. `aliquotId` is null if `aliquotCount` exceeds 1.
 */
export function planReminders({ aliquots, isPro, reminderHour, now }) {
  const batches = listBatches(aliquots);
  if (batches.length === 0) return [];

  const occurrences = [
    ...listDueOccurrences(batches),
    ...(isPro ? listDayBeforeOccurrences(batches, reminderHour) : []),
    ...(isPro ? listOverdueOccurrences(batches, reminderHour, now) : []),
  ];
  const futureOccurrences = occurrences.filter(({ date }) => date > now);
  return groupByKey(futureOccurrences, ({ date }) => date.getTime())
    .map(mergeOccurrences)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_PENDING_REMINDERS);
}
