import { randomUUID } from "node:crypto";

export function createDirectChat(user, partner) {
  return user.create("/chats", { kind: "direct", memberIds: [partner.id] });
}

export function createGroupChat(admin, members, title = "Night shift") {
  return admin.create("/chats", { kind: "group", title, memberIds: members.map(({ id }) => id) });
}

/** Creates two users, `sender` and `recipient`, and their direct `chat`. */
export async function createConversation(server) {
  const sender = await server.createUser({ displayName: "Ana Pop" });
  const recipient = await server.createUser({ displayName: "Ben Roth" });
  return { sender, recipient, chat: await createDirectChat(sender, recipient) };
}

export function sendMessage(user, chat, text = "Hello", fields = {}) {
  return user.create(`/chats/${chat.id}/messages`, { text, ...fields });
}

export const getMessagePath = (message) => `/chats/${message.chatId}/messages/${message.id}`;

/** Emits `message.send` on a socket client and resolves to its `message.ack`. */
export function emitMessage(client, chat, text, fields = {}) {
  const input = { clientId: randomUUID(), chatId: chat.id, text, ...fields };
  client.socket.emit("message.send", input);
  return client.waitForEvent("message.ack", (ack) => ack.clientId === input.clientId);
}

/** The texts of the first 100 messages, oldest first. */
export async function listMessageTexts(user, chat) {
  const { body } = await user.get(`/chats/${chat.id}/messages?sinceSeq=0&limit=100`);
  return body.items.map((message) => message.text);
}

export async function getUnreadCount(user, chat) {
  return (await user.get(`/chats/${chat.id}`)).body.unreadCount;
}

/** Fills an empty `chat` with "Message 1" to "Message <count>", which every member has read. */
export async function insertHistory(server, { chat, sender, count }) {
  await server.database.queryRows(
    `WITH updated_chat AS (UPDATE chats SET last_seq = $3, rev = $3 WHERE id = $1),
          updated_members AS (UPDATE chat_members SET read_seq = $3, read_count = $3 WHERE chat_id = $1)
     INSERT INTO messages (id, chat_id, seq, rev, sender_id, text, language)
     SELECT gen_random_uuid(), $1, seq, seq, $2, 'Message ' || seq, 'en'
     FROM generate_series(1, $3::bigint) seq`,
    [chat.id, sender.id, count],
  );
}
