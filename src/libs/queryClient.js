import { QueryClient } from "@tanstack/react-query";
import { isRefusal } from "../api/errors";

const STALE_TIME_MS = 30_000;
const MAX_RETRIES = 2;

export const CURRENT_USER_KEY = ["me"];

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
