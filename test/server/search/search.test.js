import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { findMatches, SEARCH_TYPES } from "../../../common/search.js";
import { indexAllMessages } from "../../../server/search/messageIndex.js";
import { startTestServer } from "../../support/testServer.js";
import {
  createConversation,
  createDirectChat,
  createGroupChat,
  getMessagePath,
  insertHistory,
  sendMessage,
} from "../chats/fixtures.js";
import { createDocument, createFolder, createLibrary } from "../documents/fixtures.js";
import { createNewsFixture } from "../news/fixtures.js";
import { createEvent } from "../planner/fixtures.js";
import { listResultIds, listResults } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

/** Creates one item of each type that contains `word`, and returns a reader who sees them all. */
async function createItemOfEachType(word) {
  const { group, editor, reader, createPost } = await createNewsFixture(server);
  await server.createUser({ displayName: `Kim ${word}` });
  await createPost({ bodyHtml: `<p>${word}</p>` });
  await createDocument(editor, await createFolder(editor, [group]), { name: `${word}.txt` });
  await createEvent(editor, group.id, { description: word });
  await sendMessage(editor, await createDirectChat(editor, reader), word);
  return reader;
}

async function listResultTypes(user, text, parameters) {
  return (await listResults(user, text, parameters)).map((result) => result.type);
}

test("pages of one result each cover all types", async () => {
  const reader = await createItemOfEachType("Amber");
  assert.deepEqual(await listResultTypes(reader, "amber", { limit: 1 }), SEARCH_TYPES);
});

test("the type parameter keeps one type", async () => {
  const reader = await createItemOfEachType("Basalt");
  assert.deepEqual(await listResultTypes(reader, "basalt", { type: "event" }), ["event"]);
});

test("an admin outside the audience finds only the person", async () => {
  await createItemOfEachType("Cobalt");
  const admin = await server.createUser({ role: "admin" });
  assert.deepEqual(await listResultTypes(admin, "cobalt"), ["user"]);
});

for (const [search, text] of [
  ["PRUF", "Prüfplan"],
  ["lodz", "Łódź"],
  ["strasse", "Straße"],
  ["yilmaz", "Yılmaz"],
  ["duong", "Đường"],
  ["ЗМІН", "зміна"],
  ["مرحبا", "مَرْحَبًا"],
  ["café", "Cafe\u0301"],
  ["late early", "early/late"],
]) {
  test(`"${search}" finds "${text}" with a snippet that the app can highlight`, async () => {
    const { sender, chat } = await createConversation(server);
    await sendMessage(sender, chat, text);
    const [{ snippet }] = await listResults(sender, search, { type: "message" });
    assert.equal(snippet, text);
    assert.notDeepEqual(findMatches(snippet, search), []);
  });
}

test("every word of the search must match", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const post = await createPost({ title: "Forklift", bodyHtml: "<p>Training</p>" });
  await createPost({ title: "Forklift" });
  assert.deepEqual(await listResultIds(reader, "train fork"), [post.id]);
});

test("a post's snippet is plain text", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  await createPost({ bodyHtml: "<p>Gloves &amp; <strong>goggles</strong></p>" });
  assert.equal((await listResults(reader, "goggles"))[0].snippet, "Gloves & goggles");
});

test("drafts and scheduled posts are not found", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  await createPost({ title: "Merger", state: "draft" });
  await createPost({ title: "Merger", state: "scheduled", publishAt: "2099-01-01T00:00:00Z" });
  assert.deepEqual(await listResults(reader, "merger"), []);
});

test("an edited post is no longer found by its old words", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const post = await createPost({ title: "Inventory" });
  await editor.patch(`/news/${post.id}`, { title: "Stocktaking" });
  assert.deepEqual(await listResults(reader, "inventory"), []);
});

test("a visible post is found behind many newer invisible matches", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const post = await createPost({ title: "Overtime" });
  const otherNews = await createNewsFixture(server);
  for (let index = 0; index < 5; index += 1) await otherNews.createPost({ title: "Overtime" });
  assert.deepEqual(await listResultIds(reader, "overtime", { limit: 1 }), [post.id]);
});

test("an indexed message is found by its new words after an edit", async () => {
  const { sender, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat, "Gate seven");
  await indexAllMessages(server.database);
  await sender.patch(getMessagePath(message), { text: "Gate eleven" });
  assert.deepEqual(await listResultIds(sender, "eleven"), [message.id]);
});

test("the job removes the words of a withdrawn message", async () => {
  const { sender, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat, "Confidential");
  await indexAllMessages(server.database);
  await sender.delete(getMessagePath(message));
  await indexAllMessages(server.database);
  const row = await server.database.queryRow("SELECT words FROM message_words WHERE id = $1", [
    message.id,
  ]);
  assert.equal(row.words, "");
});

test("a direct chat's result is titled with the other member", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(sender, chat, "Pallets");
  assert.equal((await listResults(sender, "pallets"))[0].title, recipient.displayName);
});

test("a document in the bin is not found by its editor", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder, { name: "Obsolete.txt" });
  await editor.delete(`/documents/${document.id}`);
  assert.deepEqual(await listResults(editor, "obsolete"), []);
});

test("paging returns each matching message once, for rare and common words", async () => {
  const messageCount = 2100;
  const { sender, recipient, chat } = await createConversation(server);
  await insertHistory(server, { chat, sender, count: messageCount });
  await insertHistory(server, {
    chat: await createGroupChat(sender, [recipient]),
    sender,
    count: 30,
  });
  const numbers = [messageCount, 30].flatMap((length) =>
    Array.from({ length }, (_, index) => String(index + 1)),
  );
  for (const prefix of ["1", "20", "7", "777"]) {
    const ids = await listResultIds(sender, `message ${prefix}`, { limit: 50 });
    const expectedCount = numbers.filter((number) => number.startsWith(prefix)).length;
    assert.deepEqual([ids.length, new Set(ids).size], [expectedCount, expectedCount]);
  }
});

test("the overview says which types have more results", async () => {
  const { sender, chat } = await createConversation(server);
  await insertHistory(server, { chat, sender, count: 4 });
  const [section] = (await sender.get("/search/overview?q=message")).body.sections;
  assert.deepEqual([section.type, section.items.length, section.hasMore], ["message", 3, true]);
});

test("no search text is read as query syntax", async () => {
  const { sender } = await createConversation(server);
  const unit = fc.constantFrom(..."ab '\"\\:*&|!()<->%_{},ŉ’\u0301😀");
  const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
    assert.equal((await sender.get(`/search?q=${encodeURIComponent(text)}`)).status, 200);
  });
  await fc.assert(property, { seed: 14, numRuns: 60 });
});
