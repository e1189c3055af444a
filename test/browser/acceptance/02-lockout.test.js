import { test } from "node:test";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { expectLockout } from "../../support/signInPage.js";
import { TEST_PASSWORD } from "../../support/testPassword.js";

const { server, openPage } = await startBrowserSuite();

// newCompany.test.js repeats this check at both widths.
test("Lockout", async () => {
  const user = await server.createUser();
  await expectLockout(await openPage(), user.username, TEST_PASSWORD);
});
