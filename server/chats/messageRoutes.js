import { randomUUID } from "node:crypto";
import * as z from "zod/mini";
import { messageChangesSchema, reactionInputSchema } from "../../common/chats.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { editMessage, lockOwnMessage, setReaction, withdrawMessage } from "./messageChanges.js";
import { findMessage, listMessages } from "./messageQueries.js";
import { findChatRev } from "./queries.js";

const counterSchema = z.optional(z.pipe(z.coerce.number(), z.int().check(z.gte(0))));

const historyQuerySchema = z.object({
  sinceRev: counterSchema,
  sinceSeq: counterSchema,
  beforeSeq: counterSchema,
  aroundSeq: counterSchema,
  aroundId: z.optional(idSchema),
});

function getSelector({ user, params }) {
  return { userId: user.id, chatId: params.id, messageId: params.messageId };
}

export function registerMessageRoutes(app, { database, realtime, sendMessage }) {
  async function resolveRange(request, limit) {
    const query = parseInput(historyQuerySchema, request.query);
    if (query.sinceRev !== undefined) return { rangeName: "sinceRev", bound: query.sinceRev };
    if (query.sinceSeq !== undefined) return { rangeName: "sinceSeq", bound: query.sinceSeq };
    if (query.aroundId) {
      const selector = { ...getSelector(request), messageId: query.aroundId };
      query.aroundSeq = requireFound(await findMessage(database, selector)).seq;
    }
    if (query.aroundSeq) query.beforeSeq = query.aroundSeq + Math.ceil(limit / 2);
    return { rangeName: "beforeSeq", bound: query.beforeSeq };
  }

  async function listMessagePage(request, page, { rangeName, bound = Number.MAX_SAFE_INTEGER }) {
    // Read before the messages, so that a catch-up from this rev cannot miss a change.
    const { rev } = requireFound(await findChatRev(database, request.user.id, request.params.id));
    const messages = await listMessages(database, {
      ...getSelector(request),
      rangeName,
      bound: page.after[0] ?? bound,
      fetchCount: page.fetchCount,
    });
    const getSortKey = (message) => [rangeName === "sinceRev" ? message.rev : message.seq];
    return { ...buildPage(messages, page, getSortKey), rev };
  }

  function updateReaction(request, emoji) {
    return database.runTransaction((transaction) =>
      setReaction(transaction, realtime, { selector: getSelector(request), emoji }),
    );
  }

  app.get("/chats/:id/messages", async (request, response) => {
    const page = parsePage(request.query, [z.int()]);
    response.json(await listMessagePage(request, page, await resolveRange(request, page.limit)));
  });

  app.get("/chats/:id/media", async (request, response) => {
    const page = parsePage(request.query, [z.int()]);
    response.json(await listMessagePage(request, page, { rangeName: "attachmentsBeforeSeq" }));
  });

  app.post("/chats/:id/messages", async (request, response) => {
    const clientId = request.body?.id ?? request.body?.clientId ?? randomUUID();
    const input = { ...request.body, clientId, chatId: request.params.id };
    response.status(201).json(await sendMessage(request.user, input));
  });

  app.get("/chats/:id/messages/:messageId", async (request, response) => {
    response.json(requireFound(await findMessage(database, getSelector(request))));
  });

  app.patch("/chats/:id/messages/:messageId", async (request, response) => {
    const edit = {
      selector: getSelector(request),
      changes: parseInput(messageChangesSchema, request.body),
      fallbackLanguage: request.user.language,
    };
    response.json(
      await database.runTransaction((transaction) => editMessage(transaction, realtime, edit)),
    );
  });

  app.delete("/chats/:id/messages/:messageId", async (request, response) => {
    await database.runTransaction(async (transaction) => {
      const message = await lockOwnMessage(transaction, getSelector(request));
      await withdrawMessage(transaction, realtime, message.id);
    });
    response.sendStatus(204);
  });

  app.put("/chats/:id/messages/:messageId/reaction", async (request, response) => {
    const { emoji } = parseInput(reactionInputSchema, request.body);
    response.json(await updateReaction(request, emoji));
  });

  app.delete("/chats/:id/messages/:messageId/reaction", async (request, response) => {
    response.json(await updateReaction(request, null));
  });
}
