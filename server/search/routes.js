import * as z from "zod/mini";
import { SEARCH_TYPES } from "../../common/search.js";
import { idSchema, parseInput, searchSchema } from "../../common/validation.js";
import { parsePage } from "../lib/paging.js";
import { INDEX_FILE_JOB, indexFile } from "./fileIndex.js";
import { indexAllMessages } from "./messageIndex.js";
import { searchPage, searchSections, SOURCES } from "./search.js";

const SORT_KEY = [z.int().check(z.gte(0), z.lt(SOURCES.length)), z.string(), idSchema];

const searchQuerySchema = z.object({ q: searchSchema, type: z.optional(z.enum(SEARCH_TYPES)) });

export function registerSearch(app, services) {
  const { database, jobs } = services;
  jobs.register(INDEX_FILE_JOB, ({ mediaId }) => indexFile(services, mediaId));
  jobs.register("search.indexMessages", () => indexAllMessages(database), { cron: "* * * * *" });

  app.get("/search", async (request, response) => {
    const { q, type } = parseInput(searchQuerySchema, request.query);
    const page = parsePage(request.query, SORT_KEY);
    response.json(await searchPage(database, { userId: request.user.id, text: q, type, page }));
  });

  app.get("/search/overview", async (request, response) => {
    const { q } = parseInput(searchQuerySchema, request.query);
    const sections = await searchSections(database, { userId: request.user.id, text: q });
    response.json({ sections });
  });
}
