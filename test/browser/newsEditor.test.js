import assert from "node:assert/strict";
import { test } from "node:test";
import { createPng, createVideo } from "../server/media/fixtures.js";
import { createNewsFixture } from "../server/news/fixtures.js";
import { clickButton, expectText } from "../support/browser.js";
import { chooseFiles, dropFiles } from "../support/browserFiles.js";
import { waitForStoredFile } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import {
  findBodyInput,
  findTitleInput,
  publishPost,
  startPost,
} from "../support/newsEditorPage.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

async function openNewPost() {
  const { editor } = await createNewsFixture(server);
  const page = await openPage({ user: editor, viewport: "desktop" });
  await startPost(page, "Shift plan");
  return { editor, page };
}

async function openStoredPost(overrides) {
  const { editor, createPost } = await createNewsFixture(server);
  const post = await createPost(overrides);
  const page = await openPage({ user: editor, path: `news/editor?id=${post.id}` });
  await findBodyInput(page).waitFor();
  return { editor, page, path: `/news/${post.id}` };
}

async function waitForPost(editor, state) {
  const { id } = await waitUntil(
    async () => (await editor.get(`/news?state=${state}`)).body.items[0],
  );
  return (await editor.get(`/news/${id}`)).body;
}

function createWordListItem(list, marker, text) {
  const markerHtml = `<![if !supportLists]><span style="mso-list:Ignore">${marker}&nbsp;</span><![endif]>`;
  return `<p class=MsoListParagraph style="mso-list:${list} lfo1">${markerHtml}${text}<o:p></o:p></p>`;
}

test("text pasted from Word keeps its structure and loses its styles", async () => {
  const { editor, page } = await openNewPost();
  const wordHtml = [
    '<h1><span style="font-family:Calibri;color:red">Rules</span></h1>',
    "<p class=MsoNormal><o:p>&nbsp;</o:p></p>",
    createWordListItem("l0 level1", "1.", "<b>Helmet</b>"),
    createWordListItem("l0 level2", "o", "White"),
    createWordListItem("l0 level1", "2.", "Vest"),
    '<p class=MsoNormal><img src="file:///C:/clip.png">End</p>',
  ].join("\n");
  await findBodyInput(page).evaluate((element, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text/html", html);
    element.dispatchEvent(new ClipboardEvent("paste", { clipboardData, cancelable: true }));
  }, wordHtml);
  await publishPost(page, "Shift plan");
  assert.equal(
    (await waitForPost(editor, "published")).bodyHtml,
    "<h2>Rules</h2><ol><li><p><strong>Helmet</strong></p><ul><li><p>White</p></li></ul></li><li><p>Vest</p></li></ol><p>End</p>",
  );
});

test("the toolbar formats the selection", async () => {
  const { editor, page } = await openNewPost();
  await findBodyInput(page).pressSequentially("Plan");
  await page.keyboard.press("ControlOrMeta+a");
  await clickButton(page, "Italic");
  await clickButton(page, "Link");
  await page.getByLabel("Web address").fill("example.com/plan");
  await clickButton(page, "Done");
  await publishPost(page, "Shift plan");
  assert.match(
    (await waitForPost(editor, "published")).bodyHtml,
    /<a href="https:\/\/example.com\/plan"[^>]*><em>Plan<\/em><\/a>/,
  );
});

test("a post with a picture that is published offline is sent on reconnect", async () => {
  const { editor, page } = await openNewPost();
  await page.context().setOffline(true);
  await chooseFiles(page.getByRole("button", { name: "Insert picture" }), [
    { name: "hall.png", content: await createPng() },
  ]);
  await findBodyInput(page).locator("img[src]").waitFor();
  await clickButton(page, "Publish now");
  await expectText(page, "No news yet");
  await page.context().setOffline(false);
  const [imagePath] = /\/media\/[\w-]+/.exec((await waitForPost(editor, "published")).bodyHtml);
  assert.equal((await editor.get(imagePath)).status, 200);
});

test("a draft is saved while it is typed, and a reload returns to it", async () => {
  const { editor, page } = await openNewPost();
  await expectText(page, "Saved");
  await page.reload();
  assert.equal(await findTitleInput(page).inputValue(), "Shift plan");
  assert.equal((await waitForPost(editor, "draft")).title, "Shift plan");
});

test("leaving the editor saves the draft", async () => {
  const { editor, page } = await openNewPost();
  await clickButton(page, "Back");
  assert.equal((await waitForPost(editor, "draft")).title, "Shift plan");
});

test("unsaved changes to a published post survive a reload without reaching readers", async () => {
  const { editor, page, path } = await openStoredPost({ title: "Original" });
  await findTitleInput(page).fill("Changed");
  await page.reload();
  assert.equal(await findTitleInput(page).inputValue(), "Changed");
  assert.equal((await editor.get(path)).body.title, "Original");
});

test("an unsaved attachment of a published post survives a reload", async () => {
  const { editor, page, path } = await openStoredPost();
  await dropFiles(findTitleInput(page), [{ name: "rota.txt", content: "Early shift" }]);
  await waitForStoredFile(page);
  await page.reload();
  await clickButton(page, "Save");
  const file = await waitUntil(async () => (await editor.get(path)).body.attachments[0]);
  assert.equal(String((await editor.get(`/media/${file.id}`)).body), "Early shift");
});

test("an unsaved attachment that the device cannot store shows the storage error", async () => {
  const { page } = await openStoredPost();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The quota has been exceeded", "QuotaExceededError");
    };
  });
  await dropFiles(findTitleInput(page), [{ name: "rota.txt", content: "Early shift" }]);
  await expectText(page, "Your device has no room to save this. Free some space and try again.");
});

test("a post is scheduled in the device's time zone", async () => {
  const { editor, page } = await openNewPost();
  await clickButton(page, "Schedule");
  await page.getByLabel("Publish on: date").fill("2099-07-01");
  await page.getByLabel("Publish on: time").fill("06:30");
  await clickButton(page, "Schedule post");
  assert.equal((await waitForPost(editor, "scheduled")).publishAt, "2099-07-01T04:30:00.000Z");
});

test("after a conflict, an editor can keep their own version", async () => {
  const { editor, page, path } = await openStoredPost();
  await editor.patch(path, { title: "Theirs" });
  await findTitleInput(page).fill("Mine");
  await clickButton(page, "Save");
  await clickButton(page, "Keep my version");
  await clickButton(page, "Save");
  await page.getByRole("link", { name: "Mine" }).waitFor();
});

test("after an autosave conflicts, an editor can load the other version", async () => {
  const { editor, page, path } = await openStoredPost({ state: "draft" });
  await editor.patch(path, { bodyHtml: "<p>Theirs</p>" });
  await findTitleInput(page).fill("Mine");
  await clickButton(page, "Load their version");
  await clickButton(page, "Discard");
  await expectText(page, "Theirs");
});

test("a preview video over 60 seconds is refused before it is uploaded", async () => {
  const { page } = await openNewPost();
  const content = await createVideo({ durationSeconds: 61, frameRate: 1 });
  await chooseFiles(page.getByRole("button", { name: "Add picture or video" }), [
    { name: "tour.mp4", content },
  ]);
  await expectText(page, "A preview video must be 60 seconds or shorter");
});
