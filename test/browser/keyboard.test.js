import assert from "node:assert/strict";
import { test } from "node:test";
import { createConversation, listMessageTexts, sendMessage } from "../server/chats/fixtures.js";
import { createNewsFixture } from "../server/news/fixtures.js";
import { createResource } from "../server/planner/fixtures.js";
import { createSurvey } from "../server/surveys/fixtures.js";
import { expectText } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { TEST_PASSWORD } from "../support/testPassword.js";
import { waitUntil } from "../support/waitUntil.js";

const MAX_TAB_PRESSES = 100;

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin" });

const openDesktop = (user, path) => openPage({ user, path, viewport: "desktop" });
const hasFocus = (locator) => locator.evaluate((element) => element === document.activeElement);

/** Runs in the page. Returns the focused control's HTML if it is hidden or has no outline. */
function findInvisibleFocus() {
  const element = document.activeElement;
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  const isVisible =
    outlineStyle !== "none" && outlineWidth !== "0px" && !element.closest("[aria-hidden=true]");
  return isVisible || element === document.body ? null : element.cloneNode().outerHTML;
}

/** Presses Tab until the control has the focus, which must be visible at every stop. */
async function tabToControl(page, role, name) {
  const control = page.getByRole(role, { name, exact: true }).first();
  for (let pressCount = 0; !(await hasFocus(control)); pressCount += 1) {
    assert.ok(pressCount < MAX_TAB_PRESSES, `Tab does not reach the ${role} "${name}"`);
    await page.keyboard.press("Tab");
    assert.equal(await page.evaluate(findInvisibleFocus), null);
  }
}

async function activateControl(page, role, name, key = "Enter") {
  await tabToControl(page, role, name);
  await page.keyboard.press(key);
}

async function typeText(page, name, text) {
  await tabToControl(page, "textbox", name);
  await page.keyboard.type(text);
}

test("signing in works by keyboard", async () => {
  const page = await openDesktop();
  await typeText(page, "Username", admin.username);
  await typeText(page, "Password", `${TEST_PASSWORD}\n`);
  await page.getByRole("heading", { name: "News" }).waitFor();
});

test("reading and commenting on a post work by keyboard", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const post = await createPost();
  const page = await openDesktop(reader);
  await activateControl(page, "link", /New canteen hours/);
  await typeText(page, "Write a comment", "Good news\n");
  const comment = await waitUntil(
    async () => (await reader.get(`/news/${post.id}/comments`)).body.items[0],
  );
  assert.equal(comment.text, "Good news");
});

test("chatting works by keyboard", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(sender, chat, "Hello");
  const page = await openDesktop(recipient);
  await activateControl(page, "tab", /^Chats/);
  await activateControl(page, "button", /Ana Pop/);
  await typeText(page, "Message", "On my way\n");
  await waitUntil(async () => (await listMessageTexts(sender, chat)).includes("On my way"));
});

test("booking works by keyboard", async () => {
  await createResource(admin);
  const page = await openDesktop(await server.createUser());
  await activateControl(page, "tab", "Planner");
  await activateControl(page, "button", "New booking");
  await typeText(page, "Title", "Handover");
  await activateControl(page, "button", "Resource: Choose…");
  await activateControl(page, "radio", "Room 1", "Space");
  await activateControl(page, "button", "Book");
  await expectText(page, "Saved");
});

test("answering a survey works by keyboard", async () => {
  const group = await server.createGroup();
  await createSurvey(admin, group.id);
  const page = await openDesktop(await server.createUser({ groupIds: [group.id] }), "more");
  await activateControl(page, "button", /^Surveys/);
  await activateControl(page, "button", "Answer");
  await activateControl(page, "radio", "Late", "Space");
  await activateControl(page, "button", "Send answers");
  await expectText(page, "You have answered this survey. Thank you!");
});

test("creating a user works by keyboard", async () => {
  const page = await openDesktop(admin, "admin");
  await activateControl(page, "button", "New user");
  await typeText(page, "Display name", "Nora Berg");
  await typeText(page, "Username", "nora.berg");
  await activateControl(page, "button", "Create user");
  await expectText(page, "Nora Berg can now sign in.");
});

test("going back returns the focus to the control that opened the screen", async () => {
  const page = await openDesktop(admin, "more");
  await activateControl(page, "button", /^Outbox/);
  await activateControl(page, "button", "Back");
  await waitUntil(() => hasFocus(page.getByRole("button", { name: /^Outbox/ })));
});

test("Tab follows the order of a list that recycles its rows", async () => {
  const expectedNames = Array.from({ length: 45 }, (_, index) => `Worker ${index + 10}`);
  await Promise.all(expectedNames.map((displayName) => server.createUser({ displayName })));
  const page = await openPage({ user: admin, path: "people" });
  await tabToControl(page, "button", /Worker 10/);
  for (const name of expectedNames.slice(1)) {
    const row = page.getByRole("button", { name });
    await row.waitFor();
    await page.keyboard.press("Tab");
    assert.ok(await hasFocus(row), `"${name}" does not have the focus`);
  }
});
