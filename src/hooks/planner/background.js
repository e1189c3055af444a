import dayjs from "dayjs";
import { listBucketIndexes } from "../../../common/plannerPeriods";
import { queryClient } from "../../libs/queryClient";
import { createBucketQuery, createResourcesQuery, getDetailKey } from "./queries";

const cacheResult = {
  onSent: (result, { context }) =>
    queryClient.setQueryData(getDetailKey(context.type, context.id), result),
};

/** This month and the next, with the days of adjacent months that their grids show. */
function getOfflinePeriod() {
  const monthStart = dayjs().startOf("month");
  return {
    start: monthStart.subtract(6, "day").toISOString(),
    end: monthStart.add(2, "month").add(6, "day").toISOString(),
  };
}

export default {
  writeHandlers: {
    booking: cacheResult,
    bookingCancel: cacheResult,
    event: cacheResult,
    eventAnswer: cacheResult,
  },
  async sync() {
    await queryClient.prefetchInfiniteQuery({ ...createResourcesQuery(), pages: Infinity });
    for (const bucketIndex of listBucketIndexes(getOfflinePeriod())) {
      await Promise.all([
        queryClient.prefetchQuery(createBucketQuery("event", bucketIndex)),
        queryClient.prefetchQuery(createBucketQuery("booking", bucketIndex)),
      ]);
    }
  },
};
