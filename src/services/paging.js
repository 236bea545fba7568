import { PAGE_SIZE } from "@/constants/limits";

// A paged query reads one row more than a page, which tells whether another page exists.
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Returns `{ items, nextCursor }`; `getCursor` maps the page's last item to the next cursor. */
export function buildPage(rows, getCursor) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? getCursor(items[PAGE_SIZE - 1]) : null };
}

export function buildOffsetPage(rows, offset) {
  return buildPage(rows, () => offset + PAGE_SIZE);
}
