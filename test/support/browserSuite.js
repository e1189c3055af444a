import { after, afterEach } from "node:test";
import { launchBrowser } from "./browser.js";
import { startTestServer } from "./testServer.js";

/** Starts a server and Chromium for one test file, and registers their cleanup. */
export async function startBrowserSuite(serverOptions) {
  const server = await startTestServer(serverOptions);
  const browser = await launchBrowser(server);
  afterEach(browser.closePages);
  after(async () => {
    await browser.close();
    await server.stop();
  });
  return { server, openPage: browser.openPage };
}
