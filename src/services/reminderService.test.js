import { addHours } from "date-fns";

import { deleteAliquots } from "@/services/aliquotService";
import { consumeAliquots, returnAliquots, setDueDate } from "@/services/custodyService";
import { reconcileReminders } from "@/services/reminderService";
import { formatCellLabel } from "@/utils/cell";

import { createFakeNotifications } from "../../dev/fakeNotifications";
import { createTestAliquot, createTestBox, createTestSample } from "../../test/factories";
import { createTestContext } from "../../test/testContext";

const DUE_AT = "2027-01-12T23:00:00.000Z";
const LATER_DUE_AT = "2027-01-14T23:00:00.000Z";

let context, notifications, box, sample, isPro;

beforeEach(async () => {
  isPro = false;
  context = { ...(await createTestContext()), isPro: () => isPro };
  notifications = createFakeNotifications({ clock: context.clock });
  box = await createTestBox(context, { rows: 20, cols: 10 });
  sample = await createTestSample(context);
});

function createDueAliquot(fields) {
  return createTestAliquot(context, { box, sample, status: "out", dueAt: DUE_AT, ...fields });
}

function describeReminder({ kind, aliquotCount }) {
  return { title: kind, body: `count ${aliquotCount}` };
}

function runReconciliation(options) {
  const defaults = { notifications, reminderHour: 9, describeReminder };
  return reconcileReminders(context, { ...defaults, ...options });
}

function getScheduledTimes() {
  return notifications.getScheduled().map(({ date }) => date.toISOString());
}

test("schedules a notification that opens its aliquot", async () => {
  const { id } = await createDueAliquot();

  await runReconciliation();

  expect(notifications.getScheduled()).toMatchObject([
    { date: new Date(DUE_AT), title: "due", body: "count 1", data: { aliquotId: id } },
  ]);
});

test("replaces a notification when a second aliquot joins it", async () => {
  await createDueAliquot();
  await runReconciliation();
  await createDueAliquot({ cell: "A2" });

  await runReconciliation();

  expect(notifications.getScheduled().map(({ body, data }) => [body, data])).toEqual([
    ["count 2", {}],
  ]);
});

test.each([
  ["return", (aliquotId) => returnAliquots(context, { returns: [{ aliquotId }] })],
  ["consumption", (aliquotId) => consumeAliquots(context, { aliquotIds: [aliquotId] })],
  ["deletion", (aliquotId) => deleteAliquots(context, { aliquotIds: [aliquotId] })],
  ["a cleared due date", (aliquotId) => setDueDate(context, { aliquotId, dueAt: null })],
])("%s leaves only the other aliquot's notification", async (_, changeAliquot) => {
  const { id } = await createDueAliquot();
  await createDueAliquot({ cell: "A2", dueAt: LATER_DUE_AT });
  await runReconciliation();

  await changeAliquot(id);
  await runReconciliation();

  expect(getScheduledTimes()).toEqual([LATER_DUE_AT]);
});

test("a new due date moves the notification", async () => {
  const { id } = await createDueAliquot();
  await runReconciliation();

  await setDueDate(context, { aliquotId: id, dueAt: LATER_DUE_AT });
  await runReconciliation();

  expect(getScheduledTimes()).toEqual([LATER_DUE_AT]);
});

test("a replaced inventory leaves only its own notifications", async () => {
  await createDueAliquot();
  await runReconciliation();

  context = await createTestContext({ isPro: false });
  await createTestAliquot(context, { status: "out", dueAt: LATER_DUE_AT });
  await runReconciliation();

  expect(getScheduledTimes()).toEqual([LATER_DUE_AT]);
});

test("an upgrade adds the automated reminders", async () => {
  await createDueAliquot();
  await runReconciliation();

  isPro = true;
  await runReconciliation();

  const titles = notifications.getScheduled().map(({ title }) => title);
  expect(titles).toEqual(["dueTomorrow", "due", ...Array(58).fill("overdue")]);
});

test("a downgrade removes the automated reminders", async () => {
  isPro = true;
  await createDueAliquot();
  await runReconciliation();

  isPro = false;
  await runReconciliation();

  expect(getScheduledTimes()).toEqual([DUE_AT]);
});

test("a new reminder hour moves every automated reminder", async () => {
  isPro = true;
  await createDueAliquot();
  await runReconciliation();

  await runReconciliation({ reminderHour: 7 });

  const hours = notifications.getScheduled().map(({ date }) => date.getHours());
  expect(hours).toEqual([7, 17, ...Array(58).fill(7)]);
});

test("keeps the soonest 60 of 200 checked-out aliquots pending as time passes", async () => {
  const dueTimes = Array.from({ length: 200 }, (_, index) => addHours(DUE_AT, index).toISOString());
  for (const [index, dueAt] of dueTimes.entries()) {
    const cell = formatCellLabel({ row: Math.floor(index / 10), col: index % 10 });
    await createDueAliquot({ cell, dueAt });
  }
  await runReconciliation();

  context.clock.setNow(dueTimes[9]);
  await runReconciliation();

  expect(getScheduledTimes()).toEqual(dueTimes.slice(10, 70));
});

test("schedules nothing when the pending list already matches", async () => {
  await createDueAliquot();
  await runReconciliation();
  const schedule = jest.spyOn(notifications, "schedule");

  await runReconciliation();

  expect(schedule).not.toHaveBeenCalled();
});

test("overlapping calls end with the last call's plan", async () => {
  isPro = true;
  await createDueAliquot();

  await Promise.all([6, 7, 8].map((reminderHour) => runReconciliation({ reminderHour })));

  const hours = notifications.getScheduled().map(({ date }) => date.getHours());
  expect(hours).toEqual([8, 17, ...Array(58).fill(8)]);
});

test("does not prompt before a due date is set", async () => {
  await createDueAliquot({ dueAt: null });

  await runReconciliation();

  expect(await notifications.getPermission()).toBe("undetermined");
});

test("schedules nothing when the prompt is refused", async () => {
  notifications.setPromptAnswer("denied");
  await createDueAliquot();

  await runReconciliation();

  expect(getScheduledTimes()).toEqual([]);
});

test("schedules once permission is granted in the system settings", async () => {
  notifications.setPermission("denied");
  await createDueAliquot();
  await runReconciliation();

  notifications.setPermission("granted");
  await runReconciliation();

  expect(getScheduledTimes()).toEqual([DUE_AT]);
});

test("schedules the other notifications when one fails", async () => {
  await createDueAliquot();
  await createDueAliquot({ cell: "A2", dueAt: LATER_DUE_AT });
  jest.spyOn(notifications, "schedule").mockRejectedValueOnce(new Error("alarm refused"));

  await runReconciliation();

  expect(getScheduledTimes()).toEqual([LATER_DUE_AT]);
});

test("resolves with the error when the pending list cannot be read", async () => {
  const error = new Error("service unavailable");
  jest.spyOn(notifications, "listPending").mockRejectedValueOnce(error);

  expect(await runReconciliation()).toEqual({ errors: [error] });
});
