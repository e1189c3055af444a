import assert from "node:assert/strict";
import { test } from "node:test";
import { createNewsFixture } from "../server/news/fixtures.js";
import { clickButton, expectNoText, expectText, findText } from "../support/browser.js";
import { waitForStoredText } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

async function openPost(overrides) {
  const fixture = await createNewsFixture(server);
  const post = await fixture.createPost(overrides);
  const page = await openPage({ user: fixture.reader, path: `news/${post.id}` });
  const listComments = async () =>
    (await fixture.reader.get(`/news/${post.id}/comments`)).body.items;
  return { ...fixture, post, page, listComments };
}

/** Opens a feed of one post, and waits until the sync has stored that post's body. */
async function openSyncedFeed() {
  const fixture = await createNewsFixture(server);
  const post = await fixture.createPost({ title: "Older post" });
  const page = await openPage({ user: fixture.reader });
  await waitForStoredText(page, "bodyHtml");
  return { ...fixture, post, page };
}

test("an open feed announces a new post without moving the list", async () => {
  const { page, createPost } = await openSyncedFeed();
  const expectedBox = await findText(page, "Older post").boundingBox();
  await createPost({ title: "Newer post" });
  await expectText(page, "1 new post");
  assert.deepEqual(await findText(page, "Older post").boundingBox(), expectedBox);
  await clickButton(page, "1 new post");
  await expectText(page, "Newer post");
});

test("a like shows offline and is sent on reconnect", async () => {
  const { page, post, reader } = await openSyncedFeed();
  await page.context().setOffline(true);
  await clickButton(page, "Like");
  await expectText(page, "1 like");
  await page.context().setOffline(false);
  await waitUntil(async () => (await reader.get(`/news/${post.id}`)).body.isLiked);
});

test("a comment that a proxy passes on but answers with 502 is stored once", async () => {
  const { page, listComments } = await openPost();
  await expectText(page, "No comments yet. Write the first one.");
  let postCount = 0;
  await page.route("**/comments", async (route) => {
    if (route.request().method() !== "POST" || ++postCount > 1) return route.continue();
    await route.fetch();
    await route.fulfill({ status: 502, body: "Bad gateway" });
  });
  await page.getByLabel("Write a comment").fill("Thanks");
  await clickButton(page, "Send");
  await waitUntil(() => postCount === 2);
  await expectNoText(page, "pending");
  assert.equal((await listComments()).length, 1);
});

test("a search with a space tags only the chosen one of two namesakes", async () => {
  const { page, group, listComments } = await openPost();
  await server.createUser({ displayName: "Renée Alt", groupIds: [group.id] });
  const expectedUser = await server.createUser({ displayName: "Renée Neu", groupIds: [group.id] });
  await page.getByLabel("Write a comment").pressSequentially("@Renée N");
  await page.getByRole("option", { name: "Renée Neu" }).click();
  await clickButton(page, "Send");
  const comment = await waitUntil(async () => (await listComments())[0]);
  assert.deepEqual(comment.mentionedUserIds, [expectedUser.id]);
});

test("a refused comment can be corrected and sent again", async () => {
  const { page, group, listComments } = await openPost();
  const colleague = await server.createUser({ displayName: "Jörg Maier", groupIds: [group.id] });
  await page.getByLabel("Write a comment").pressSequentially("@jo");
  await page.getByRole("option", { name: "Jörg Maier" }).click();
  await server.database.queryRows("UPDATE users SET deactivated_at = now() WHERE id = $1", [
    colleague.id,
  ]);
  await clickButton(page, "Send");
  await clickButton(page, "Edit");
  await expectText(page, "Edit comment");
  await page.getByLabel("Write a comment").fill("Thanks");
  await clickButton(page, "Send");
  await expectNoText(page, "failed");
  assert.equal((await waitUntil(async () => (await listComments())[0])).text, "Thanks");
});

test("a link to a comment loads its page and scrolls to it", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const post = await createPost({ bodyHtml: "<p>Line</p>".repeat(40) });
  const createComment = (text) => editor.create(`/news/${post.id}/comments`, { text });
  const comment = await createComment("First");
  await Promise.all(Array.from({ length: 20 }, () => createComment("Later")));
  const page = await openPage({ user: reader, path: `news/${post.id}?sourceId=${comment.id}` });
  await waitUntil(
    async () => (await findText(page, "First").boundingBox()).y < page.viewportSize().height,
  );
});

test("confirming a must-read post moves the editor's open reach chart", async () => {
  const { page, post, editor } = await openPost({ mustRead: true });
  const editorPage = await openPage({ user: editor, path: `news/${post.id}/reach` });
  await expectText(editorPage, "0 of 1");
  await clickButton(page, "I have read this");
  await expectText(editorPage, "Rita Reader");
  await expectNoText(editorPage, "0 of 1");
});

async function openScrolledFeed() {
  const { reader, createPost } = await createNewsFixture(server);
  for (let number = 1; number <= 8; number += 1) await createPost({ title: `Post ${number}` });
  const page = await openPage({ user: reader });
  await findText(page, "Post 4").scrollIntoViewIfNeeded();
  return page;
}

test("the feed keeps its scroll position when the tabs become a rail", async () => {
  const page = await openScrolledFeed();
  await page.setViewportSize({ width: 820, height: 360 });
  await waitUntil(
    async () => (await page.getByRole("tab", { name: "More" }).boundingBox())?.x === 0,
  );
  assert.ok((await findText(page, "Post 4").boundingBox()).y < 740);
});

test("going back from a post keeps the feed's scroll position", async () => {
  const page = await openScrolledFeed();
  const expectedBox = await findText(page, "Post 4").boundingBox();
  await findText(page, "Post 4").click();
  await clickButton(page, "Back");
  await page.getByRole("tab", { name: "News" }).waitFor();
  assert.deepEqual(await findText(page, "Post 4").boundingBox(), expectedBox);
});
