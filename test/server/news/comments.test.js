import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { listNotifications } from "../notifications/fixtures.js";
import { createNewsFixture } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

async function createPostFixture(overrides) {
  const fixture = await createNewsFixture(server);
  const post = await fixture.createPost(overrides);
  return { ...fixture, post, path: `/news/${post.id}` };
}

test("a replayed comment is stored and counted once", async () => {
  const { reader, path } = await createPostFixture();
  const input = { id: randomUUID(), text: "Thanks" };
  await reader.create(`${path}/comments`, input);
  await reader.create(`${path}/comments`, input);
  assert.equal((await reader.get(`${path}/comments`)).body.items.length, 1);
  assert.equal((await reader.get(path)).body.commentCount, 1);
});

test("a comment of more than 2,000 characters is refused", async () => {
  const { reader, path } = await createPostFixture();
  const response = await reader.post(`${path}/comments`, { text: "x".repeat(2001) });
  assert.equal(response.body.fields.text.code, "too_long");
});

test("a tag in a comment notifies with the post as target and the comment as source", async () => {
  const { editor, reader, post, path } = await createPostFixture();
  const comment = await editor.create(`${path}/comments`, {
    text: "@Rita Reader",
    mentionedUserIds: [reader.id],
  });
  const [{ target, source }] = await listNotifications(reader);
  assert.deepEqual([target.id, source.id], [post.id, comment.id]);
});

test("a comment that tags someone outside the audience is refused and notifies nobody", async () => {
  const { reader, path } = await createPostFixture();
  const outsider = await server.createUser();
  const response = await reader.post(`${path}/comments`, {
    text: "@Test Person",
    mentionedUserIds: [outsider.id],
  });
  assert.equal(response.body.code, "mention_not_allowed");
  assert.deepEqual(await listNotifications(outsider), []);
});

test("the tag search of a post offers only those who can see it", async () => {
  const { group, reader, post } = await createPostFixture();
  const member = await server.createUser({ displayName: "Zoë Martin", groupIds: [group.id] });
  await server.createUser({ displayName: "Zoe Outside" });
  const { items } = (await reader.get(`/people?q=zoe&postId=${post.id}`)).body;
  assert.deepEqual(
    items.map(({ id }) => id),
    [member.id],
  );
});

test("an edited comment is marked as edited", async () => {
  const { reader, path } = await createPostFixture();
  const comment = await reader.create(`${path}/comments`, { text: "Thnaks" });
  const { body } = await reader.patch(`${path}/comments/${comment.id}`, { text: "Thanks" });
  assert.equal(body.text, "Thanks");
  assert.notEqual(body.editedAt, null);
});

test("deleting a comment lowers the count", async () => {
  const { reader, path } = await createPostFixture();
  const comment = await reader.create(`${path}/comments`, { text: "Thanks" });
  await reader.delete(`${path}/comments/${comment.id}`);
  assert.equal((await reader.get(path)).body.commentCount, 0);
});

test("a post with comments turned off refuses new ones", async () => {
  const { reader, path } = await createPostFixture({ commentsEnabled: false });
  assert.equal(
    (await reader.post(`${path}/comments`, { text: "Thanks" })).body.code,
    "comments_disabled",
  );
});

test("a post with comments and likes can be deleted", async () => {
  const { editor, reader, path } = await createPostFixture();
  await reader.create(`${path}/comments`, { text: "Thanks" });
  await reader.put(`${path}/like`);
  assert.equal((await editor.delete(path)).status, 204);
});

test("simultaneous and repeated likes count each person once", async () => {
  const { editor, reader, path } = await createPostFixture();
  await Promise.all([editor, reader, editor, reader].map((user) => user.put(`${path}/like`)));
  assert.equal((await reader.get(path)).body.likeCount, 2);
});

test("a withdrawn like leaves the list of likes", async () => {
  const { editor, reader, path } = await createPostFixture();
  await editor.put(`${path}/like`);
  await reader.put(`${path}/like`);
  await reader.delete(`${path}/like`);
  const { items } = (await reader.get(`${path}/likes`)).body;
  assert.deepEqual(
    items.map(({ person }) => person.displayName),
    ["Eva Editor"],
  );
});
