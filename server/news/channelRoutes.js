import * as z from "zod/mini";
import { ApiError, ERRORS } from "../../common/errors.js";
import { CHANNEL_ERRORS, channelInputSchema } from "../../common/newsChannels.js";
import { hasRole } from "../../common/people.js";
import { createFieldError, idSchema, parseInput, searchSchema } from "../../common/validation.js";
import { recordAuditEntry } from "../admin/audit.js";
import { requireGroups, requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import {
  countUsersWithEditorRights,
  deleteEmptyChannel,
  findChannel,
  listAllChannels,
  listVisibleChannels,
  lockChannel,
  upsertChannel,
} from "./channelQueries.js";
import { emitNewsChange } from "./events.js";

const listQuerySchema = z.object({
  q: searchSchema,
  scope: z.optional(z.enum(["all", "visible"])),
});
const createSchema = z.extend(channelInputSchema, { id: z.optional(idSchema) });
const updateSchema = z.partial(channelInputSchema);

async function requireEditorRights(transaction, userIds) {
  if ((await countUsersWithEditorRights(transaction, userIds)) === userIds.length) return;
  throw createFieldError("editorIds", {
    code: "editor_role_required",
    message: "Only editors and admins can edit a channel",
  });
}

function recordChannelAction(transaction, user, action, { id, name }) {
  const target = { type: "channel", id, name };
  return recordAuditEntry(transaction, { actorId: user.id, action, target });
}

export function registerChannelRoutes(app, { database, realtime }) {
  async function saveChannel(transaction, storedChannel, changes) {
    const channel = { ...storedChannel, ...changes };
    const addedEditorIds = channel.editorIds.filter((id) => !storedChannel.editorIds.includes(id));
    await requireGroups(transaction, channel.audienceGroupIds);
    await requireEditorRights(transaction, addedEditorIds);
    await upsertChannel(transaction, channel);
    emitNewsChange(transaction, realtime, [storedChannel, channel], [["news"]]);
    return channel;
  }

  app.get("/channels", async (request, response) => {
    const isAdmin = hasRole(request.user, "admin");
    const defaultScope = isAdmin ? "all" : "visible";
    const { q: search, scope = defaultScope } = parseInput(listQuerySchema, request.query);
    if (scope === "all" && !isAdmin) throw new ApiError(ERRORS.forbidden);
    const page = parsePage(request.query, [z.string(), idSchema]);
    const listChannels = scope === "all" ? listAllChannels : listVisibleChannels;
    const channels = await listChannels(database, request.user.id, { search, page });
    response.json(buildPage(channels, page, (channel) => [channel.searchName, channel.id]));
  });

  app.get("/channels/:id", async (request, response) => {
    response.json(requireFound(await findChannel(database, request.user, request.params.id)));
  });

  app.post("/channels", requireRole("admin"), async (request, response) => {
    const { user } = request;
    const { id: requestedId, ...input } = parseInput(createSchema, request.body);
    const claim = { id: requestedId, type: "channel", userId: user.id };
    const channelId = await createOnce(database, claim, async (transaction, id) => {
      const emptyChannel = { id, audienceGroupIds: [], editorIds: [] };
      const channel = await saveChannel(transaction, emptyChannel, input);
      await recordChannelAction(transaction, user, "channelCreated", channel);
    });
    response.status(201).json(requireFound(await findChannel(database, user, channelId)));
  });

  app.patch("/channels/:id", requireRole("admin"), async (request, response) => {
    const changes = parseInput(updateSchema, request.body);
    await database.runTransaction(async (transaction) => {
      const storedChannel = requireFound(await lockChannel(transaction, request.params.id));
      const channel = await saveChannel(transaction, storedChannel, changes);
      await recordChannelAction(transaction, request.user, "channelUpdated", channel);
    });
    response.json(requireFound(await findChannel(database, request.user, request.params.id)));
  });

  app.delete("/channels/:id", requireRole("admin"), async (request, response) => {
    await database.runTransaction(async (transaction) => {
      const channel = requireFound(await lockChannel(transaction, request.params.id));
      if (!(await deleteEmptyChannel(transaction, channel.id))) {
        throw new ApiError(CHANNEL_ERRORS.channel_has_posts);
      }
      await recordChannelAction(transaction, request.user, "channelDeleted", channel);
      emitNewsChange(transaction, realtime, [channel], [["news"]]);
    });
    response.sendStatus(204);
  });
}
