import { useQueries } from "@tanstack/react-query";
import { useMemo } from "react";
import { listBucketIndexes } from "../../../common/plannerPeriods";
import { getDaysPeriod } from "../../helpers/planner/dayRanges";
import {
  applyQueuedWrites,
  compareItems,
  matchesFilter,
  toItem,
} from "../../helpers/planner/items";
import { useCurrentUser } from "../people/useCurrentUser";
import { createBucketQuery, ITEM_TYPES } from "./queries";
import { usePlannerWrites } from "./writes";

const createSelector = (type) => (bucket) =>
  ITEM_TYPES[type].readBucket(bucket).map((entity) => toItem(type, entity));
const SELECTORS = { event: createSelector("event"), booking: createSelector("booking") };

function listFilterTypes(filter) {
  if (filter === "all") return ["event", "booking"];
  return filter === "events" ? ["event"] : ["booking"];
}

function getLoadState(missingQueries) {
  if (missingQueries.length === 0) return "complete";
  if (missingQueries.some((query) => query.isPaused)) return "offline";
  return missingQueries.every((query) => query.isError) ? "failed" : "loading";
}

function combineBuckets(queries) {
  const missingQueries = queries.filter((query) => query.data === undefined);
  return {
    buckets: queries.map((query) => query.data ?? []),
    loadState: getLoadState(missingQueries),
    retryLoad: () => missingQueries.forEach((query) => query.refetch()),
  };
}

/**
 * The items that match `filter`, sorted, from the buckets that cover `firstDay` to `lastDay`.
 * `loadState` is "complete", "loading", "offline" or "failed".
 */
export default function useCalendarItems({ firstDay, lastDay, filter }) {
  const userId = useCurrentUser().id;
  const writes = usePlannerWrites();
  const bucketIndexes = listBucketIndexes(getDaysPeriod(firstDay, lastDay));
  const { buckets, loadState, retryLoad } = useQueries({
    queries: listFilterTypes(filter).flatMap((type) =>
      bucketIndexes.map((index) => ({
        ...createBucketQuery(type, index),
        select: SELECTORS[type],
      })),
    ),
    combine: combineBuckets,
  });
  const items = useMemo(
    () =>
      applyQueuedWrites(buckets.flat(), writes)
        .filter((item) => matchesFilter(item, filter, userId))
        .sort(compareItems),
    [buckets, writes, filter, userId],
  );
  return { items, loadState, retryLoad };
}
