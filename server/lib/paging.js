import * as z from "zod/mini";
import { createFieldError, MAX_PAGE_SIZE, parseInput } from "../../common/validation.js";

const DEFAULT_PAGE_SIZE = 20;

const pageQuerySchema = z.object({
  after: z.optional(z.string()),
  limit: z._default(
    z.pipe(z.coerce.number(), z.int().check(z.gte(1), z.lte(MAX_PAGE_SIZE))),
    DEFAULT_PAGE_SIZE,
  ),
});

function decodeCursor(cursor, keySchemas) {
  try {
    const values = JSON.parse(Buffer.from(cursor, "base64url").toString());
    return keySchemas.map((schema, index) => schema.parse(values[index]));
  } catch {
    throw createFieldError("after");
  }
}

/**
 * Reads `?after=&limit=` for keyset paging. `keySchemas` describes the sort key. `after` holds its
 * values, all null on the first page. Select `fetchCount` rows and pass them to `buildPage`.
 */
export function parsePage(query, keySchemas) {
  const { after, limit } = parseInput(pageQuerySchema, query);
  return {
    limit,
    fetchCount: limit + 1,
    after: after ? decodeCursor(after, keySchemas) : keySchemas.map(() => null),
  };
}

/** Builds `{ items, next }`. `getSortKey(row)` returns the values that `keySchemas` describes. */
export function buildPage(rows, page, getSortKey) {
  if (rows.length <= page.limit) return { items: rows, next: null };
  const items = rows.slice(0, page.limit);
  const next = Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString("base64url");
  return { items, next };
}
