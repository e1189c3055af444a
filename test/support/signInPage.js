import { expectText, signIn } from "./browser.js";

/** Enters five wrong passwords, and fails unless the correct `password` then shows the lock message. */
export async function expectLockout(page, username, password) {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await Promise.all([page.waitForResponse("**/auth/login"), signIn(page, username, "wrong")]);
    await expectText(page, "Username or password incorrect");
  }
  await signIn(page, username, password);
  await expectText(page, /^Account locked after too many attempts\. Try again after \d\d:\d\d/);
}
