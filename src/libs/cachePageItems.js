import { queryClient } from "./queryClient";

/**
 * Stores each item of `page` under `getDetailKey(item.id)` and returns `page`, so that a listed item
 * opens offline without ever having been opened.
 */
export function cachePageItems(page, getDetailKey) {
  for (const item of page.items) queryClient.setQueryData(getDetailKey(item.id), item);
  return page;
}
