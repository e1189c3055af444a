import { test } from "node:test";
import { clickButton, findText, signIn } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin" });

// newCompany.test.js repeats this check at both widths.
test("Sign-in success", async () => {
  const username = "maria.santos";
  const adminPage = await openPage({ user: admin, path: "more" });
  await clickButton(adminPage, /^Admin console/);
  await clickButton(adminPage, "New user");
  await adminPage.getByLabel("Display name").fill("Maria Santos");
  await adminPage.getByLabel("Username").fill(username);
  await clickButton(adminPage, "Create user");
  const temporaryPassword = await findText(adminPage, /^\w{4}-\w{4}-\w{4}$/).textContent();

  const page = await openPage();
  await signIn(page, username, temporaryPassword);
  await page.getByLabel("New password").fill("pallet-in-aisle-12");
  await clickButton(page, "Save password");
  await page.getByRole("heading", { name: "News", exact: true }).waitFor();
});
