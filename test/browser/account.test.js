import assert from "node:assert/strict";
import { test } from "node:test";
import { createEmail, createUserWithEmail, NEW_PASSWORD } from "../server/auth/fixtures.js";
import { clickButton, expectNoText, expectText, signIn } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { TEST_PASSWORD } from "../support/testPassword.js";

const IDLE_WARNING = "You will be signed out in a minute. Tap or press a key to stay signed in.";

const { server, openPage } = await startBrowserSuite();

/** Opens More in a session without "Keep me signed in", on a clock that the test can advance. */
async function openSharedTerminal(user) {
  await server.database.queryRows("UPDATE sessions SET keep_signed_in = false WHERE user_id = $1", [
    user.id,
  ]);
  const page = await openPage({ user, path: "more" });
  await expectText(page, "Sign out");
  await page.clock.install();
  return page;
}

test("a mailed code confirms the recovery address", async () => {
  const email = createEmail();
  const page = await openPage({ user: await server.createUser(), path: "email" });
  await page.getByLabel("E-mail address").fill(email);
  await page.getByLabel("Current password").fill(TEST_PASSWORD);
  await clickButton(page, "Send code");
  await page.getByLabel("Code", { exact: true }).fill((await server.takeMail(email)).code);
  await clickButton(page, "Confirm address");
  await expectText(page, "Address confirmed");
});

test("a forgotten password is reset with a mailed code, across a reload", async () => {
  const user = await createUserWithEmail(server);
  const page = await openPage();
  await page.getByLabel("Username").fill(user.username);
  await clickButton(page, "Forgot password?");
  await clickButton(page, "Send code");
  await page.waitForURL(/step=code/);
  await page.reload();
  await page.getByLabel("Code", { exact: true }).fill((await server.takeMail(user.email)).code);
  await page.getByLabel("New password").fill(NEW_PASSWORD);
  await clickButton(page, "Save password");
  await page.waitForURL(/sign-in/);
  await signIn(page, user.username, NEW_PASSWORD);
  await expectText(page, "No news yet");
});

test("a device that is signed out leaves the list", async () => {
  const user = await server.createUser();
  const input = { username: user.username, password: TEST_PASSWORD, deviceName: "Pixel 8" };
  await server.signedOut.post("/auth/login", input);
  const page = await openPage({ user, path: "devices", viewport: "desktop" });
  await clickButton(page, "Sign out Pixel 8");
  await clickButton(page, "Sign out");
  await expectNoText(page, "Pixel 8");
});

test("a shared terminal signs out after 15 minutes without input", async () => {
  const user = await server.createUser();
  const page = await openSharedTerminal(user);
  await page.clock.fastForward("15:00");
  await expectText(page, "You were signed out because the app was not in use");
  assert.equal((await user.get("/me")).status, 401);
});

test("input during the idle warning starts the 15 minutes again", async () => {
  const page = await openSharedTerminal(await server.createUser());
  await page.clock.fastForward("14:00");
  await expectText(page, IDLE_WARNING);
  await page.keyboard.press("Shift");
  await expectNoText(page, IDLE_WARNING);
  await page.clock.fastForward("14:00");
  await expectText(page, IDLE_WARNING);
});
