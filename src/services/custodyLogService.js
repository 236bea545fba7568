import { addDays } from "date-fns";

import { findEvents, findHolders } from "@/repositories/eventRepository";
import { buildPage, PAGE_QUERY_LIMIT } from "@/services/paging";
import { parseCalendarDate } from "@/utils/calendarDate";
import { sortNaturally, splitSearchWords } from "@/utils/text";

/**
 * Returns a page of custody events, newest first. Every filter is optional. `startDate` and
 * `endDate` are local calendar dates, both inclusive.
 */
export function listCustodyEvents(
  context,
  { aliquotId, text = "", types, holder, startDate, endDate, cursor } = {},
) {
  return context.database.runQuery(async (executor) => {
    const events = await findEvents(executor, {
      aliquotId,
      types,
      holder,
      startAt: startDate && parseCalendarDate(startDate).toISOString(),
      endAt: endDate && addDays(parseCalendarDate(endDate), 1).toISOString(),
      words: splitSearchWords(text),
      beforeSequence: cursor,
      limit: PAGE_QUERY_LIMIT,
    });
    return buildPage(events, (lastEvent) => lastEvent.sequence);
  });
}

export function listHolders(context) {
  return context.database.runQuery(async (executor) =>
    sortNaturally(await findHolders(executor), (holder) => [holder]),
  );
}
