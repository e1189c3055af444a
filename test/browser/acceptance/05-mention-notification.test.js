import { test } from "node:test";
import { createNewsFixture } from "../../server/news/fixtures.js";
import { clickButton, findText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { publishPost, startPost, tagPerson } from "../../support/newsEditorPage.js";

const { server, openPage } = await startBrowserSuite();

// newCompany.test.js repeats this check at both widths.
test("Mention notification", async () => {
  const { editor, reader } = await createNewsFixture(server);
  const readerPage = await openPage({ user: reader });
  const editorPage = await openPage({ user: editor });
  await startPost(editorPage, "Well done");
  await tagPerson(editorPage, "Rita R", "Rita Reader");
  await publishPost(editorPage, "Well done");

  await clickButton(readerPage, "Notifications, 1 new");
  await findText(readerPage, "Eva Editor tagged you").click();
  await readerPage.getByRole("heading", { name: "Well done" }).waitFor();
});
