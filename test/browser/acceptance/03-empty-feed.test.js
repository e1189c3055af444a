import { test } from "node:test";
import { expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();

for (const viewport of ["phone", "desktop"]) {
  test(`Empty feed (${viewport})`, async () => {
    const page = await openPage({ user: await server.createUser(), viewport });
    await expectText(page, "No news yet");
  });
}
