import { format, parseISO } from "date-fns";

// A calendar date is stored as YYYY-MM-DD and read in local time, so no time zone shifts it.

export function formatCalendarDate(date) {
  return format(date, "yyyy-MM-dd");
}

export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}
