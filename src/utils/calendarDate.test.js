import { formatCalendarDate, parseCalendarDate } from "@/utils/calendarDate";

test("keeps 8 December when it is picked at 19:00 in Chicago", () => {
  expect(formatCalendarDate(new Date("2026-12-08T19:00:00-06:00"))).toBe("2026-12-08");
});

test("reads a stored date as local midnight, not UTC midnight", () => {
  expect(parseCalendarDate("2026-12-08")).toEqual(new Date(2026, 11, 8));
});
