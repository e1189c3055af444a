import * as z from "zod/mini";
import { ApiError } from "../../common/errors.js";
import { NEWS_ERRORS } from "../../common/newsInput.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import {
  requireEditablePost,
  requirePublished,
  requireVisiblePost,
  runWithPost,
} from "./access.js";
import {
  countReach,
  insertAcknowledgement,
  insertOpen,
  listAcknowledgements,
} from "./reachQueries.js";
import { enqueueReminder, registerReminderJob } from "./reminders.js";

const acknowledgementQuerySchema = z.object({
  state: z._default(z.enum(["acknowledged", "pending"]), "acknowledged"),
});
const reminderInputSchema = z.object({ id: z.optional(idSchema) });

function requireMustRead(post) {
  if (!post.mustRead) throw new ApiError(NEWS_ERRORS.not_must_read);
}

export function registerReachRoutes(app, services) {
  const { database, jobs, realtime } = services;
  registerReminderJob(services);

  app.put("/news/:id/open", async (request, response) => {
    const post = await requireVisiblePost(database, request.user.id, request.params.id);
    await insertOpen(database, request.user.id, post.id);
    response.sendStatus(204);
  });

  app.put("/news/:id/acknowledgement", async (request, response) => {
    const userId = request.user.id;
    await runWithPost(database, request, async (transaction, post) => {
      requirePublished(post);
      requireMustRead(post);
      await insertAcknowledgement(transaction, userId, post.id);
      await insertOpen(transaction, userId, post.id);
      transaction.afterCommit(() => {
        realtime.emitChange({ userIds: [userId] }, ["news", "feed"]);
        realtime.emitChange({ userIds: post.channel.editorIds }, ["news", "reach", post.id]);
      });
    });
    response.sendStatus(204);
  });

  app.get("/news/:id/reach", async (request, response) => {
    const post = await requireEditablePost(database, request.user.id, request.params.id);
    response.json({ ...(await countReach(database, post.id)), remindedAt: post.remindedAt });
  });

  app.get("/news/:id/acknowledgements", async (request, response) => {
    const { state } = parseInput(acknowledgementQuerySchema, request.query);
    const page = parsePage(request.query, [z.string(), idSchema]);
    const post = await requireEditablePost(database, request.user.id, request.params.id);
    requireMustRead(post);
    const isAcknowledged = state === "acknowledged";
    const people = await listAcknowledgements(database, post.id, { isAcknowledged, page });
    response.json(buildPage(people, page, (person) => [person.searchName, person.id]));
  });

  app.post("/news/:id/reminders", async (request, response) => {
    const actorId = request.user.id;
    const input = parseInput(reminderInputSchema, request.body ?? {});
    const claim = { id: input.id, type: "postReminder", userId: actorId };
    const id = await createOnce(database, claim, async (transaction, reminderId) => {
      const post = await requireEditablePost(transaction, actorId, request.params.id);
      requirePublished(post);
      requireMustRead(post);
      await enqueueReminder(transaction, jobs, { reminderId, postId: post.id, actorId });
    });
    response.status(201).json({ id });
  });
}
