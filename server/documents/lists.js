import * as z from "zod/mini";
import { ApiError, ERRORS } from "../../common/errors.js";
import { hasRole } from "../../common/people.js";
import { idSchema, searchSchema } from "../../common/validation.js";
import { buildPage } from "../lib/paging.js";

/** The query parameters that the lists of folders and of documents share. */
export const listQuerySchema = z.object({
  folderId: z.optional(idSchema),
  q: searchSchema,
  state: z._default(z.enum(["active", "deleted"]), "active"),
});

/** Throws 403 when `user` is an employee and `query` asks for the bin. */
export function requireListAccess(user, query) {
  if (query.state === "deleted" && !hasRole(user, "editor")) throw new ApiError(ERRORS.forbidden);
}

/** Builds the page for `rows` that are ordered by `sortKey` and `id`, and omits `sortKey`. */
export function buildSortedPage(rows, page) {
  const { items, next } = buildPage(rows, page, (row) => [row.sortKey, row.id]);
  return { items: items.map(({ sortKey, ...item }) => item), next };
}
