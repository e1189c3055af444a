import { MAX_PAGE_SIZE } from "../../common/validation";

/** The items of every page of a `{ items, next }` route. `fetchPage` receives `{ limit, after }`. */
export async function fetchAllItems(fetchPage) {
  const items = [];
  let after;
  do {
    const page = await fetchPage({ limit: MAX_PAGE_SIZE, after });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return items;
}
