import { findDueDates } from "@/repositories/aliquotRepository";
import { planReminders } from "@/services/reminderPlanner";
import { runExclusiveTask } from "@/utils/taskQueue";

async function buildReminderPlan(context, reminderHour) {
  const aliquots = await context.database.runQuery(findDueDates);
  return planReminders({ aliquots, isPro: context.isPro(), reminderHour, now: context.getNow() });
}

async function ensurePermission(notifications) {
  const permission = await notifications.getPermission();
  return permission === "undetermined" ? notifications.requestPermission() : permission;
}

function buildNotification({ id, date, kind, aliquotCount, aliquotId }, describeReminder) {
  const { title, body } = describeReminder({ kind, aliquotCount });
  return { id, date, title, body, data: aliquotId ? { aliquotId } : {} };
}

/** Waits for every request, so that one failure does not stop the others, and returns the errors. */
async function collectErrors(requests) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
}

async function applyReminderPlan(context, { notifications, reminderHour, describeReminder }) {
  const reminders = await buildReminderPlan(context, reminderHour);
  const pendingIds = await notifications.listPending();
  const obsoleteIds = pendingIds.filter((id) => !reminders.some((reminder) => reminder.id === id));
  const missingReminders = reminders.filter(({ id }) => !pendingIds.includes(id));

  // Cancelling comes first, so that the pending count never passes the system's limit.
  const cancelErrors = await collectErrors(obsoleteIds.map((id) => notifications.cancel(id)));
  if (missingReminders.length === 0) return cancelErrors;
  if ((await ensurePermission(notifications)) !== "granted") return cancelErrors;

  const scheduleErrors = await collectErrors(
    missingReminders.map((reminder) =>
      notifications.schedule(buildNotification(reminder, describeReminder)),
    ),
  );
  return [...cancelErrors, ...scheduleErrors];
}

/**
 * Makes the system's pending notifications equal the plan, and prompts for permission the first
 * time that there is one to schedule. A notification's `data` is `{ aliquotId }`, or `{}` when it
 * covers several aliquots.
 *
 * Resolves to `{ errors }` and never rejects: a reminder must not fail the action that caused it,
 * and the next call repeats whatever failed.
 */
export function reconcileReminders(context, options) {
  return runExclusiveTask(options.notifications, () => applyReminderPlan(context, options)).then(
    (errors) => ({ errors }),
    (error) => ({ errors: [error] }),
  );
}
