import assert from "node:assert/strict";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { serveWebBuild } from "../../server/lib/webApp.js";
import { THUMBNAIL_CACHE_NAME } from "../../src/constants/caches.js";
import { uploadImage } from "../server/media/fixtures.js";
import { clickButton, expectText, waitForServiceWorker } from "../support/browser.js";
import { waitForStoredKey } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { waitUntil } from "../support/waitUntil.js";

// A copy without the Brotli files, so that a test can edit it into a new release.
const webDirectory = await mkdtemp(path.join(tmpdir(), "everyhand-web-"));
await cp("dist", webDirectory, { recursive: true, filter: (name) => !name.endsWith(".br") });
after(() => rm(webDirectory, { recursive: true }));

const { server, openPage } = await startBrowserSuite({
  mountWebApp: (app) => serveWebBuild(app, webDirectory),
});

async function replaceInFile(fileName, pattern, replacement) {
  const filePath = path.join(webDirectory, fileName);
  await writeFile(filePath, (await readFile(filePath, "utf8")).replace(pattern, replacement));
}

async function openInstalledPage(user) {
  const page = await openPage({
    user,
    path: "outbox",
    serviceWorkers: "allow",
  });
  await expectText(page, "Everything is sent");
  await waitForServiceWorker(page);
  await waitForStoredKey(page, '["me"]');
  return page;
}

test("the app opens with no network", async () => {
  const page = await openInstalledPage(await server.createUser());
  await page.context().setOffline(true);
  await page.goto(`${server.url}/app/more`);
  await expectText(page, "Change password");
  await expectText(page, /^No connection/);
});

const countThumbnails = (page) =>
  page.evaluate(
    async (name) => (await (await caches.open(name)).keys()).length,
    THUMBNAIL_CACHE_NAME,
  );

async function openPageWithCachedPhoto() {
  const user = await server.createUser();
  await user.patch("/me", { photoId: (await uploadImage(user)).id });
  const page = await openInstalledPage(user);
  await page.goto(`${server.url}/app/more`);
  await waitUntil(async () => (await countThumbnails(page)) === 1);
  return page;
}

test("a picture that was seen shows with no network", async () => {
  const page = await openPageWithCachedPhoto();
  await page.context().setOffline(true);
  await page.reload();
  await page.waitForFunction(() => document.querySelector("img[src^='/media/']")?.naturalWidth > 0);
});

test("signing out deletes the cached pictures", async () => {
  const page = await openPageWithCachedPhoto();
  await clickButton(page, "Sign out");
  await expectText(page, "Keep me signed in");
  assert.equal(await countThumbnails(page), 0);
});

test("Chromium accepts the web app manifest", async () => {
  const page = await openPage();
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  assert.deepEqual([errors, JSON.parse(data).display], [[], "standalone"]);
});

/** A new worker takes over once the old one idles out, which it never does under a debugger. */
async function waitForNewController(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("ServiceWorker.enable");
  await waitUntil(async () => {
    const isWaiting = await page.evaluate(async () =>
      Boolean((await navigator.serviceWorker.ready).waiting),
    );
    if (isWaiting) await devTools.send("ServiceWorker.stopAllWorkers");
    return page.evaluate(() => window.hasNewController);
  });
}

test("an open page loads a new release at its next change of screen", async () => {
  const page = await openInstalledPage(await server.createUser());
  await replaceInFile("index.html", "<body>", '<body data-release="next">');
  await replaceInFile("service-worker.js", /("index.html",revision:")/, "$1next");
  await page.evaluate(() => {
    navigator.serviceWorker.oncontrollerchange = () => (window.hasNewController = true);
  });
  await server.restart();
  await waitForNewController(page);
  await clickButton(page, "Back");
  await clickButton(page, /^Change password/);
  await page.locator("body[data-release=next]").waitFor();
  await expectText(page, "Current password");
});
