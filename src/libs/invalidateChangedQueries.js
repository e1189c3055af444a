import { queryClient } from "./queryClient.js";

/**
 * Handles the `changed` event: marks what `queryKey` prefixes as stale, and refetches what is in use
 * at a random time within `maxDelayMs`. Queries that catch up through their area's `sync` are skipped.
 */
export function invalidateChangedQueries({ queryKey, maxDelayMs }) {
  const filters = { queryKey, predicate: (query) => !query.meta?.hasOwnCatchUp };
  if (maxDelayMs) {
    queryClient.invalidateQueries({ ...filters, refetchType: "none" });
    setTimeout(() => queryClient.invalidateQueries(filters), Math.random() * maxDelayMs);
  } else {
    queryClient.invalidateQueries(filters);
  }
}
