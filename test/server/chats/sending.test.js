import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { MAX_MESSAGE_LENGTH } from "../../../common/chats.js";
import { lockChat } from "../../../server/chats/queries.js";
import { MAX_TEXT_LENGTH_IN_FLIGHT } from "../../../server/chats/socketEvents.js";
import { startTestServer } from "../../support/testServer.js";
import { uploadPdf } from "../media/fixtures.js";
import {
  createConversation,
  createGroupChat,
  emitMessage,
  getUnreadCount,
  listMessageTexts,
  sendMessage,
} from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

const createTexts = (count) => Array.from({ length: count }, (_, index) => String(index + 1));

test("a socket send is acknowledged and reaches the other member", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const recipientClient = await recipient.connectSocket();
  const ack = await emitMessage(await sender.connectSocket(), chat, "Hello");
  assert.equal(ack.message.id, ack.clientId);
  assert.deepEqual(await recipientClient.waitForEvent("message.new"), ack.message);
});

test("sends that do not wait for acks are stored and delivered in order", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const senderClient = await sender.connectSocket();
  const recipientClient = await recipient.connectSocket();
  const texts = createTexts(500);
  await Promise.all(texts.map((text) => emitMessage(senderClient, chat, text)));
  await recipientClient.waitForEvent("message.new", (message) => message.seq === texts.length);
  assert.deepEqual(
    recipientClient.getEvents("message.new").map(({ seq, text }) => [seq, text]),
    texts.map((text) => [Number(text), text]),
  );
});

test("concurrent sends to different chats share a commit", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const group = await createGroupChat(sender, [recipient]);
  const client = await sender.connectSocket();
  await Promise.all(
    createTexts(20).map((text, index) => emitMessage(client, index % 2 ? chat : group, text)),
  );
  const sharedCommit = await server.database.queryRow(
    `SELECT FROM messages WHERE sender_id = $1
     GROUP BY xmin::text HAVING count(DISTINCT chat_id) = 2`,
    [sender.id],
  );
  assert.ok(sharedCommit);
});

const INVALID_SENDS = [
  ["a NUL character", { text: "a\u0000b" }, "invalid_input"],
  ["a lone surrogate", { text: "\ud83d" }, "invalid_input"],
  ["no text", { text: " " }, "invalid_input"],
  ["too much text", { text: "a".repeat(MAX_MESSAGE_LENGTH + 1) }, "invalid_input"],
  ["an unknown chat", { chatId: randomUUID() }, "not_chat_member"],
  ["an unknown file", { attachmentIds: [randomUUID()] }, "invalid_input"],
  ["an unknown quoted message", { replyToId: randomUUID() }, "invalid_input"],
  ["a mention of a non-member", { mentionedUserIds: [randomUUID()] }, "mention_not_allowed"],
];
for (const [description, fields, expectedCode] of INVALID_SENDS) {
  test(`a send with ${description} fails alone`, async () => {
    const { sender, chat } = await createConversation(server);
    const client = await sender.connectSocket();
    const acks = await Promise.all([
      emitMessage(client, chat, "1"),
      emitMessage(client, chat, "invalid", fields),
      emitMessage(client, chat, "2"),
    ]);
    const outcomes = acks.map((ack) => ack.message?.seq ?? ack.error.code);
    assert.deepEqual(outcomes, [1, expectedCode, 2]);
  });
}

test("a send without a payload is refused", async () => {
  const client = await (await server.createUser()).connectSocket();
  client.socket.emit("message.send");
  assert.equal((await client.waitForEvent("message.ack")).error.status, 400);
});

test("an emoji counts as one character of the limit", async () => {
  const { sender, chat } = await createConversation(server);
  const text = "👩‍👩‍👧‍👦".repeat(MAX_MESSAGE_LENGTH);
  assert.equal((await emitMessage(await sender.connectSocket(), chat, text)).message.text, text);
});

