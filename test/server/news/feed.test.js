import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { MAX_SIMULTANEOUS_REFETCHES } from "../../../server/lib/realtime.js";
import { listAllItems, listIds } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { createChannel, createNewsFixture } from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

const FUTURE = "2099-01-01T00:00:00.000Z";
const PAST = "2020-01-01T00:00:00.000Z";

const getIds = (items) => items.map(({ id }) => id);

async function listAllFeedIds(user, limit) {
  return getIds(await listAllItems(user, `/news?limit=${limit}`));
}

function setPublishAt(postId, publishAt) {
  return server.database.queryRows("UPDATE posts SET publish_at = $2 WHERE id = $1", [
    postId,
    publishAt,
  ]);
}

test("a post is in the feed of its audience and of nobody else", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const post = await createPost();
  assert.deepEqual(
    [await listIds(reader, "/news"), await listIds(admin, "/news")],
    [[post.id], []],
  );
});

test("the feed carries a teaser that ends at a word, in place of the body", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  await createPost({ bodyHtml: `<h2>R&amp;D</h2><p>${"pallet ".repeat(100)}</p>` });
  const [post] = (await reader.get("/news")).body.items;
  assert.match(post.teaser, /^R&D( pallet)+…$/);
  assert.equal(post.bodyHtml, undefined);
});

test("the channel filter keeps one channel's posts", async () => {
  const { group, editor, reader, createPost } = await createNewsFixture(server);
  const channel = await createChannel(server, { groupIds: [group.id], editorIds: [editor.id] });
  await createPost();
  const post = await createPost({ channelId: channel.id });
  assert.deepEqual(await listIds(reader, `/news?channelId=${channel.id}`), [post.id]);
});

test("pages of any size list must-read, pinned and other posts once, each newest first", async () => {
  const postArbitrary = fc.record({
    state: fc.constantFrom("published", "published", "draft", "archived"),
    mustRead: fc.boolean(),
    pinnedUntil: fc.constantFrom(null, PAST, FUTURE),
    day: fc.integer({ min: 1, max: 3 }),
  });
  const getPriority = (post) => (post.mustRead ? 2 : Number(post.pinnedUntil === FUTURE));
  const getSortKey = (post) => `${getPriority(post)} ${post.day} ${post.id}`;

  async function checkFeed(inputs, limit) {
    const { reader, createPost } = await createNewsFixture(server);
    const posts = [];
    for (const input of inputs) {
      const { id } = await createPost(input);
      await setPublishAt(id, `2024-01-0${input.day}`);
      posts.push({ ...input, id });
    }
    const expectedPosts = posts
      .filter((post) => post.state === "published")
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
    assert.deepEqual(await listAllFeedIds(reader, limit), getIds(expectedPosts));
  }

  const property = fc.asyncProperty(
    fc.array(postArbitrary),
    fc.integer({ min: 1, max: 4 }),
    checkFeed,
  );
  await fc.assert(property, { seed: 5, numRuns: 15 });
});

test("an acknowledged post returns to its position by date", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const olderPost = await createPost({ mustRead: true });
  const newerPost = await createPost();
  await reader.put(`/news/${olderPost.id}/acknowledgement`);
  assert.deepEqual(await listIds(reader, "/news"), [newerPost.id, olderPost.id]);
});

test("a scheduled post is listed for its editors alone", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const post = await createPost({ state: "scheduled", publishAt: FUTURE });
  assert.deepEqual(
    [await listIds(editor, "/news?state=scheduled"), await listIds(reader, "/news")],
    [[post.id], []],
  );
});

test("a scheduled post is published by the database clock, before its job runs", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  await setPublishAt((await createPost({ state: "scheduled", publishAt: FUTURE })).id, PAST);
  assert.equal((await reader.get("/news")).body.items[0].state, "published");
});

test("a post that is restored from the archive keeps its date", async () => {
  const { editor, createPost } = await createNewsFixture(server);
  const post = await createPost();
  await editor.patch(`/news/${post.id}`, { state: "archived" });
  const response = await editor.patch(`/news/${post.id}`, { state: "published" });
  assert.equal(response.body.publishAt, post.publishAt);
});

test("a reader's socket hears of a published post and not of a draft", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const { getEvents, waitForEvent } = await reader.connectSocket();
  const draft = await createPost({ state: "draft" });
  await createPost();
  await waitForEvent("changed", ({ queryKey }) => queryKey.includes("feed"));
  assert.ok(getEvents("changed").every(({ queryKey }) => !queryKey.includes(draft.id)));
});

test("a reader's channel list has only the channels of their groups", async () => {
  await createNewsFixture(server);
  const { reader, channel } = await createNewsFixture(server);
  assert.deepEqual(await listIds(reader, "/channels"), [channel.id]);
});

test("a channel counts a member of two audience groups once", async () => {
  const groupIds = getIds([await server.createGroup(), await server.createGroup()]);
  await server.createUser({ groupIds });
  const channel = await admin.create("/channels", { name: "Safety", audienceGroupIds: groupIds });
  assert.equal(channel.audienceCount, 1);
});

test("an employee cannot be made a channel's editor", async () => {
  const { reader, channel } = await createNewsFixture(server);
  const response = await admin.patch(`/channels/${channel.id}`, { editorIds: [reader.id] });
  assert.equal(response.body.fields.editorIds.code, "editor_role_required");
});

test("a channel with posts cannot be deleted", async () => {
  const { channel, createPost } = await createNewsFixture(server);
  await createPost();
  assert.equal((await admin.delete(`/channels/${channel.id}`)).body.code, "channel_has_posts");
});

test("a new post costs each reader one event", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const { getEvents, waitForEvent } = await reader.connectSocket();
  await createPost();
  server.services.realtime.emit({ userIds: [reader.id] }, "lastEvent", {});
  await waitForEvent("lastEvent");
  assert.deepEqual(getEvents("changed"), [{ queryKey: ["news", "feed"] }]);
});

test("a large audience is told to spread its refetches", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const clients = await Promise.all(
    Array.from({ length: MAX_SIMULTANEOUS_REFETCHES + 1 }, () => reader.connectSocket()),
  );
  await createPost();
  assert.deepEqual(await clients[0].waitForEvent("changed"), {
    queryKey: ["news", "feed"],
    maxDelayMs: 202,
  });
});

test("a post's tag picker offers its audience, its editors and its author", async () => {
  const { reader, editor: author, channel, createPost } = await createNewsFixture(server);
  const post = await createPost();
  const editor = await server.createUser({ role: "editor" });
  await admin.patch(`/channels/${channel.id}`, { editorIds: [editor.id] });
  const offeredIds = await listIds(reader, `/people?postId=${post.id}`);
  assert.deepEqual(offeredIds, getIds([author, reader, editor]));
});
