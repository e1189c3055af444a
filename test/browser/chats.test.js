import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createConversation,
  createGroupChat,
  insertHistory,
  listMessageTexts,
} from "../server/chats/fixtures.js";
import { createPdf } from "../server/media/fixtures.js";
import { listNotifications } from "../server/notifications/fixtures.js";
import { clickButton, expectText, findText } from "../support/browser.js";
import { dropFiles } from "../support/browserFiles.js";
import { waitForStoredKey } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import {
  expectInViewport,
  findComposer,
  findMessageText,
  openMessageActions,
  sendText,
} from "../support/chatPage.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

const openChat = (user, chat, viewport) => openPage({ user, path: `chats/${chat.id}`, viewport });
const countNotifications = async (user) => (await listNotifications(user)).length;

async function createLongConversation() {
  const conversation = await createConversation(server);
  await insertHistory(server, { ...conversation, count: 300 });
  return conversation;
}

test("two browsers hold a conversation with a tag, a file and a reply", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const senderPage = await openChat(sender, chat, "desktop");
  const recipientPage = await openChat(recipient, chat, "phone");
  await findComposer(senderPage).fill("Please check @Be");
  await senderPage.getByRole("option", { name: "Ben Roth" }).click();
  await dropFiles(findComposer(senderPage), [{ name: "plan.pdf", content: createPdf() }]);
  await expectText(senderPage, "plan.pdf");
  await findComposer(senderPage).press("Enter");

  await findMessageText(recipientPage, "plan.pdf").waitFor();
  await openMessageActions(recipientPage, "Please check @Ben Roth");
  await clickButton(recipientPage, "Reply");
  await sendText(recipientPage, "Looks good");

  const reply = senderPage.getByTestId("message").filter({ hasText: "Looks good" });
  await reply.getByText("Please check @Ben Roth").waitFor();
  await findMessageText(senderPage, "seen").waitFor();
  assert.equal(await countNotifications(recipient), 1);
});

test("the picker stays open across a space, and only the chosen person is notified", async () => {
  const user = await server.createUser();
  const members = [
    await server.createUser({ displayName: "Renée Alt" }),
    await server.createUser({ displayName: "Renée Neu" }),
  ];
  const page = await openChat(user, await createGroupChat(user, members));
  await findComposer(page).pressSequentially("@Renée N");
  await page.getByRole("option", { name: "Renée Neu", selected: true }).waitFor();
  await page.keyboard.press("Enter");
  await page.keyboard.press("Enter");
  await findMessageText(page, "sent").waitFor();
  assert.deepEqual(await Promise.all(members.map(countNotifications)), [0, 1]);
});

test("Enter during an input method's composition sends nothing", async () => {
  const { sender, chat } = await createConversation(server);
  const page = await openChat(sender, chat);
  await findComposer(page).fill("にほん");
  await findComposer(page).dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await sendText(page, "日本");
  await findMessageText(page, "sent").first().waitFor();
  assert.deepEqual(await listMessageTexts(sender, chat), ["日本"]);
});

test("Arabic text runs right to left in the composer, the bubble and the list", async () => {
  const text = "افتح Tor 3 الآن!";
  const getDirections = (locator) =>
    locator.evaluateAll((elements) =>
      elements.map((element) => getComputedStyle(element).direction),
    );
  const { sender, chat } = await createConversation(server);
  const page = await openChat(sender, chat, "desktop");
  await findComposer(page).fill(text);
  assert.deepEqual(await getDirections(findComposer(page)), ["rtl"]);
  await clickButton(page, "Send");
  await findMessageText(page, "sent").waitFor();
  await findText(page, text).nth(1).waitFor();
  assert.deepEqual(await getDirections(findText(page, text)), ["rtl", "rtl"]);
});

test("a draft and its file survive a reload", async () => {
  const { sender, chat } = await createConversation(server);
  const page = await openChat(sender, chat);
  await findComposer(page).fill("Half a sentence");
  await dropFiles(findComposer(page), [{ name: "plan.pdf", content: createPdf() }]);
  await waitForStoredKey(page, "chatFiles");
  await page.reload();
  await expectText(page, "plan.pdf");
  assert.equal(await findComposer(page).inputValue(), "Half a sentence");
});

test("a link opens an old message, and a button returns to the newest", async () => {
  const { recipient, chat } = await createLongConversation();
  const [source] = (await recipient.get(`/chats/${chat.id}/messages?sinceSeq=99`)).body.items;
  const page = await openPage({ user: recipient, path: `chats/${chat.id}?sourceId=${source.id}` });
  await expectInViewport(page, "Message 100");
  await clickButton(page, "Go to the newest messages");
  await expectInViewport(page, "Message 300");
});

test("scrolling up loads earlier messages", async () => {
  const { recipient, chat } = await createLongConversation();
  const page = await openChat(recipient, chat);
  await expectInViewport(page, "Message 300");
  await page.getByTestId("messages").hover();
  await waitUntil(async () => {
    await page.mouse.wheel(0, -300);
    return findMessageText(page, /^Message (20\d|1\d\d)$/).count();
  });
});

test("the heading shows who is typing", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const page = await openChat(recipient, chat);
  const { socket } = await sender.connectSocket();
  await waitUntil(() => {
    socket.emit("typing", { chatId: chat.id });
    return findText(page, "Ana Pop is typing…").count();
  });
});

test("ending a long touch does not press the action under the finger", async () => {
  const { recipient, chat } = await createLongConversation();
  const path = `chats/${chat.id}`;
  const page = await openPage({ user: recipient, path, hasTouch: true, isMobile: true });
  await expectInViewport(page, "Message 300");
  const { x, y } = await findMessageText(page, "Message 300").boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  await page.getByRole("dialog").waitFor();
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await page.getByRole("checkbox", { name: "👍" }).tap();
  await page.getByRole("checkbox", { name: "👍 1" }).waitFor();
  assert.equal(await page.getByRole("button", { name: "Cancel" }).count(), 0);
});

test("an open chat's date changes from Today to Yesterday overnight", async () => {
  const { sender, chat } = await createConversation(server);
  await insertHistory(server, { chat, sender, count: 1 });
  const page = await openPage({ user: sender, path: "../health" });
  await page.clock.install();
  await page.goto(`${server.url}/app/chats/${chat.id}`);
  await expectText(page, "Today");
  await page.clock.fastForward("24:00:00");
  await expectText(page, "Yesterday");
});

test("going back shows the chat list with the message that was sent meanwhile", async () => {
  const { sender, chat } = await createConversation(server);
  await insertHistory(server, { chat, sender, count: 1 });
  const page = await openPage({ user: sender, path: "chats" });
  await clickButton(page, /^Ben Roth/);
  await sendText(page, "Gate 3 is open");
  await clickButton(page, "Back");
  await page.getByRole("button", { name: /^Ben Roth.*Gate 3 is open/ }).waitFor();
});
