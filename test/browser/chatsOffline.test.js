import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createConversation,
  createGroupChat,
  getMessagePath,
  listMessageTexts,
  sendMessage,
} from "../server/chats/fixtures.js";
import { createJpeg } from "../server/media/fixtures.js";
import { clickButton, expectNoText, expectText } from "../support/browser.js";
import { dropFiles } from "../support/browserFiles.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import {
  findComposer,
  findMessageText,
  goOffline,
  listShownTexts,
  sendText,
} from "../support/chatPage.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

async function openChat(user, chat, viewport) {
  const page = await openPage({ user, path: `chats/${chat.id}`, viewport });
  await findComposer(page).waitFor();
  return page;
}

async function openSecondTab(page) {
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await findComposer(secondPage).waitFor();
  return secondPage;
}

const waitForSentCount = (page, count) =>
  findMessageText(page, "sent")
    .nth(count - 1)
    .waitFor();

test("a message whose ack never arrives shows once, as sent", async () => {
  const { sender, chat } = await createConversation(server);
  const page = await openChat(sender, chat);
  const packets = [];
  await page.routeWebSocket(/socket\.io/, (route) => {
    route.connectToServer().onMessage((packet) => {
      if (!packet.includes("message.ack")) route.send(packet);
      packets.push(packet);
    });
  });
  await page.reload();
  // "40" starts Socket.IO's CONNECT packet.
  await waitUntil(() => packets.some((packet) => packet.startsWith("40")));
  await sendText(page, "Hello");
  await waitUntil(() => packets.some((packet) => packet.includes("message.ack")));
  await waitForSentCount(page, 1);
  assert.equal(await findMessageText(page, "Hello").count(), 1);
});

test("queued messages and their photo are sent in order after the app was closed", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const page = await openChat(sender, chat);
  await dropFiles(findComposer(page), [{ name: "photo.jpg", content: await createJpeg() }]);
  await expectText(page, "photo.jpg");
  await goOffline(page);
  for (const text of ["1", "2", "3"]) await sendText(page, text);
  await findMessageText(page, "3").waitFor();
  await page.close();
  await page.context().setOffline(false);

  const reopenedPage = await openSecondTab(page);
  await waitForSentCount(reopenedPage, 3);
  assert.deepEqual(await listShownTexts(reopenedPage, /^\d$/), ["1", "2", "3"]);
  assert.deepEqual(await listMessageTexts(recipient, chat), ["1", "2", "3"]);
  assert.equal((await recipient.get(`/chats/${chat.id}/media`)).body.items[0].text, "1");
});

test("a message for a chat that one was removed from fails alone and can be discarded", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(recipient, chat, "Hello");
  const group = await createGroupChat(recipient, [sender]);
  const page = await openChat(sender, group, "desktop");
  await expectText(page, "Ben Roth");
  await goOffline(page);
  await sendText(page, "A");
  await clickButton(page, /^Ben Roth/);
  await sendText(page, "B");
  await recipient.delete(`/chats/${group.id}/members/${sender.id}`);
  await page.context().setOffline(false);

  await waitForSentCount(page, 1);
  await clickButton(page, "1 item was not sent. Review it");
  await expectText(page, "You are not a member of this chat");
  // A pending read marker can be listed below the message.
  await page.getByRole("button", { name: "Discard" }).first().click();
  await clickButton(page.getByRole("dialog"), "Discard");
  await expectText(page, "Everything is sent");
});

test("a device with a fast clock catches up 120 messages, in order and once each", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(sender, chat, "Hello");
  const page = await openChat(recipient, chat);
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  // Tall enough for the list to render every row.
  await page.setViewportSize({ width: 360, height: 6000 });
  await findMessageText(page, "Hello").waitFor();
  await goOffline(page);
  const texts = Array.from({ length: 120 }, (_, index) => `Pallet ${index + 1}`);
  for (const text of texts) await sendMessage(sender, chat, text);
  await page.context().setOffline(false);
  await findMessageText(page, "Pallet 120").waitFor();
  assert.deepEqual(await listShownTexts(page, /^Pallet \d+$/), texts);
});

test("edits and withdrawals made while offline are caught up", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const withdrawn = await sendMessage(sender, chat, "Wrong chat");
  const edited = await sendMessage(sender, chat, "Gate 2");
  const page = await openChat(recipient, chat);
  await findMessageText(page, "Gate 2").waitFor();
  await goOffline(page);
  await sender.delete(getMessagePath(withdrawn));
  await sender.patch(getMessagePath(edited), { text: "Gate 3" });
  await page.context().setOffline(false);
  await findMessageText(page, "Gate 3").waitFor();
  await expectNoText(page, "Wrong chat");
});

test("reading on one device clears the badge on both", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  for (const text of ["1", "2", "3"]) await sendMessage(sender, chat, text);
  const pages = [
    await openPage({ user: recipient, path: "chats", viewport: "desktop" }),
    await openPage({ user: await server.createUserSession(recipient), path: "more" }),
  ];
  for (const page of pages) await page.getByRole("tab", { name: "Chats, 3 new" }).waitFor();
  await clickButton(pages[0], /^Ana Pop/);
  for (const page of pages) await page.getByRole("tab", { name: "Chats", exact: true }).waitFor();
});

test("two tabs neither lose nor double a queued message", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const firstPage = await openChat(sender, chat);
  const pages = [firstPage, await openSecondTab(firstPage)];
  for (const page of pages) await goOffline(page);
  const texts = ["1", "2", "3", "4"];
  for (const [index, text] of texts.entries()) {
    await sendText(pages[index % 2], text);
    for (const page of pages) await findMessageText(page, text).waitFor();
  }
  await firstPage.context().setOffline(false);
  for (const page of pages) await waitForSentCount(page, texts.length);
  assert.deepEqual(await listMessageTexts(recipient, chat), texts);
});

test("a new direct chat can be started offline", async () => {
  const partner = await server.createUser({ displayName: "Cem Kaya" });
  const page = await openPage({ user: await server.createUser(), path: "chats/new" });
  await expectText(page, "Cem Kaya");
  await goOffline(page);
  await clickButton(page, "Cem Kaya");
  await sendText(page, "Hello");
  await findMessageText(page, "pending").waitFor();
  await page.context().setOffline(false);
  await waitForSentCount(page, 1);
  assert.equal((await partner.get("/chats")).body.items[0].lastMessage.text, "Hello");
});
