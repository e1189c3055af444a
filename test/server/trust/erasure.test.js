import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { indexAllMessages } from "../../../server/search/messageIndex.js";
import { getStatus } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { postStaffList } from "../admin/fixtures.js";
import { createCard } from "../cards/fixtures.js";
import {
  createConversation,
  createDirectChat,
  createGroupChat,
  listMessageTexts,
  sendMessage,
} from "../chats/fixtures.js";
import { uploadImage } from "../media/fixtures.js";
import { createNewsFixture } from "../news/fixtures.js";
import { listResultIds } from "../search/fixtures.js";
import { createReport, eraseUser, findTablesContaining } from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

function buildMentionHtml(user) {
  return `<p>Thanks <span data-type="mention" data-id="${user.id}">@${user.displayName}</span>!</p>`;
}

async function setPhoto(user, fileName) {
  const photo = await uploadImage(user, fileName);
  await user.patch("/me", { photoId: photo.id });
  return photo;
}

/** Mentions `user` in a post, a comment and a message, and reports and translates them. */
async function createMentions({ editor, createPost }, user) {
  const text = `Well done, @${user.displayName}`;
  const mentionedUserIds = [user.id];
  const post = await createPost({ bodyHtml: buildMentionHtml(user) });
  await createPost({ bodyHtml: `<p>${text}</p>`, mentionedUserIds });
  await editor.create(`/news/${post.id}/comments`, { text, mentionedUserIds });
  const chat = await createDirectChat(editor, user);
  await createReport(user, "message", await sendMessage(editor, chat, text, { mentionedUserIds }));
  const languages = { sourceLanguage: "en", targetLanguage: "de" };
  await editor.post("/translate", { text, ...languages });
  await editor.post("/translate", { text: post.bodyHtml, format: "html", ...languages });
}

test("erasure leaves no name, username, photo, address or session in any table", async () => {
  const news = await createNewsFixture(server);
  const formerIdentity = { username: "zq.4711", displayName: "Zuleika Quarnström" };
  const identity = { username: "zx.4712", displayName: "Zuleika Xanthos" };
  const email = "private.mailbox@example.com";
  const user = await server.createUser({ ...formerIdentity, groupIds: [news.group.id] });
  const photos = [await setPhoto(user, "portrait-1.jpg"), await setPhoto(user, "portrait-2.jpg")];
  await createMentions(news, user);
  await admin.patch(`/users/${user.id}`, { ...identity, email });
  await createMentions(news, { ...user, ...identity });
  await createCard(user, news.reader);
  for (const username of [formerIdentity.username, identity.username, email]) {
    await server.signedOut.post("/auth/login", { username, password: "incorrect" });
  }
  await indexAllMessages(server.database);
  const session = await server.database.queryRow("SELECT id FROM sessions WHERE user_id = $1", [
    user.id,
  ]);
  const identifiers = [
    ...["zuleika", "quarnstr", "xanthos", "zq.4711", "zx.4712", email, "portrait-", session.id],
    ...photos.map((photo) => photo.storageKey),
  ];
  assert.deepEqual(await findTablesContaining(server.database, identifiers), [
    ...["comments", "former_identities", "login_failures", "media_files", "message_words"],
    ...["messages", "post_words", "posts", "reports", "sessions", "translations", "users"],
  ]);

  await eraseUser(admin, user);

  assert.deepEqual(await findTablesContaining(server.database, identifiers), []);
});

test("erasure deletes the profile photo from the media directory", async () => {
  const user = await server.createUser();
  const photoDirectory = path.join(
    server.settings.mediaDirectory,
    (await setPhoto(user)).storageKey,
  );
  assert.equal(existsSync(photoDirectory), true);
  await eraseUser(admin, user);
  assert.equal(existsSync(photoDirectory), false);
});

test("an app that catches up receives the message under Former colleague", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const { rev } = await sendMessage(sender, chat, "Goodbye");
  await eraseUser(admin, sender);
  const [message] = (await recipient.get(`/chats/${chat.id}/messages?sinceRev=${rev}`)).body.items;
  assert.equal(message.text, "Goodbye");
  assert.deepEqual(message.sender, {
    id: sender.id,
    displayName: "Former colleague",
    photoId: null,
    isErased: true,
  });
});

test("an attachment of an erased user stays readable", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const file = await sender.uploadFile("plan.txt", "Plan");
  await sendMessage(sender, chat, "", { attachmentIds: [file.id] });
  await eraseUser(admin, sender);
  assert.equal(await getStatus(recipient, `/media/${file.id}`), 200);
});

test("a mention in a post reads Former colleague", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const post = await createPost({ bodyHtml: buildMentionHtml(reader) });
  await eraseUser(admin, reader);
  const expectedHtml = buildMentionHtml({ ...reader, displayName: "Former colleague" });
  assert.equal((await editor.get(`/news/${post.id}`)).body.bodyHtml, expectedHtml);
});

test("a post edit based on the version before the erasure is refused", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const { id, bodyHtml, version } = await createPost({ bodyHtml: buildMentionHtml(reader) });
  await eraseUser(admin, reader);
  assert.equal((await editor.patch(`/news/${id}`, { bodyHtml, version })).status, 409);
});

test("the mention of a colleague whose name starts with the erased name is kept", async () => {
  const { sender: anaPop, recipient: ben } = await createConversation(server);
  const ana = await server.createUser({ displayName: "Ana" });
  const chat = await createGroupChat(ben, [ana, anaPop]);
  await sendMessage(ben, chat, "@Ana and @Ana Pop", { mentionedUserIds: [ana.id, anaPop.id] });
  await eraseUser(admin, ana);
  assert.deepEqual(await listMessageTexts(ben, chat), ["@Former colleague and @Ana Pop"]);
});

test("a rewritten message stays searchable", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat, "@Ben Roth has the forklift", {
    mentionedUserIds: [recipient.id],
  });
  await indexAllMessages(server.database);
  await eraseUser(admin, recipient);
  assert.deepEqual(await listResultIds(sender, "forklift", { type: "message" }), [message.id]);
});

test("an active user cannot be erased", async () => {
  const { status, body } = await admin.delete(`/users/${(await server.createUser()).id}`);
  assert.deepEqual([status, body.code], [409, "user_not_deactivated"]);
});

test("an erased user cannot be reactivated, alone or in bulk", async () => {
  const user = await server.createUser();
  await eraseUser(admin, user);
  assert.equal((await admin.patch(`/users/${user.id}`, { status: "active" })).status, 404);
  assert.equal((await admin.patch("/users", { userIds: [user.id], status: "active" })).status, 400);
});

test("an import of an erased user's username creates a new user", async () => {
  const user = await server.createUser();
  await eraseUser(admin, user);
  await postStaffList(admin, `Username,Display name\n${user.username},New Hire`, { apply: true });
  const [importedUser] = (await admin.get(`/users?q=${user.username}`)).body.items;
  assert.notEqual(importedUser.id, user.id);
});

test("the audit log records the erasure", async () => {
  const user = await server.createUser();
  await eraseUser(admin, user);
  const [entry] = (await admin.get(`/audit-entries?userId=${user.id}`)).body.items;
  assert.deepEqual([entry.action, entry.actor.id], ["userErased", admin.id]);
});
