import { parseCalendarDate } from "@/utils/calendarDate";
import { formatShortDate } from "@/utils/displayText";
import { getText } from "@/utils/locale";

export const NO_LOG_FILTERS = {
  types: [],
  holder: null,
  startDate: null,
  endDate: null,
  aliquotId: null,
  aliquotName: null,
};

export function formatDateRange({ startDate, endDate }, now) {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatShortDate(parseCalendarDate(date), now)).join(" – ");
}

/** Returns each filter that is set as its `label` and the change that is its `removal`. */
export function listActiveFilters(filters, now) {
  const { types, holder, startDate, aliquotId, aliquotName } = filters;
  return [
    aliquotId && {
      label: aliquotName ?? getText("event.unnamedAliquot"),
      removal: { aliquotId: null },
    },
    ...types.map((type) => ({
      label: getText(`event.${type}`),
      removal: { types: types.filter((other) => other !== type) },
    })),
    holder && { label: holder, removal: { holder: null } },
    startDate && {
      label: formatDateRange(filters, now),
      removal: { startDate: null, endDate: null },
    },
  ].filter(Boolean);
}
