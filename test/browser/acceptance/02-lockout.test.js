import { test } from "node:test";
import { expectText, signIn } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();

for (const viewport of ["phone", "desktop"]) {
  test(`Lockout (${viewport})`, async () => {
    const user = await server.createUser();
    const page = await openPage({ viewport });
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await Promise.all([
        page.waitForResponse("**/auth/login"),
        signIn(page, user.username, "wrong"),
      ]);
      await expectText(page, "Username or password incorrect");
    }
    await signIn(page, user.username);
    await expectText(page, /^Account locked after too many attempts\. Try again after \d\d:\d\d/);
  });
}
