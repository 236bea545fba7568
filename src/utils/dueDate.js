import { addDays, isSameDay, set } from "date-fns";

const DEFAULT_DUE_HOUR = 17;

export function isOverdue({ status, dueAt }, now) {
  return status === "out" && dueAt !== null && new Date(dueAt) < now;
}

/** Returns "in", "out", "overdue" or "consumed". */
export function getDisplayStatus(aliquot, now) {
  return isOverdue(aliquot, now) ? "overdue" : aliquot.status;
}

/** Returns the instant at a local time of day on the calendar day of `date`. */
export function buildDueAt(date, hours = DEFAULT_DUE_HOUR, minutes = 0) {
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString();
}

/** Returns the one-tap due dates that still lie in the future. */
export function listDuePresets(now) {
  return [
    { name: "today", dueAt: buildDueAt(now) },
    { name: "tomorrow", dueAt: buildDueAt(addDays(now, 1)) },
  ].filter((preset) => new Date(preset.dueAt) > now);
}

/** Returns the section of the Due list: "overdue", "today", "later" or "none". */
export function getDueGroup(aliquot, now) {
  if (aliquot.dueAt === null) return "none";
  if (isOverdue(aliquot, now)) return "overdue";
  return isSameDay(aliquot.dueAt, now) ? "today" : "later";
}
