import { after, afterEach } from "node:test";
import { launchBrowser } from "./browser.js";
import { registerProcessCleanup } from "./processCleanup.js";
import { startTestServer } from "./testServer.js";

// The files of one process share Chromium. They also share a port, because V8 caches a script's
// bytecode under its URL.
let browser;
let port = 0;

/** Starts a server for one test file, and Chromium unless it is running. Registers their cleanup. */
export async function startBrowserSuite({ settings, ...serverOptions } = {}) {
  const server = await startTestServer({ ...serverOptions, settings: { ...settings, port } });
  if (!browser) {
    port = server.settings.port;
    browser = await launchBrowser(server, { reusesContexts: true });
    registerProcessCleanup(browser.close);
  }
  afterEach(browser.closePages);
  after(() => server.stop());
  return { server, openPage: browser.openPage };
}
