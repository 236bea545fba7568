import { getDisplayStatus, getDueGroup, listDuePresets } from "@/utils/dueDate";

const NOW = new Date("2027-01-10T10:00:00-06:00");

test("offers today and tomorrow at 17:00 local time", () => {
  expect(listDuePresets(NOW)).toEqual([
    { name: "today", dueAt: "2027-01-10T23:00:00.000Z" },
    { name: "tomorrow", dueAt: "2027-01-11T23:00:00.000Z" },
  ]);
});

test("does not offer today from 17:00", () => {
  expect(listDuePresets(new Date("2027-01-10T17:00:00-06:00"))).toMatchObject([
    { name: "tomorrow" },
  ]);
});

test.each([
  ["2027-03-13T23:30:00-06:00", "2027-03-14T17:00:00-05:00"],
  ["2027-11-06T18:00:00-05:00", "2027-11-07T17:00:00-06:00"],
])("keeps tomorrow at 17:00 across the daylight-saving change after %s", (now, expected) => {
  expect(new Date(listDuePresets(new Date(now))[0].dueAt)).toEqual(new Date(expected));
});

test.each([
  ["out", "2027-01-10T15:59:59.999Z", "overdue"],
  ["out", "2027-01-10T16:00:00.000Z", "out"],
  ["out", null, "out"],
  ["in", "2027-01-01T00:00:00.000Z", "in"],
])("shows status %s with dueAt %s as %s", (status, dueAt, expected) => {
  expect(getDisplayStatus({ status, dueAt }, NOW)).toBe(expected);
});

test.each([
  ["2027-01-10T09:00:00-06:00", "overdue"],
  ["2027-01-10T23:59:00-06:00", "today"],
  ["2027-01-11T00:00:00-06:00", "later"],
  [null, "none"],
])("groups dueAt %s under %s", (dueAt, expected) => {
  expect(getDueGroup({ status: "out", dueAt }, NOW)).toBe(expected);
});
