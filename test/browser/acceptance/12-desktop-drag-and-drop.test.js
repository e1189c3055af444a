import { test } from "node:test";
import { createPdf } from "../../server/media/fixtures.js";
import { createNewsFixture } from "../../server/news/fixtures.js";
import { expectText } from "../../support/browser.js";
import { dropFiles } from "../../support/browserFiles.js";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { findBodyInput, publishPost, startPost } from "../../support/newsEditorPage.js";

const { server, openPage } = await startBrowserSuite();
const FILE_NAME = "Prüfplan Łódź.pdf";

// newCompany.test.js repeats this check at both widths.
test("Desktop drag and drop", async () => {
  const { editor } = await createNewsFixture(server);
  const page = await openPage({ user: editor, viewport: "desktop" });
  await startPost(page, "New inspection plan");
  await dropFiles(findBodyInput(page), [{ name: FILE_NAME, content: createPdf() }]);
  await expectText(page, FILE_NAME);

  await publishPost(page, "New inspection plan");
  await page.getByRole("link", { name: "New inspection plan" }).click();
  await page.getByRole("button", { name: `Open ${FILE_NAME}` }).waitFor();
});
