import { after, afterEach } from "node:test";
import { createAppBrowser } from "./browser.js";
import { acquireChromium, releaseChromium } from "./chromium.js";
import { startTestServer } from "./testServer.js";

/** Starts a server and Chromium for one test file, and registers their cleanup. */
export async function startBrowserSuite(serverOptions) {
  const server = await startTestServer(serverOptions);
  const browser = createAppBrowser(await acquireChromium(), server);
  afterEach(browser.closePages);
  after(async () => {
    await releaseChromium();
    await server.stop();
  });
  return { server, openPage: browser.openPage };
}
