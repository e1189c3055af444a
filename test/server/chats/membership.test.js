import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { getDirectChatId } from "../../../common/chatIds.js";
import { startTestServer } from "../../support/testServer.js";
import { uploadImage } from "../media/fixtures.js";
import {
  createConversation,
  createDirectChat,
  createGroupChat,
  getUnreadCount,
  sendMessage,
} from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

async function createGroupFixture() {
  const { sender: admin, recipient: member, chat: directChat } = await createConversation(server);
  const group = await createGroupChat(admin, [member]);
  return { admin, member, directChat, group, membersPath: `/chats/${group.id}/members` };
}

test("two people who start a direct chat at once get the same one", async () => {
  const [first, second] = [await server.createUser(), await server.createUser()];
  await Promise.all([createDirectChat(first, second), createDirectChat(second, first)]);
  const { items } = (await first.get("/chats")).body;
  assert.deepEqual(
    items.map(({ id }) => id),
    [getDirectChatId(first.id, second.id)],
  );
});

test("a direct chat needs exactly one other, known person", async () => {
  const { sender, recipient } = await createConversation(server);
  const third = await server.createUser();
  for (const memberIds of [[], [sender.id], [randomUUID()], [recipient.id, third.id]]) {
    assert.equal((await sender.post("/chats", { kind: "direct", memberIds })).status, 400);
  }
});

test("a group cannot take the id of a direct chat", async () => {
  const user = await server.createUser();
  const id = getDirectChatId(randomUUID(), randomUUID());
  assert.equal((await user.post("/chats", { id, kind: "group", memberIds: [] })).status, 409);
});

test("the list starts with the most recent chat, its last message and its unread count", async () => {
  const { admin, member, directChat } = await createGroupFixture();
  await sendMessage(admin, directChat, "First");
  await sendMessage(admin, directChat, "Second");
  const [{ id, lastMessage, unreadCount }] = (await member.get("/chats")).body.items;
  assert.deepEqual([id, lastMessage.text, unreadCount], [directChat.id, "Second", 2]);
});

test("an added member's open socket receives the next message", async () => {
  const { admin, group, membersPath } = await createGroupFixture();
  const newMember = await server.createUser();
  const client = await newMember.connectSocket();
  await admin.post(membersPath, { memberIds: [newMember.id] });
  await sendMessage(admin, group, "Welcome");
  assert.equal((await client.waitForEvent("message.new")).text, "Welcome");
});

test("an added member starts with nothing unread", async () => {
  const { admin, group, membersPath } = await createGroupFixture();
  await sendMessage(admin, group);
  const newMember = await server.createUser();
  await admin.post(membersPath, { memberIds: [newMember.id] });
  assert.equal(await getUnreadCount(newMember, group), 0);
});

test("a removed member's open socket receives no further message", async () => {
  const { admin, member, group, directChat, membersPath } = await createGroupFixture();
  const client = await member.connectSocket();
  await admin.delete(`${membersPath}/${member.id}`);
  await sendMessage(admin, group, "In the group");
  await sendMessage(admin, directChat, "Direct");
  assert.equal((await client.waitForEvent("message.new")).text, "Direct");
});

test("a removed member can neither read nor send", async () => {
  const { admin, member, group, membersPath } = await createGroupFixture();
  await admin.delete(`${membersPath}/${member.id}`);
  assert.equal((await member.get(`/chats/${group.id}/messages`)).status, 404);
  assert.equal((await member.post(`/chats/${group.id}/messages`, { text: "Hello" })).status, 404);
});

test("when the last admin leaves, a member becomes admin", async () => {
  const { admin, member, membersPath } = await createGroupFixture();
  await admin.delete(`${membersPath}/${admin.id}`);
  const [{ id, isAdmin }] = (await member.get(membersPath)).body.items;
  assert.deepEqual([id, isAdmin], [member.id, true]);
});

test("members manage a group whose only admin is deactivated", async () => {
  const { admin, member, group } = await createGroupFixture();
  await server.database.queryRows("UPDATE users SET deactivated_at = now() WHERE id = $1", [
    admin.id,
  ]);
  assert.equal((await member.patch(`/chats/${group.id}`, { title: "Day shift" })).status, 200);
});

test("the members of a direct chat cannot change", async () => {
  const { sender, chat } = await createConversation(server);
  const memberIds = [(await server.createUser()).id];
  assert.equal((await sender.post(`/chats/${chat.id}/members`, { memberIds })).status, 403);
  assert.equal((await sender.delete(`/chats/${chat.id}/members/${sender.id}`)).status, 403);
});

test("a group's picture is served to members only", async () => {
  const { admin, member, group } = await createGroupFixture();
  const photo = await uploadImage(admin);
  await admin.patch(`/chats/${group.id}`, { photoId: photo.id });
  assert.equal((await member.get(`/media/${photo.id}`)).status, 200);
  assert.equal((await (await server.createUser()).get(`/media/${photo.id}`)).status, 404);
});

async function searchMemberNames(user, chat, search) {
  const { body } = await user.get(`/people?chatId=${chat.id}&q=${encodeURIComponent(search)}`);
  return body.items.map((person) => person.displayName);
}

for (const [search, displayName] of [
  ["zoe", "Zoë Martin"],
  ["jo", "Jörg Maier"],
  ["jö", "Jörg Maier"],
]) {
  test(`@${search} offers the member ${displayName} and no non-member`, async () => {
    const user = await server.createUser();
    await server.createUser({ displayName });
    const chat = await createGroupChat(user, [await server.createUser({ displayName })]);
    assert.deepEqual(await searchMemberNames(user, chat, search), [displayName]);
  });
}

test("the last of 2,000 members by name is found", async () => {
  const user = await server.createUser();
  const members = await server.database.queryRows(
    `INSERT INTO users (company_id, username, display_name)
     SELECT companies.id, 'worker' || number, 'Worker ' || number
     FROM companies, generate_series(1001, 3000) number RETURNING id`,
  );
  const chat = await createGroupChat(user, members);
  assert.deepEqual(await searchMemberNames(user, chat, "Worker 3000"), ["Worker 3000"]);
});
