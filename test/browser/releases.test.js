import assert from "node:assert/strict";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { serveWebBuild } from "../../server/lib/webApp.js";
import { clickButton, expectText, waitForServiceWorker } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";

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

async function openInstalledPage() {
  const page = await openPage({
    user: await server.createUser(),
    path: "outbox",
    serviceWorkers: "allow",
  });
  await expectText(page, "Everything is sent");
  await waitForServiceWorker(page);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('["me"]')));
  return page;
}

test("the app opens with no network", async () => {
  const page = await openInstalledPage();
  await page.context().setOffline(true);
  await page.goto(`${server.url}/app/more`);
  await expectText(page, "Change password");
  await expectText(page, /^No connection/);
});

test("Chromium accepts the web app manifest", async () => {
  const page = await openPage();
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  assert.deepEqual([errors, JSON.parse(data).display], [[], "standalone"]);
});

test("an open page loads a new release at its next change of screen", async () => {
  const page = await openInstalledPage();
  await replaceInFile("index.html", "<body>", '<body data-release="next">');
  await replaceInFile("service-worker.js", /("index.html",revision:")/, "$1next");
  await Promise.all([
    page.evaluate(
      () => new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve)),
    ),
    server.restart(),
  ]);
  await clickButton(page, "Back");
  await clickButton(page, /^Change password/);
  await page.locator("body[data-release=next]").waitFor();
  await expectText(page, "Current password");
});
