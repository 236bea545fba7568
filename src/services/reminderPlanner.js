import { addDays, max, min, set } from "date-fns";

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_REMINDERS = 60;

// An occurrence is `{ date, kind, aliquotId }`: one reason to notify about one aliquot.

function setLocalHour(date, hours) {
  return set(date, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

function listDueOccurrences(aliquots) {
  return aliquots.map(({ id, dueAt }) => ({ date: dueAt, kind: "due", aliquotId: id }));
}

function listDayBeforeOccurrences(aliquots, reminderHour) {
  return aliquots.map(({ id, dueAt }) => ({
    date: setLocalHour(addDays(dueAt, -1), reminderHour),
    kind: "dueTomorrow",
    aliquotId: id,
  }));
}

function listOverdueOccurrences(aliquots, reminderHour, now) {
  const firstDay = max([now, min(aliquots.map(({ dueAt }) => dueAt))]);
  // One extra day, because reminderHour may already have passed on firstDay.
  return Array.from({ length: MAX_PENDING_REMINDERS + 1 }, (_, dayIndex) => {
    const date = setLocalHour(addDays(firstDay, dayIndex), reminderHour);
    return aliquots
      .filter(({ dueAt }) => dueAt < date)
      .map(({ id }) => ({ date, kind: "overdue", aliquotId: id }));
  }).flat();
}

function groupByTime(occurrences) {
  const groups = new Map();
  for (const occurrence of occurrences) {
    const time = occurrence.date.getTime();
    if (!groups.has(time)) groups.set(time, []);
    groups.get(time).push(occurrence);
  }
  return [...groups.values()];
}

function mergeOccurrences(occurrences) {
  const [first] = occurrences;
  const kind = occurrences.every((other) => other.kind === first.kind) ? first.kind : "mixed";
  const aliquotCount = occurrences.length;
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
  const dueAliquots = aliquots
    .filter(({ status, dueAt }) => status === "out" && dueAt !== null)
    .map(({ id, dueAt }) => ({ id, dueAt: new Date(dueAt) }));
  if (dueAliquots.length === 0) return [];

  const occurrences = [
    ...listDueOccurrences(dueAliquots),
    ...(isPro ? listDayBeforeOccurrences(dueAliquots, reminderHour) : []),
    ...(isPro ? listOverdueOccurrences(dueAliquots, reminderHour, now) : []),
  ];
  return groupByTime(occurrences.filter(({ date }) => date > now))
    .map(mergeOccurrences)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_PENDING_REMINDERS);
}
