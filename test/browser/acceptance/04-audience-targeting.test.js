import { test } from "node:test";
import { createNewsFixture } from "../../server/news/fixtures.js";
import { expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { publishPost, startPost } from "../../support/newsEditorPage.js";

const { server, openPage } = await startBrowserSuite();

// newCompany.test.js repeats this check at both widths.
test("Audience targeting", async () => {
  const { editor, reader: memberOfA } = await createNewsFixture(server);
  const memberOfB = await server.createUser({ groupIds: [(await server.createGroup()).id] });
  const editorPage = await openPage({ user: editor });
  await startPost(editorPage, "For group A");
  await publishPost(editorPage, "For group A");

  await expectText(await openPage({ user: memberOfA }), "For group A");
  await expectText(await openPage({ user: memberOfB }), "No news yet");
});
