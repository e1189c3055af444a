// What events and bookings have in common.
import { isDeepStrictEqual } from "node:util";
import * as z from "zod/mini";
import { normalizePeriod } from "../../common/plannerPeriods.js";
import { createCheck, idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { buildPage, parsePage } from "../lib/paging.js";

const rangeQuerySchema = z
  .object({ from: z.optional(timestampSchema), to: z.optional(timestampSchema) })
  .check(
    createCheck(
      ({ from, to }) => !from || !to || Date.parse(from) < Date.parse(to),
      { code: "end_before_start", message: "to must be after from" },
      ["to"],
    ),
  );

/** Reads `?from=&to=&after=&limit=`. A missing bound is open. */
export function parseRangeQuery(query) {
  const { from = "-infinity", to = "infinity" } = parseInput(rangeQuerySchema, query);
  return { from, to, page: parsePage(query, [timestampSchema, idSchema]) };
}

export function buildItemPage(items, page) {
  return buildPage(items, page, (item) => [item.start, item.id]);
}

/** Parses `input` with `schema` and normalises its period. */
export function parseItem(schema, input) {
  const item = parseInput(schema, input);
  return { ...item, ...normalizePeriod(item) };
}

/** Merges `changes` into the stored `row`, and validates the result with `schema`. */
export function mergeChanges(schema, row, changes) {
  const storedItem = { ...row, start: row.start.toISOString(), end: row.end.toISOString() };
  const mergedItem = { ...storedItem, ...changes };
  const item = { ...mergedItem, ...parseItem(schema, mergedItem) };
  const changedFields = Object.keys(item).filter(
    (field) => !isDeepStrictEqual(item[field], storedItem[field]),
  );
  return { item, changedFields };
}
