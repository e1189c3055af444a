import { execFile } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { createPdf } from "../server/media/fixtures.js";
import { clickButton, createAppBrowser, expectText, findText, signIn } from "../support/browser.js";
import { dropFiles } from "../support/browserFiles.js";
import { acquireChromium, releaseChromium } from "../support/chromium.js";
import { findTitleInput, publishPost, startPost, tagPerson } from "../support/newsEditorPage.js";
import { expectLockout } from "../support/signInPage.js";
import { startTestServer } from "../support/testServer.js";

const NEW_PASSWORD = "pallet-in-aisle-12";
const CREATE_COMPANY_SCRIPT = fileURLToPath(
  new URL("../../server/cli/createCompany.js", import.meta.url),
);

/** Runs the operator's command, and returns the admin's credentials. */
async function createCompany(server) {
  const username = "a.admin";
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [CREATE_COMPANY_SCRIPT, "--name", "Acme", "--admin", username],
    { env: { ...process.env, DATABASE_URL: server.settings.databaseUrl } },
  );
  return { username, password: stdout.trim().split("\n").at(-1) };
}

const openPath = (page, path) => page.goto(new URL(`/app/${path}`, page.url()).href);

async function selectInSheet(page, buttonName, optionName) {
  await clickButton(page, buttonName);
  await page.getByRole("checkbox", { name: optionName }).click();
  await clickButton(page, "Done");
}

async function createGroup(page, name) {
  await openPath(page, "admin/groups");
  await clickButton(page, "New group");
  await page.getByLabel("Name", { exact: true }).fill(name);
  await clickButton(page, "Save");
  await page.getByRole("heading", { name }).waitFor();
}

async function createUser(page, { displayName, username, groupName }) {
  await openPath(page, "admin/users/new");
  await page.getByLabel("Display name").fill(displayName);
  await page.getByLabel("Username", { exact: true }).fill(username);
  await selectInSheet(page, "Add groups", groupName);
  await clickButton(page, "Create user");
  return { username, password: await findText(page, /^\w{4}-\w{4}-\w{4}$/).textContent() };
}

async function createChannel(page, { groupName, editorName }) {
  await openPath(page, "admin/channels");
  await clickButton(page, "New channel");
  await page.getByLabel("Name", { exact: true }).fill("Plant news");
  await selectInSheet(page, "Add groups", groupName);
  await selectInSheet(page, "Add editors", editorName);
  await clickButton(page, "Save");
  await expectText(page, "Plant news");
}

for (const viewport of ["phone", "desktop"]) {
  test(`a new company reaches one group with its first post, using only the screens (${viewport})`, async (context) => {
    const server = await startTestServer({ hasCompany: false });
    const browser = createAppBrowser(await acquireChromium(), server);
    context.after(async () => {
      await releaseChromium();
      await server.stop();
    });

    async function completeFirstSignIn({ username, password }) {
      const page = await browser.openPage({ viewport });
      await signIn(page, username, password);
      await page.getByLabel("New password").fill(NEW_PASSWORD);
      await clickButton(page, "Save password");
      await page.getByRole("heading", { name: "News", exact: true }).waitFor();
      return page;
    }

    const admin = await createCompany(server);
    const adminPage = await completeFirstSignIn(admin);
    await expectText(adminPage, "No news yet");

    await createGroup(adminPage, "Group A");
    await createGroup(adminPage, "Group B");
    const memberOfA = await createUser(adminPage, {
      displayName: "Zoë Martin",
      username: "zoe",
      groupName: "Group A",
    });
    const memberOfB = await createUser(adminPage, {
      displayName: "Jörg Maier",
      username: "joerg",
      groupName: "Group B",
    });
    await createChannel(adminPage, { groupName: "Group A", editorName: admin.username });

    await openPath(adminPage, "news");
    await startPost(adminPage, "Welcome");
    await tagPerson(adminPage, "zoe", "Zoë Martin");
    await dropFiles(findTitleInput(adminPage), [{ name: "plan.pdf", content: createPdf() }]);
    await expectText(adminPage, "plan.pdf");
    await publishPost(adminPage, "Welcome");

    await expectText(await completeFirstSignIn(memberOfB), "No news yet");
    const memberPage = await completeFirstSignIn(memberOfA);
    await expectText(memberPage, "Welcome");
    await clickButton(memberPage, "Notifications, 1 new");
    await findText(memberPage, "a.admin tagged you").click();
    await memberPage.getByRole("button", { name: "Open plan.pdf" }).waitFor();

    await expectLockout(await browser.openPage({ viewport }), memberOfB.username, NEW_PASSWORD);
    await browser.closePages();
  });
}
