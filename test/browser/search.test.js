import { test } from "node:test";
import { createConversation, insertHistory, sendMessage } from "../server/chats/fixtures.js";
import { clickButton, expectText } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();

test("Ctrl+K opens search, and the typed text becomes part of the address", async () => {
  const page = await openPage({
    user: await server.createUser(),
    path: "documents",
    viewport: "desktop",
  });
  await expectText(page, "No documents yet");
  await page.keyboard.press("Control+k");
  await expectText(page, "What are you looking for?");
  await page.keyboard.type("gate");
  await page.waitForURL("**/app/search?q=gate");
});

test("a message result opens its chat at that message", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat, "Der Prüfplan hängt aus");
  const page = await openPage({ user: recipient, path: "search?q=pruf" });
  await page.getByRole("button", { name: /Prüfplan/ }).click();
  await page.waitForURL(`**/chats/${chat.id}?sourceId=${message.id}`);
});

test("Show all lists every result of a type", async () => {
  const { sender, chat } = await createConversation(server);
  await insertHistory(server, { chat, sender, count: 5 });
  const page = await openPage({ user: sender, path: "search?q=message" });
  await clickButton(page, "Show all");
  await page
    .getByRole("button", { name: /Message \d/ })
    .nth(4)
    .waitFor();
});
