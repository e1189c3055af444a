import * as z from "zod/mini";
import { idSchema, parseInput, searchSchema } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { findGroup, listGroups } from "./groupQueries.js";

const GROUP_SORT_KEY = [z.boolean(), z.string(), idSchema];
const groupsQuerySchema = z.object({ q: searchSchema });

export function registerGroupRoutes(app, { database }) {
  app.get("/groups", requireRole("editor"), async (request, response) => {
    const { q: search } = parseInput(groupsQuerySchema, request.query);
    const page = parsePage(request.query, GROUP_SORT_KEY);
    const groups = await listGroups(database, { search, page });
    response.json(buildPage(groups, page, (group) => [group.isEveryone, group.name, group.id]));
  });

  app.get("/groups/:id", requireRole("editor"), async (request, response) => {
    response.json(requireFound(await findGroup(database, request.params.id)));
  });
}
