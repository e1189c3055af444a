import { test } from "node:test";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { TEST_PASSWORD } from "../../support/testPassword.js";
import { expectLockout } from "../lockout.js";

const { server, openPage } = await startBrowserSuite();

for (const viewport of ["phone", "desktop"]) {
  test(`Lockout (${viewport})`, async () => {
    const user = await server.createUser();
    await expectLockout(await openPage({ viewport }), user.username, TEST_PASSWORD);
  });
}
