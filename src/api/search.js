import * as z from "zod/mini";
import { SEARCH_TYPES } from "../../common/search";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

const typeSchema = z.enum(SEARCH_TYPES);
const resultSchema = z.looseObject({
  type: typeSchema,
  id: z.string(),
  title: z.string(),
  snippet: z.string(),
});
const resultPageSchema = createPageSchema(resultSchema);
const overviewSchema = z.looseObject({
  sections: z.array(
    z.looseObject({ type: typeSchema, items: z.array(resultSchema), hasMore: z.boolean() }),
  ),
});

export const fetchSearchResults = (params) =>
  sendRequest({ url: "/search", params }, resultPageSchema);
export const fetchSearchOverview = (params) =>
  sendRequest({ url: "/search/overview", params }, overviewSchema);
