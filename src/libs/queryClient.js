import { QueryClient } from "@tanstack/react-query";
import { isRefusal } from "../api/errors.js";

const STALE_TIME_MS = 30_000;
const MAX_RETRIES = 2;

export const CURRENT_USER_KEY = ["me"];
export const CHAT_TIMELINES_KEY = ["chats", "timeline"];

/** Query options for data that stays out of the offline copy: searches and the admin console. */
export const EPHEMERAL_QUERY = { gcTime: 5 * 60_000, meta: { isEphemeral: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // The offline copy must outlive the screens that read it.
      gcTime: Infinity,
      retry: (failureCount, error) => !isRefusal(error) && failureCount < MAX_RETRIES,
    },
    // Mutations are the writes that need a connection; they fail instead of waiting for one.
    mutations: { networkMode: "always" },
  },
});

// Set here, because the offline copy restores these queries before the chat modules load.
queryClient.setQueryDefaults(CHAT_TIMELINES_KEY, {
  meta: { hasOwnCatchUp: true },
  staleTime: 0,
  // It compares by index, so a prepended page would give every message a new identity.
  structuralSharing: false,
});

/** The promises of the fetches in flight: those under `queryKey`, or all. */
export function listFetchPromises(queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: "fetching" })
    .map((query) => query.promise);
}

/** Infinite-query options for a `{ items, next }` route. `fetchPage` receives `{ after }`. */
export function createPagedQuery(queryKey, fetchPage, options) {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ after: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
  };
}

/** Replaces each item of the paged queries under `queryKey` with `updateItem(item)`. */
export function updatePagedItems(queryKey, updateItem) {
  queryClient.setQueriesData(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })),
      },
  );
}

/** The items of all loaded pages in `data`, the result of a paged query or undefined. */
export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The items of all cached paged queries under `queryKey`. */
export function listCachedItems(queryKey) {
  return queryClient.getQueriesData({ queryKey }).flatMap(([, data]) => flattenPages(data));
}

/**
 * Stores each item of `page` under `getDetailKey(item.id)` and returns `page`, so that a listed item
 * opens offline without ever having been opened.
 */
export function cachePageItems(page, getDetailKey) {
  for (const item of page.items) queryClient.setQueryData(getDetailKey(item.id), item);
  return page;
}
