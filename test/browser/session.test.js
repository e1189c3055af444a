import assert from "node:assert/strict";
import { test } from "node:test";
import { clickButton, expectText, signIn } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

const openTab = (page, name) => page.getByRole("tab", { name }).click();
const isWriteStored = async (user) => (await user.get("/me")).body.alwaysTranslate;

async function listStorageKeys(page, user) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.includes(user.id));
}

/** Opens a page that is offline and has one write in its outbox. */
async function openPageWithQueuedWrite(user) {
  const page = await openPage({ user, path: "profile" });
  await expectText(page, "Always translate");
  await page.context().setOffline(true);
  await page.getByRole("switch", { name: "Always translate" }).click();
  await expectText(page, "pending");
  await clickButton(page, "Back");
  return page;
}

test("a deep link opens after signing in", async () => {
  const user = await server.createUser();
  const page = await openPage({ path: "outbox" });
  await signIn(page, user.username);
  await expectText(page, "Everything is sent");
});

test("a screen's address survives a reload", async () => {
  const page = await openPage({ user: await server.createUser(), path: "more" });
  await clickButton(page, /^Outbox/);
  await page.waitForURL("**/app/outbox");
  await page.reload();
  await expectText(page, "Everything is sent");
});

test("the browser's Back button returns to the previous screen", async () => {
  const page = await openPage({ user: await server.createUser(), path: "more" });
  await clickButton(page, /^Outbox/);
  await page.waitForURL("**/app/outbox");
  await page.goBack();
  await expectText(page, "Sign out");
});

test("a revoked session returns to sign-in and says so", async () => {
  const user = await server.createUser();
  const page = await openPage({ user, path: "more" });
  await expectText(page, "Sign out");
  await user.post("/auth/logout");
  await expectText(page, "Keep me signed in");
  await expectText(page, "You were signed out. If you cannot sign in again, ask your admin.");
});

test("signing out wipes the offline copy", async () => {
  const user = await server.createUser();
  const page = await openPage({ user, path: "more" });
  await waitUntil(async () => (await listStorageKeys(page, user)).length > 0);
  await clickButton(page, "Sign out");
  await expectText(page, "Keep me signed in");
  assert.deepEqual(await listStorageKeys(page, user), []);
});

test("a sign-out without a connection holds after the next page load", async () => {
  const user = await server.createUser();
  const page = await openPage({ user, path: "more" });
  await expectText(page, "Sign out");
  await page.context().setOffline(true);
  await clickButton(page, "Sign out");
  await expectText(page, "Keep me signed in");
  await page.context().setOffline(false);
  await page.reload();
  await expectText(page, "Keep me signed in");
  await waitUntil(async () => (await user.get("/me")).status === 401);
});

test('without "Keep me signed in" nothing is written to storage', async () => {
  const user = await server.createUser();
  const page = await openPage();
  await page.getByRole("checkbox", { name: "Keep me signed in" }).click();
  await signIn(page, user.username);
  await openTab(page, "More");
  await clickButton(page, /^Outbox/);
  await expectText(page, "Everything is sent");
  assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), []);
});

test("signing out warns of unsent writes", async () => {
  const page = await openPageWithQueuedWrite(await server.createUser());
  await clickButton(page, "Sign out");
  await expectText(page, "1 item has not been sent. Signing out deletes it.");
});

test("after a 401, unsent writes wait until the same user signs in", async () => {
  const user = await server.createUser();
  const otherSession = await server.createUserSession(user);
  const page = await openPageWithQueuedWrite(user);
  await user.post("/auth/logout");
  await page.context().setOffline(false);
  await expectText(page, "Keep me signed in");
  assert.equal(await isWriteStored(otherSession), false);
  await signIn(page, user.username);
  await waitUntil(() => isWriteStored(otherSession));
});
