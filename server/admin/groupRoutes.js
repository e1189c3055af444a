import * as z from "zod/mini";
import { groupChangesSchema, groupInputSchema } from "../../common/admin.js";
import { hasRole } from "../../common/people.js";
import { idSchema, parseInput, searchSchema } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { findGroup, findGroupWithMembers, listGroupAdoption, listGroups } from "./groupQueries.js";
import { createGroup, deleteGroup, updateGroup } from "./groups.js";
import { createStaffEntityOnce, runStaffChange } from "./staffChange.js";

const GROUP_SORT_KEY = [z.boolean(), z.string(), idSchema];
const groupsQuerySchema = z.object({ q: searchSchema });

export function registerGroupRoutes(app, services) {
  const { database } = services;
  const requireAdmin = requireRole("admin");

  async function fetchGroupPage(query, listRows) {
    const { q: search } = parseInput(groupsQuerySchema, query);
    const page = parsePage(query, GROUP_SORT_KEY);
    const groups = await listRows(database, { search, page });
    return buildPage(groups, page, (group) => [group.isEveryone, group.name, group.id]);
  }

  app.get("/groups", requireRole("editor"), async (request, response) => {
    response.json(await fetchGroupPage(request.query, listGroups));
  });

  app.get("/groups/adoption", requireAdmin, async (request, response) => {
    response.json(await fetchGroupPage(request.query, listGroupAdoption));
  });

  app.get("/groups/:id", requireRole("editor"), async (request, response) => {
    const findRow = hasRole(request.user, "admin") ? findGroupWithMembers : findGroup;
    response.json(requireFound(await findRow(database, request.params.id)));
  });

  app.post("/groups", requireAdmin, async (request, response) => {
    const input = parseInput(groupInputSchema, request.body);
    const claim = { id: input.id, type: "group", userId: request.user.id };
    const groupId = await createStaffEntityOnce(services, claim, async (context, id) => {
      await createGroup(context, { ...input, id });
    });
    response.status(201).json(requireFound(await findGroupWithMembers(database, groupId)));
  });

  app.patch("/groups/:id", requireAdmin, async (request, response) => {
    const changes = { ...parseInput(groupChangesSchema, request.body), id: request.params.id };
    await runStaffChange(services, request.user.id, (context) => updateGroup(context, changes));
    response.json(requireFound(await findGroupWithMembers(database, changes.id)));
  });

  app.delete("/groups/:id", requireAdmin, async (request, response) => {
    const { id } = request.params;
    await runStaffChange(services, request.user.id, (context) => deleteGroup(context, id));
    response.sendStatus(204);
  });
}
