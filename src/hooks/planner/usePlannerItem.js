import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { isAccessError } from "../../api/errors";
import { applyQueuedWrites, toItem } from "../../helpers/planner/items";
import { queryClient } from "../../libs/queryClient";
import { getBucketsKey, getDetailKey, ITEM_TYPES } from "./queries";
import { usePlannerWrites } from "./writes";

/** The newest copy of an entity in the cached buckets, as `{ entity, updatedAt }`. */
function findListedCopy(type, id) {
  const copies = queryClient
    .getQueriesData({ queryKey: getBucketsKey(type) })
    .map(([queryKey, bucket]) => ({
      entity: bucket && ITEM_TYPES[type].readBucket(bucket).find((entity) => entity.id === id),
      updatedAt: queryClient.getQueryState(queryKey).dataUpdatedAt,
    }))
    .filter((copy) => copy.entity);
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/**
 * The query of one event or booking, with its queued writes applied. The calendar's copy stands in
 * while it is the newer one, so whatever the calendar shows also opens offline.
 */
export default function usePlannerItem(type, id) {
  const writes = usePlannerWrites().filter((write) => write.context.id === id);
  const isQueuedCreate = writes.some(
    (write) => write.request.method === "POST" && write.state !== "sent",
  );
  const { data, dataUpdatedAt, error, isError, isPaused, refetch } = useQuery({
    queryKey: getDetailKey(type, id),
    queryFn: () => ITEM_TYPES[type].fetchDetail(id),
    enabled: !isQueuedCreate,
    staleTime: 0,
  });
  const listedCopy = useMemo(() => findListedCopy(type, id), [type, id]);
  const entity = listedCopy?.updatedAt > dataUpdatedAt ? { ...data, ...listedCopy.entity } : data;
  const [item] = applyQueuedWrites(entity ? [toItem(type, entity)] : [], writes);
  const isStored = Boolean(entity) && !isAccessError(error);
  return { data: item, error, isError, isPaused, refetch, isStored };
}
