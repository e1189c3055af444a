import * as z from "zod/mini";
import { memberChangesSchema, membersInputSchema } from "../../common/chats.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireVisible } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { ensureGroupAdmin, listMembers, updateMember } from "./memberQueries.js";
import { addMembers, lockManagedGroup, removeMember } from "./membership.js";
import { findMessage } from "./messageQueries.js";

export function registerMemberRoutes(app, { database, rooms }) {
  async function listMemberPage(request, message) {
    const page = parsePage(request.query, [z.string(), idSchema]);
    const members = await listMembers(database, { chatId: request.params.id, message, page });
    return buildPage(members, page, (member) => [member.searchName, member.id]);
  }

  app.get("/chats/:id/members", async (request, response) => {
    await requireVisible(database, request.user.id, { type: "chat", id: request.params.id });
    response.json(await listMemberPage(request));
  });

  app.get("/chats/:id/messages/:messageId/readers", async (request, response) => {
    const { id: chatId, messageId } = request.params;
    const message = await findMessage(database, { userId: request.user.id, chatId, messageId });
    response.json(await listMemberPage(request, requireFound(message)));
  });

  app.post("/chats/:id/members", async (request, response) => {
    const { memberIds } = parseInput(membersInputSchema, request.body);
    const chatId = request.params.id;
    await database.runTransaction(async (transaction) => {
      await lockManagedGroup(transaction, request.user.id, chatId);
      await addMembers(transaction, rooms, { chatId, userIds: memberIds });
    });
    response.sendStatus(204);
  });

  app.patch("/chats/:id/members/:userId", async (request, response) => {
    const { isAdmin } = parseInput(memberChangesSchema, request.body);
    const { id: chatId, userId } = request.params;
    await database.runTransaction(async (transaction) => {
      await lockManagedGroup(transaction, request.user.id, chatId);
      requireFound(await updateMember(transaction, { chatId, userId, isAdmin }));
      await ensureGroupAdmin(transaction, chatId);
    });
    rooms.emitChatChange(chatId);
    response.sendStatus(204);
  });

  app.delete("/chats/:id/members/:userId", async (request, response) => {
    const { id: chatId, userId } = request.params;
    await database.runTransaction((transaction) =>
      removeMember(transaction, rooms, { chatId, userId, actorId: request.user.id }),
    );
    response.sendStatus(204);
  });
}
