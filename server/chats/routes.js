import { chatChangesSchema, chatInputSchema, readInputSchema } from "../../common/chats.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireVisible } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { setHeldImage } from "../media/holders.js";
import { advanceReadMarker, updateMember } from "./memberQueries.js";
import { registerMemberRoutes } from "./memberRoutes.js";
import {
  createGroupChat,
  ensureDirectChat,
  lockManagedGroup,
  replaceMembers,
} from "./membership.js";
import { registerMessageRoutes } from "./messageRoutes.js";
import { findChat, listChats, updateChat } from "./queries.js";
import { createReadEvents } from "./readEvents.js";
import { createChatRooms } from "./rooms.js";
import { createMessageSender } from "./sending.js";
import { registerSocketEvents } from "./socketEvents.js";

export function registerChats(app, services) {
  const { database, realtime } = services;
  const rooms = createChatRooms(services);
  const readEvents = createReadEvents(services);
  const sendMessage = createMessageSender({ ...services, readEvents });
  registerSocketEvents({ ...services, sendMessage });
  registerMessageRoutes(app, { ...services, sendMessage });
  registerMemberRoutes(app, { ...services, rooms });

  app.get("/chats", async (request, response) => {
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const chats = await listChats(database, request.user.id, page);
    response.json(buildPage(chats, page, (chat) => [chat.activeAt, chat.id]));
  });

  app.post("/chats", async (request, response) => {
    const input = parseInput(chatInputSchema, request.body);
    const createChat = input.kind === "direct" ? ensureDirectChat : createGroupChat;
    const chatId = await createChat({ database, rooms }, request.user.id, input);
    response.status(201).json(requireFound(await findChat(database, request.user.id, chatId)));
  });

  app.get("/chats/:id", async (request, response) => {
    response.json(requireFound(await findChat(database, request.user.id, request.params.id)));
  });

  app.patch("/chats/:id", async (request, response) => {
    const changes = parseInput(chatChangesSchema, request.body);
    const userId = request.user.id;
    const chatId = request.params.id;
    const chat = await database.runTransaction(async (transaction) => {
      const storedChat = await lockManagedGroup(transaction, userId, chatId);
      const { memberIds } = changes;
      if (memberIds) {
        await replaceMembers(transaction, rooms, { chat: storedChat, memberIds, actorId: userId });
      }
      if (changes.photoId !== undefined) {
        const photo = { holder: { type: "chat", id: chatId }, mediaId: changes.photoId };
        await setHeldImage(transaction, { ...photo, userId, path: "photoId" });
      }
      await updateChat(transaction, chatId, changes);
      return findChat(transaction, userId, chatId);
    });
    rooms.emitChatChange(chatId);
    response.json(chat);
  });

  app.put("/chats/:id/read", async (request, response) => {
    const { seq } = parseInput(readInputSchema, request.body);
    const userId = request.user.id;
    const chatId = request.params.id;
    const unread = await advanceReadMarker(database, { chatId, userId, seq });
    if (unread) {
      realtime.emit({ userIds: [userId] }, "unread", unread);
      readEvents.scheduleSeenMarker(chatId, { userId, seq: unread.readSeq });
    } else {
      await requireVisible(database, userId, { type: "chat", id: chatId });
    }
    response.sendStatus(204);
  });

  function createMuteHandler(isMuted) {
    return async (request, response) => {
      const userId = request.user.id;
      requireFound(await updateMember(database, { chatId: request.params.id, userId, isMuted }));
      realtime.emitChange({ userIds: [userId] }, ["chats"]);
      response.sendStatus(204);
    };
  }
  app.put("/chats/:id/mute", createMuteHandler(true));
  app.delete("/chats/:id/mute", createMuteHandler(false));
}
