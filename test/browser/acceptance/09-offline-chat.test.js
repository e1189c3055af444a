import assert from "node:assert/strict";
import { test } from "node:test";
import { createConversation, listMessageTexts, sendMessage } from "../../server/chats/fixtures.js";
import { waitForServiceWorker } from "../../support/browser.js";
import { waitForStoredKey } from "../../support/browserStorage.js";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { findMessageText, goOffline, sendText } from "../../support/chatPage.js";

const { server, openPage } = await startBrowserSuite();

async function sendWhileOffline(pageOptions) {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(recipient, chat, "Where are you?");
  const page = await openPage({ user: sender, path: `chats/${chat.id}`, ...pageOptions });
  await findMessageText(page, "Where are you?").waitFor();
  if (pageOptions.serviceWorkers) await waitForServiceWorker(page);
  await goOffline(page);
  await sendText(page, "In hall 3");
  await findMessageText(page, "pending").waitFor();
  return { page, recipient, chat };
}

async function expectSentAfterReconnect({ page, recipient, chat }) {
  await page.context().setOffline(false);
  await findMessageText(page, "sent").waitFor();
  assert.deepEqual(await listMessageTexts(recipient, chat), ["Where are you?", "In hall 3"]);
}

for (const viewport of ["phone", "desktop"]) {
  test(`Offline chat (${viewport})`, async () => {
    await expectSentAfterReconnect(await sendWhileOffline({ viewport }));
  });
}

test("Offline chat with a reload while offline", async () => {
  const scenario = await sendWhileOffline({ serviceWorkers: "allow" });
  const { page } = scenario;
  await waitForStoredKey(page, "timeline");
  await page.reload();
  await findMessageText(page, "Where are you?").waitFor();
  await findMessageText(page, "pending").waitFor();
  await expectSentAfterReconnect(scenario);
});
