import { test } from "node:test";
import { expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();

// newCompany.test.js repeats this check at both widths.
test("Empty feed", async () => {
  const page = await openPage({ user: await server.createUser() });
  await expectText(page, "No news yet");
});
