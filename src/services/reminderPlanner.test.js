import { addMinutes, format } from "date-fns";

import { planReminders } from "@/services/reminderPlanner";

// Times without an offset are local to the tests' time zone, America/Chicago.
const NOW = new Date("2027-01-10T10:00");

function buildAliquot(dueAt, id = "a") {
  return { id, status: "out", dueAt: new Date(dueAt).toISOString() };
}

function buildPlan(aliquots, options) {
  return planReminders({ aliquots, isPro: true, reminderHour: 9, now: NOW, ...options });
}

function formatPlan(reminders) {
  return reminders.map(({ date, kind }) => `${format(date, "MM-dd HH:mm")} ${kind}`);
}

test("the free plan gets one reminder at the due time", () => {
  const plan = buildPlan([buildAliquot("2027-01-12T17:00")], { isPro: false });

  expect(formatPlan(plan)).toEqual(["01-12 17:00 due"]);
});

test("the free plan gets no reminder once overdue", () => {
  expect(buildPlan([buildAliquot("2027-01-09T17:00")], { isPro: false })).toEqual([]);
});

test("the paid plan adds the day before and each overdue day", () => {
  const plan = buildPlan([buildAliquot("2027-01-12T17:00")]);

  expect(formatPlan(plan).slice(0, 4)).toEqual([
    "01-11 09:00 dueTomorrow",
    "01-12 17:00 due",
    "01-13 09:00 overdue",
    "01-14 09:00 overdue",
  ]);
});

test("skips a day-before reminder whose hour has passed", () => {
  expect(formatPlan(buildPlan([buildAliquot("2027-01-11T17:00")]))[0]).toBe("01-11 17:00 due");
});

test("reminds on the due day when the reminder hour follows the due time", () => {
  const plan = buildPlan([buildAliquot("2027-01-10T17:00")], { reminderHour: 20 });

  expect(formatPlan(plan).slice(0, 2)).toEqual(["01-10 17:00 due", "01-10 20:00 overdue"]);
});

test("plans the next 60 days for an aliquot that is long overdue", () => {
  const plan = formatPlan(buildPlan([buildAliquot("2025-01-01T17:00")]));

  expect([plan[0], plan[59]]).toEqual(["01-11 09:00 overdue", "03-11 09:00 overdue"]);
});

test("ignores aliquots that are not out or have no due date", () => {
  const stored = { ...buildAliquot("2027-01-12T17:00"), status: "in" };

  expect(buildPlan([stored, { id: "b", status: "out", dueAt: null }])).toEqual([]);
});

test("merges reminders at the same instant", () => {
  const aliquots = [buildAliquot("2027-01-12T17:00", "a"), buildAliquot("2027-01-12T17:00", "b")];

  expect(buildPlan(aliquots, { isPro: false })).toMatchObject([
    { kind: "due", aliquotCount: 2, aliquotId: null },
  ]);
});

test("marks merged reminders of different kinds as mixed", () => {
  const aliquots = [buildAliquot("2027-01-09T17:00", "a"), buildAliquot("2027-01-12T17:00", "b")];

  expect(buildPlan(aliquots)[0]).toMatchObject({ kind: "mixed", aliquotCount: 2 });
});

test("keeps the soonest 60 reminders of 200 aliquots", () => {
  const aliquots = Array.from({ length: 200 }, (_, index) =>
    buildAliquot(addMinutes(NOW, index + 1), `aliquot-${index}`),
  );

  const plan = buildPlan([...aliquots].reverse());

  expect(plan.map(({ aliquotId }) => aliquotId)).toEqual(aliquots.slice(0, 60).map(({ id }) => id));
});

test.each([
  ["starts", "2027-03-12T17:00", ["03-13", "03-14", "03-15"]],
  ["ends", "2027-11-05T17:00", ["11-06", "11-07", "11-08"]],
])("keeps the local reminder hour when daylight saving %s", (_, dueAt, days) => {
  const plan = formatPlan(buildPlan([buildAliquot(dueAt)]));

  expect(plan.slice(2, 5)).toEqual(days.map((day) => `${day} 09:00 overdue`));
});

test("moves a reminder hour that daylight saving skips to the next hour, for that day only", () => {
  const plan = formatPlan(buildPlan([buildAliquot("2027-03-13T17:00")], { reminderHour: 2 }));

  expect(plan.slice(2, 4)).toEqual(["03-14 03:00 overdue", "03-15 02:00 overdue"]);
});
