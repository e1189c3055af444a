import { test } from "node:test";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { expectLockout } from "../../support/signInPage.js";
import { TEST_PASSWORD } from "../../support/testPassword.js";

const { server, openPage } = await startBrowserSuite();

for (const viewport of ["phone", "desktop"]) {
  test(`Lockout (${viewport})`, async () => {
    const user = await server.createUser();
    await expectLockout(await openPage({ viewport }), user.username, TEST_PASSWORD);
  });
}