test("a send repeated after a server restart stores one message", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const { clientId } = await emitMessage(await sender.connectSocket(), chat, "Hello");
  await server.restart();
  const ack = await emitMessage(await sender.connectSocket(), chat, "Hello", { clientId });
  assert.equal(ack.message.id, clientId);
  assert.deepEqual(await listMessageTexts(recipient, chat), ["Hello"]);
  assert.equal(await getUnreadCount(recipient, chat), 1);
});

test("concurrent sends of one id store one message", async () => {
  const { sender, chat } = await createConversation(server);
  const id = randomUUID();
  await Promise.all(createTexts(5).map(() => sendMessage(sender, chat, "Hello", { id })));
  assert.deepEqual(await listMessageTexts(sender, chat), ["Hello"]);
});

test("another person's message id gets 409", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const { id } = await sendMessage(sender, chat);
  const response = await recipient.post(`/chats/${chat.id}/messages`, { id, text: "Hello" });
  assert.equal(response.status, 409);
});

test("a socket's sends beyond the in-flight limit are refused", async () => {
  const { sender, chat } = await createConversation(server);
  const client = await sender.connectSocket();
  const text = "a".repeat(MAX_MESSAGE_LENGTH);
  let blockedAcks;
  const excessAck = await server.database.runTransaction(async (transaction) => {
    await lockChat(transaction, chat.id);
    const sendCount = MAX_TEXT_LENGTH_IN_FLIGHT / text.length;
    blockedAcks = Array.from({ length: sendCount }, () => emitMessage(client, chat, text));
    return emitMessage(client, chat, text);
  });
  await Promise.all(blockedAcks);
  assert.equal(excessAck.error.code, "rate_limited");
});

test("a burst of messages shares unread events", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const senderClient = await sender.connectSocket();
  const recipientClient = await recipient.connectSocket();
  await Promise.all(createTexts(50).map((text) => emitMessage(senderClient, chat, text)));
  await recipientClient.waitForEvent("unread", ({ count }) => count === 50);
  assert.ok(recipientClient.getEvents("unread").length < 50);
});

test("reading on one device clears the count on the other", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const secondDevice = await (await server.createUserSession(recipient)).connectSocket();
  for (const text of createTexts(3)) await sendMessage(sender, chat, text);
  await secondDevice.waitForEvent("unread", ({ count }) => count === 3);
  await recipient.put(`/chats/${chat.id}/read`, { seq: 3 });
  await secondDevice.waitForEvent("unread", ({ count }) => count === 0);
  assert.equal(await getUnreadCount(recipient, chat), 0);
});

test("a mention notifies with the chat as target and the message as source", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const client = await recipient.connectSocket();
  const message = await sendMessage(sender, chat, "@Ben Roth", {
    mentionedUserIds: [recipient.id],
  });
  const { target, source } = await client.waitForEvent("mention");
  assert.deepEqual(target, { type: "chat", id: chat.id });
  assert.deepEqual(source, { type: "message", id: message.id });
});

test("a message of another chat cannot be quoted", async () => {
  const { sender, chat } = await createConversation(server);
  const other = await createConversation(server);
  const { id: replyToId } = await sendMessage(other.sender, other.chat);
  const response = await sender.post(`/chats/${chat.id}/messages`, { text: "Hello", replyToId });
  assert.equal(response.status, 400);
});

test("a file in a direct chat is served to its two members only", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const file = await uploadPdf(sender);
  await sendMessage(sender, chat, "", { attachmentIds: [file.id] });
  const colleague = await server.createUser();
  const admin = await server.createUser({ role: "admin" });
  const clients = [sender, recipient, colleague, admin, server.signedOut];
  const responses = await Promise.all(clients.map((client) => client.get(`/media/${file.id}`)));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 404, 404, 401],
  );
});

test("typing is relayed from members only", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const recipientClient = await recipient.connectSocket();
  const outsiderClient = await (await server.createUser()).connectSocket();
  outsiderClient.socket.emit("typing", { chatId: chat.id });
  (await sender.connectSocket()).socket.emit("typing", { chatId: chat.id });
  assert.equal((await recipientClient.waitForEvent("typing")).userId, sender.id);
});
