import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { createCard } from "../server/cards/fixtures.js";
import { createConversation, sendMessage } from "../server/chats/fixtures.js";
import { createNewsFixture } from "../server/news/fixtures.js";
import { deactivateUser, readArchive } from "../server/trust/fixtures.js";
import { clickButton, expectNoText, expectText } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { goOffline, openMessageActions } from "../support/chatPage.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin" });

const confirmDialog = (page, label) => clickButton(page.getByRole("dialog"), label);

test("an admin opens a reported message from its notification and removes it", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(sender, chat, "An insult");
  const page = await openPage({ user: recipient, path: `chats/${chat.id}`, viewport: "desktop" });
  await openMessageActions(page, "An insult");
  await clickButton(page, "Report");
  await page.getByLabel("Reason").fill("Not the first time");
  await clickButton(page, "Send report");
  await expectText(page, "Report sent");
  await expectText(page, "An insult");

  const adminPage = await openPage({ user: admin, path: "notifications", viewport: "desktop" });
  await adminPage.getByRole("button", { name: "Someone reported" }).click();
  await expectText(adminPage, "Not the first time");
  await clickButton(adminPage, "Remove");
  await confirmDialog(adminPage, "Remove");
  await expectText(adminPage, "No open reports");
  await expectNoText(page, "An insult");
});

test("a report of a comment that is submitted offline arrives after reconnecting", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const post = await createPost();
  const comment = await editor.create(`/news/${post.id}/comments`, { text: "An insult" });
  const page = await openPage({ user: reader, path: `news/${post.id}` });
  await clickButton(page, "Comment options");
  await clickButton(page, "Report");
  await page.getByLabel("Reason").waitFor();
  await goOffline(page);
  await clickButton(page, "Send report");
  await expectText(page, "An insult");
  await page.context().setOffline(false);
  await waitUntil(async () =>
    (await admin.get("/reports")).body.items.some(({ target }) => target.id === comment.id),
  );
});

test("erasing a person changes an open card's sender to Former colleague", async () => {
  const sender = await server.createUser({ displayName: "Dieter Schulz" });
  const recipient = await server.createUser();
  const card = await createCard(sender, recipient);
  await deactivateUser(admin, sender);
  const page = await openPage({ user: recipient, path: `cards/${card.id}` });
  await expectText(page, "Dieter Schulz");

  const adminPage = await openPage({
    user: admin,
    path: `admin/users/${sender.id}`,
    viewport: "desktop",
  });
  await clickButton(adminPage, "Erase");
  await confirmDialog(adminPage, "Erase");
  await adminPage.waitForURL("**/admin/users");
  await expectText(page, "Former colleague");
});

test("the privacy screen downloads the user's data", async () => {
  const user = await server.createUser();
  const page = await openPage({ user, path: "more" });
  await page.getByRole("button", { name: "Who can see what" }).click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, "Download my data"),
  ]);
  const entries = readArchive(await readFile(await download.path()));
  assert.equal(JSON.parse(entries["account/profile.json"])[0].username, user.username);
});
