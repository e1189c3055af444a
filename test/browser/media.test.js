import assert from "node:assert/strict";
import { test } from "node:test";
import { STALL_TIMEOUT_MS } from "../../src/libs/media/stallTimeout.js";
import { createConversation, sendMessage } from "../server/chats/fixtures.js";
import {
  createJpeg,
  createPdf,
  createVideo,
  uploadImage,
  uploadVideo,
} from "../server/media/fixtures.js";
import { createHeic } from "../server/media/heicFixture.js";
import { clickButton, expectText } from "../support/browser.js";
import { chooseFiles, dropFiles, pasteFiles } from "../support/browserFiles.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { findComposer } from "../support/chatPage.js";
import { waitUntil } from "../support/waitUntil.js";

const RTF_NAME = "Prüfplan Łódź.rtf";

const { server, openPage } = await startBrowserSuite();

const uploadRtf = (user) => user.uploadFile(RTF_NAME, "{\\rtf1 Plan}");

/** Opens a chat in which the other person has sent the result of each of `uploaders`. */
async function openChat(...uploaders) {
  const { sender, recipient, chat } = await createConversation(server);
  const files = await Promise.all(uploaders.map((uploadFile) => uploadFile(sender)));
  await sendMessage(sender, chat, "Hello", { attachmentIds: files.map((file) => file.id) });
  const page = await openPage({ user: recipient, path: `chats/${chat.id}` });
  await findComposer(page).waitFor();
  return page;
}

async function clickSendWithFile(page) {
  await page.getByRole("button", { name: /^Remove / }).waitFor();
  await clickButton(page, "Send");
}

/** Sends the file in the composer, and returns it as the server stored it. */
async function sendChosenFile(page) {
  const [response] = await Promise.all([
    page.waitForResponse("**/media?id=*"),
    clickSendWithFile(page),
  ]);
  return response.json();
}

test("a portrait MOV clip shrinks to an MP4 that plays upright", async () => {
  const content = await createVideo({ container: "mov", width: 1920, height: 1088, rotation: 90 });
  const page = await openChat();
  await dropFiles(findComposer(page), [{ name: "IMG_0002.MOV", content }]);
  const file = await sendChosenFile(page);
  await clickButton(page, "Play IMG_0002.mp4");
  await page.waitForFunction(() => document.querySelector("video")?.ended);

  const size = await page
    .locator("video")
    .evaluate((video) => [video.videoWidth, video.videoHeight]);
  assert.deepEqual(size, [726, 1280]);
  assert.deepEqual([file.mimeType, file.hasThumbnail], ["video/mp4", true]);
  assert.ok(file.sizeBytes < content.length / 10);
});

test("a video shows only its poster until it is pressed", async () => {
  const page = await openChat(uploadVideo);
  await page.getByRole("button", { name: "Play clip.mp4" }).locator("img").waitFor();
  assert.equal(await page.locator("video").count(), 0);
});

test("a pasted photo is shrunk before upload", async () => {
  const page = await openChat();
  const content = await createJpeg({ width: 4032, height: 3024 });
  await pasteFiles(findComposer(page), [{ name: "photo.jpg", content }]);
  const { width, height } = await sendChosenFile(page);
  assert.deepEqual([width, height], [2560, 1920]);
});

test("a HEIC photo shows in a browser that cannot decode HEIC", async () => {
  const page = await openChat();
  const attachButton = page.getByRole("button", { name: "Attach files" });
  await chooseFiles(attachButton, [{ name: "IMG_0001.HEIC", content: createHeic() }]);
  await clickSendWithFile(page);
  const image = page.getByRole("button", { name: "Open IMG_0001.jpg" }).locator("img");
  assert.equal(await waitUntil(() => image.evaluate((element) => element.naturalHeight)), 128);
});

test("a stalled upload is retried", async () => {
  const page = await openChat();
  await page.clock.install();
  await page.route("**/media?id=*", () => {}, { times: 1 });
  await dropFiles(findComposer(page), [{ name: "plan.pdf", content: createPdf() }]);
  await Promise.all([page.waitForRequest("**/media?id=*"), clickSendWithFile(page)]);
  await Promise.all([page.waitForEvent("requestfailed"), page.clock.fastForward(STALL_TIMEOUT_MS)]);
  await page.getByRole("button", { name: "Open plan.pdf" }).waitFor();
});

test("the arrow keys page through the image viewer", async () => {
  const page = await openChat(uploadImage, (user) => uploadImage(user, "second.jpg"));
  await clickButton(page, "Open photo.jpg");
  await expectText(page, "1 of 2");
  await page.keyboard.press("ArrowRight");
  await page.getByRole("img", { name: "second.jpg" }).waitFor();
});

test("a long PDF renders only the pages near the screen", async () => {
  const pageTexts = Array.from({ length: 200 }, (_, index) => `Chapter ${index + 1}`);
  const page = await openChat((user) => user.uploadFile("manual.pdf", createPdf(pageTexts)));
  await clickButton(page, /^Open manual\.pdf/);
  await page.getByLabel("Page 200 of 200").scrollIntoViewIfNeeded();
  await page.locator("canvas", { hasText: "Chapter 200" }).waitFor();
  assert.ok((await page.locator("canvas").count()) < 10);
});

test("a damaged PDF offers its download", async () => {
  const page = await openChat((user) => user.uploadFile("plan.pdf", "%PDF-1.4\n"));
  await clickButton(page, /^Open plan\.pdf/);
  await expectText(page, "This file has no preview");
});

test("a download keeps its name", async () => {
  const page = await openChat(uploadRtf);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, new RegExp(`^Download ${RTF_NAME}`)),
  ]);
  assert.equal(download.suggestedFilename(), RTF_NAME);
});

test("offline, a download says that it needs a connection", async () => {
  const page = await openChat(uploadRtf);
  await expectText(page, RTF_NAME);
  await page.context().setOffline(true);
  await clickButton(page, new RegExp(`^Download ${RTF_NAME}`));
  await expectText(page, /^This needs a connection/);
});

test("the browser's cache does not serve a file once the session is gone", async () => {
  const user = await server.createUser();
  const file = await uploadImage(user);
  const page = await openPage({ user });
  const fetchStatus = () =>
    page.evaluate(async (id) => (await fetch(`/media/${id}`)).status, file.id);
  assert.equal(await fetchStatus(), 200);
  await user.post("/auth/logout");
  assert.equal(await fetchStatus(), 401);
});
