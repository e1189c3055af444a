import { queryClient } from "./queryClient.js";

/**
 * Marks what `queryKey` prefixes as stale. It refetches what is in use, and resolves, at a random
 * time within `maxDelayMs`. Queries that catch up through their area's `sync` are skipped.
 */
export async function invalidateChangedQueries({ queryKey, maxDelayMs }) {
  const filters = { queryKey, predicate: (query) => !query.meta?.hasOwnCatchUp };
  if (maxDelayMs) {
    queryClient.invalidateQueries({ ...filters, refetchType: "none" });
    await new Promise((resolve) => setTimeout(resolve, Math.random() * maxDelayMs));
  }
  queryClient.invalidateQueries(filters);
}
