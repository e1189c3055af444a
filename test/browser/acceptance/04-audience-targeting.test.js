import { test } from "node:test";
import { createNewsFixture } from "../../server/news/fixtures.js";
import { expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { publishPost, startPost } from "../../support/newsEditorPage.js";

const { server, openPage } = await startBrowserSuite();

for (const viewport of ["phone", "desktop"]) {
  test(`Audience targeting (${viewport})`, async () => {
    const { editor, reader: memberOfA } = await createNewsFixture(server);
    const memberOfB = await server.createUser({ groupIds: [(await server.createGroup()).id] });
    const editorPage = await openPage({ user: editor, viewport });
    await startPost(editorPage, "For group A");
    await publishPost(editorPage, "For group A");

    await expectText(await openPage({ user: memberOfA, viewport }), "For group A");
    await expectText(await openPage({ user: memberOfB, viewport }), "No news yet");
  });
}
