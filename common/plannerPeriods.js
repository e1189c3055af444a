// A period is a half-open `{ start, end }` of ISO timestamps.

import { DAY_MS } from "./time.js";

const BUCKET_MS = 14 * DAY_MS;

const toMs = (time) => new Date(time).getTime();
const toTimestamp = (time) => new Date(time).toISOString();

export const getDurationMs = ({ start, end }) => toMs(end) - toMs(start);

export function hasOverlap(first, second) {
  return toMs(first.start) < toMs(second.end) && toMs(second.start) < toMs(first.end);
}

/** The period of the same duration as `period` that begins at `start`. */
export function movePeriod(period, start) {
  return { start: toTimestamp(start), end: toTimestamp(toMs(start) + getDurationMs(period)) };
}

/** Replaces the offset of `timestamp` with UTC and keeps its date and time as written. */
export const dropOffset = (timestamp) => timestamp.replace(/[+-]\d\d:\d\d$/, "Z");

/** Converts to UTC. With `allDay`, the dates as written widen to whole days from midnight UTC. */
export function normalizePeriod({ start, end, allDay }) {
  if (!allDay) return { start: toTimestamp(start), end: toTimestamp(end) };
  return {
    start: toTimestamp(Math.floor(toMs(dropOffset(start)) / DAY_MS) * DAY_MS),
    end: toTimestamp(Math.ceil(toMs(dropOffset(end)) / DAY_MS) * DAY_MS),
  };
}

/**
 * The app caches the planner in buckets of 14 days, counted from the Unix epoch. They are the same
 * in every time zone, so the server can name the ones that a change invalidates.
 */
export function listBucketIndexes({ start, end }) {
  const firstIndex = Math.floor(toMs(start) / BUCKET_MS);
  const bucketCount = Math.ceil(toMs(end) / BUCKET_MS) - firstIndex;
  return Array.from({ length: bucketCount }, (_, offset) => firstIndex + offset);
}

export function getBucketPeriod(bucketIndex) {
  return {
    start: toTimestamp(bucketIndex * BUCKET_MS),
    end: toTimestamp((bucketIndex + 1) * BUCKET_MS),
  };
}
