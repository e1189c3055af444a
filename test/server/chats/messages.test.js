import assert from "node:assert/strict";
import { after, test } from "node:test";
import { listPages } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { uploadPdf } from "../media/fixtures.js";
import { listNotifications } from "../notifications/fixtures.js";
import {
  createConversation,
  createGroupChat,
  getMessagePath,
  getUnreadCount,
  insertHistory,
  sendMessage,
} from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

/** Follows `next` and returns the seq values of each page. */
async function listSeqPages(user, path) {
  return (await listPages(user, path)).map((messages) => messages.map(({ seq }) => seq));
}

const HISTORY_QUERIES = [
  ["limit=3", "5,4,3 2,1"],
  ["limit=3&sinceSeq=1", "2,3,4 5"],
  ["limit=3&sinceRev=1", "2,3,4 5"],
  ["limit=3&beforeSeq=3", "2,1"],
  ["limit=3&aroundSeq=3", "4,3,2 1"],
];
for (const [query, expectedPages] of HISTORY_QUERIES) {
  test(`?${query} pages five messages as ${expectedPages}`, async () => {
    const { sender, chat } = await createConversation(server);
    await insertHistory(server, { chat, sender, count: 5 });
    const pages = await listSeqPages(sender, `/chats/${chat.id}/messages?${query}`);
    assert.equal(pages.join(" "), expectedPages);
  });
}

test("a counter that is not a natural number gets 400", async () => {
  const { sender, chat } = await createConversation(server);
  for (const value of ["-1", "1.5", "abc", "1e30"]) {
    assert.equal((await sender.get(`/chats/${chat.id}/messages?sinceRev=${value}`)).status, 400);
  }
});

test("sinceRev returns edits, withdrawals and new messages", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const edited = await sendMessage(sender, chat, "Gate 2");
  const withdrawn = await sendMessage(sender, chat, "Wrong chat");
  const { rev } = await sendMessage(sender, chat, "Unchanged");
  await sender.patch(getMessagePath(edited), { text: "Gate 3" });
  await sender.delete(getMessagePath(withdrawn));
  await sendMessage(sender, chat, "New");
  const { body } = await recipient.get(`/chats/${chat.id}/messages?sinceRev=${rev}`);
  assert.deepEqual(
    body.items.map(({ text }) => text),
    ["Gate 3", "", "New"],
  );
});

test("a withdrawal removes the text from quotes", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat, "Door code");
  await sendMessage(recipient, chat, "Thanks", { replyToId: message.id });
  await sender.delete(getMessagePath(message));
  const { body } = await recipient.get(`/chats/${chat.id}/messages`);
  assert.doesNotMatch(JSON.stringify(body), /Door code/);
});

test("a withdrawal ends access to the message's file", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const file = await uploadPdf(sender);
  const message = await sendMessage(sender, chat, "", { attachmentIds: [file.id] });
  await sender.delete(getMessagePath(message));
  assert.equal((await recipient.get(`/media/${file.id}`)).status, 404);
});

test("a withdrawal removes the message's notification", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat, "@Ben Roth", {
    mentionedUserIds: [recipient.id],
  });
  await sender.delete(getMessagePath(message));
  assert.deepEqual(await listNotifications(recipient), []);
});

test("repeating the send of a withdrawn message does not restore it", async () => {
  const { sender, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat, "Wrong chat");
  await sender.delete(getMessagePath(message));
  assert.equal((await sendMessage(sender, chat, "Wrong chat", { id: message.id })).text, "");
});

test("an edit notifies a newly mentioned member", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const path = getMessagePath(await sendMessage(sender, chat));
  await sender.patch(path, { text: "Hello @Ben Roth", mentionedUserIds: [recipient.id] });
  assert.equal((await listNotifications(recipient)).length, 1);
});

test("an edit cannot leave a message empty", async () => {
  const { sender, chat } = await createConversation(server);
  const path = getMessagePath(await sendMessage(sender, chat));
  assert.equal((await sender.patch(path, { text: "" })).status, 400);
});

test("a person's second reaction replaces the first", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const path = `${getMessagePath(await sendMessage(sender, chat))}/reaction`;
  await sender.put(path, { emoji: "🙏" });
  await recipient.put(path, { emoji: "👍" });
  const { body } = await recipient.put(path, { emoji: "🙏" });
  assert.deepEqual(body.reactionCounts, { "🙏": 2 });
});

test("sending leaves earlier messages of others unread", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(sender, chat);
  await sendMessage(recipient, chat);
  assert.equal(await getUnreadCount(recipient, chat), 1);
});

test("a read marker beyond the last message does not cover later ones", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(sender, chat);
  await recipient.put(`/chats/${chat.id}/read`, { seq: Number.MAX_SAFE_INTEGER });
  await sendMessage(sender, chat);
  assert.equal(await getUnreadCount(recipient, chat), 1);
});

test("the readers of a message are the other members who have read it", async () => {
  const { sender, recipient } = await createConversation(server);
  const chat = await createGroupChat(sender, [recipient, await server.createUser()]);
  const message = await sendMessage(sender, chat);
  await recipient.put(`/chats/${chat.id}/read`, { seq: message.seq });
  const { body } = await sender.get(`${getMessagePath(message)}/readers`);
  assert.deepEqual(
    body.items.map(({ id }) => id),
    [recipient.id],
  );
});

test("shared media lists only messages with files", async () => {
  const { sender, chat } = await createConversation(server);
  await sendMessage(sender, chat, "", { attachmentIds: [(await uploadPdf(sender)).id] });
  await sendMessage(sender, chat);
  assert.deepEqual(await listSeqPages(sender, `/chats/${chat.id}/media?limit=5`), [[1]]);
});
