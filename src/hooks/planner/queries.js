import { getBucketPeriod } from "../../../common/plannerPeriods";
import { MAX_PAGE_SIZE } from "../../../common/validation";
import {
  fetchBooking,
  fetchBookings,
  fetchEvent,
  fetchEvents,
  fetchResources,
} from "../../api/planner";
import { packBookings, unpackBookings } from "../../helpers/planner/bookingCache";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";

/** How each type of item is fetched and cached. `readBucket` turns a cached bucket into a list. */
export const ITEM_TYPES = {
  event: {
    url: "/events",
    queryKey: ["planner", "events"],
    fetchDetail: fetchEvent,
    fetchBucket: fetchEvents,
    readBucket: (events) => events,
  },
  booking: {
    url: "/bookings",
    queryKey: ["planner", "bookings"],
    fetchDetail: fetchBooking,
    fetchBucket: async (period) => packBookings(await fetchBookings(period)),
    readBucket: unpackBookings,
  },
};

export const getBucketsKey = (type) => [...ITEM_TYPES[type].queryKey, "bucket"];
export const getDetailKey = (type, id) => [...ITEM_TYPES[type].queryKey, "detail", id];

export function createBucketQuery(type, bucketIndex) {
  return {
    queryKey: [...getBucketsKey(type), bucketIndex],
    queryFn: () => ITEM_TYPES[type].fetchBucket(getBucketPeriod(bucketIndex)),
  };
}

export function createResourcesQuery(search = "") {
  return createPagedQuery(
    ["planner", "resources", "list", search],
    (page) => fetchResources({ q: search, limit: MAX_PAGE_SIZE, ...page }),
    search ? EPHEMERAL_QUERY : {},
  );
}
