import { differenceInCalendarDays, format, formatDistanceStrict, isSameYear } from "date-fns";

import { formatCellLabel } from "@/utils/cell";
import { getDisplayStatus } from "@/utils/dueDate";
import { DECIMAL_SEPARATOR, getText } from "@/utils/locale";
import { formatAliquotName } from "@/utils/path";
import { formatTemperatureNumber } from "@/utils/temperature";
import { formatVolumeNumber } from "@/utils/volume";

/** Joins the present values with a middle dot. */
export function joinDetails(...values) {
  return values.filter(Boolean).join(" · ");
}

/** Joins the present values into a screen-reader label. */
export function joinLabelParts(...values) {
  return values.filter(Boolean).join(", ");
}

export function formatAliquotTitle({ sampleName, number }) {
  return getText("aliquot.title", { sampleName, number });
}

/** Names a single aliquot, or counts several. */
export function describeAliquots(aliquots) {
  if (aliquots.length === 1) return formatAliquotTitle(aliquots[0]);
  return getText("count.vials", { count: aliquots.length });
}

/** The screen-reader label of a map cell, such as "B3, occupied, Plasma lot 7 aliquot 2". */
export function describeCell(cell, aliquot, now) {
  const cellLabel = formatCellLabel(cell);
  if (!aliquot) return getText("cell.empty", { cellLabel });
  const aliquotName = formatAliquotName(aliquot);
  return getText(`cell.${getDisplayStatus(aliquot, now)}`, { cellLabel, aliquotName });
}

/** Returns "F4" for one cell, and "F4–G3" for the first and last of several. */
export function formatCellRange(cells) {
  const endCells = cells.length > 1 ? [cells[0], cells[cells.length - 1]] : cells;
  return endCells.map(formatCellLabel).join("–");
}

export function formatSlotPath({ freezerName, rackName, slotIndex }) {
  return getText("box.slotPath", { freezerName, rackName, slotNumber: slotIndex + 1 });
}

export function formatVolumeInput(volume) {
  return formatVolumeNumber(volume, DECIMAL_SEPARATOR);
}

/** Returns null if the volume is unknown. */
export function formatVolume({ volume, volumeUnit }) {
  return volume === null ? null : `${formatVolumeInput(volume)} ${volumeUnit ?? ""}`.trim();
}

export function formatTemperature(tempC) {
  return tempC === null ? null : `${formatTemperatureNumber(tempC)} °C`;
}

export function formatClockTime(instant) {
  return format(instant, "HH:mm");
}

export function formatShortDate(instant, now) {
  return format(instant, isSameYear(instant, now) ? "d MMM" : "d MMM yyyy");
}

export function formatLongDate(instant) {
  return format(instant, "d MMMM yyyy");
}

export function formatWeekdayDate(instant, now) {
  return `${format(instant, "EEE")} ${formatShortDate(instant, now)}`;
}

export function formatDateTime(instant, now) {
  return `${formatShortDate(instant, now)}, ${formatClockTime(instant)}`;
}

export function formatDayHeading(instant, now) {
  const ageInDays = differenceInCalendarDays(now, instant);
  if (ageInDays === 0) return getText("common.today");
  return ageInDays === 1 ? getText("common.yesterday") : formatWeekdayDate(instant, now);
}

/** Returns the time of day for today's instants and the date for earlier ones. */
export function formatPastInstant(instant, now) {
  const isToday = differenceInCalendarDays(now, instant) === 0;
  return isToday ? formatClockTime(instant) : formatShortDate(instant, now);
}

/** Returns "Out with Bench 1 since 09:12". A watch check-out may have no holder. */
export function describeCheckout({ holder, checkedOutAt }, now) {
  const since = formatPastInstant(checkedOutAt, now);
  return getText(holder ? "aliquot.outWithSince" : "aliquot.outSince", { holder, since });
}

export function formatOverdueDuration(dueAt, now) {
  const isUnderOneMinute = now - new Date(dueAt) < 60_000;
  return isUnderOneMinute ? getText("due.underOneMinute") : formatDistanceStrict(dueAt, now);
}

export function formatHour(hour) {
  return `${String(hour).padStart(2, "0")}:00`;
}
