import assert from "node:assert/strict";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { createAccount } from "../server/admin/fixtures.js";
import { clickButton, expectText, signIn } from "../support/browser.js";
import { chooseFiles } from "../support/browserFiles.js";
import { openPrintedDocument } from "../support/browserPrint.js";
import { startBrowserSuite } from "../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin", displayName: "Anke Brandt" });

const openConsole = (path) => openPage({ user: admin, path: `admin/${path}`, viewport: "desktop" });
const clickRole = (page, role, name) => page.getByRole(role, { name }).click();

async function openImport(content) {
  const page = await openConsole("import");
  await chooseFiles(page.getByRole("button", { name: "Choose file" }), [
    { name: "staff.csv", content },
  ]);
  return page;
}

test("an imported person signs in with the password on their letter", async () => {
  const page = await openImport("Benutzername;Name\n00417;Jörg Maier");
  await clickButton(page, "Import 1 person");
  const letter = await openPrintedDocument(page, "Print 1 letter");
  const [username, password] = await letter.getByRole("definition").allTextContents();
  const employeePage = await openPage();
  await signIn(employeePage, username, password);
  await expectText(employeePage, "Set a new password");
});

test("reissued letters print one page for each person", async () => {
  const group = await server.createGroup();
  for (const displayName of ["Ana", "Maximiliane ".repeat(8)]) {
    await createAccount(admin, { displayName, groupIds: [group.id] });
  }
  const page = await openConsole(`letters?groupId=${group.id}`);
  await clickButton(page, "Issue new letters");
  const pdf = await (await openPrintedDocument(page, "Print 2 letters")).pdf({ format: "Letter" });
  assert.equal(pdf.toString("latin1").match(/\/Type \/Page\b/g).length, 2);
});

test("naming the encoding of a file that is not UTF-8 leads to its preview", async () => {
  const page = await openImport(Buffer.from("username,name\nz.lind,Zoë Lind", "latin1"));
  await expectText(page, /^This file is not saved as UTF-8/);
  await clickButton(page, "Encoding: Choose…");
  await clickRole(page, "radio", "Windows-1252");
  await expectText(page, "Zoë Lind");
});

test("mapping an unknown column leads to the preview", async () => {
  const page = await openImport("Badge,Name\nb-77,Ana Pop");
  await clickButton(page, "Badge: Do not import");
  await clickRole(page, "radio", "Username");
  await clickButton(page, "Show preview");
  await page.getByRole("row", { name: /Ana Pop b-77/ }).waitFor();
});

test("leaving an import with unprinted letters asks first", async () => {
  const page = await openImport("username,name\nc.demir,Cem Demir");
  await clickButton(page, "Import 1 person");
  await clickButton(page, "Show users");
  await expectText(page, "Leave without printing?");
});

test("Select all applies a bulk action beyond the loaded page", async () => {
  const group = await server.createGroup("Seasonal staff");
  await server.database.queryRows(
    `INSERT INTO users (company_id, username, display_name)
     SELECT id, 'picker' || number, 'Picker ' || number FROM companies, generate_series(1, 120) number`,
  );
  const page = await openConsole("users");
  await page.getByLabel("Search name or username").fill("picker");
  await expectText(page, "120 people");
  await clickRole(page, "checkbox", "Select all");
  await clickButton(page, "Add to group");
  await clickRole(page, "radio", group.name);
  await expectText(page, "Saved");
  assert.equal((await admin.get(`/groups/${group.id}`)).body.memberCount, 120);
});

test("saving a user keeps what someone else changed in the meantime", async () => {
  const user = await server.createUser();
  const page = await openConsole(`users/${user.id}`);
  await page.getByLabel("Display name").fill("Aaron Neu");
  await admin.patch(`/users/${user.id}`, { role: "editor" });
  await clickButton(page, "Save");
  await page.getByRole("row", { name: /Aaron Neu.*Editor/ }).waitFor();
});

test("a new channel shows in the table with its editor and audience", async () => {
  const group = await server.createGroup("Paint shop");
  await server.createUser({ groupIds: [group.id] });
  const page = await openConsole("users");
  await clickButton(page, "Channels");
  await clickButton(page, "New channel");
  await page.getByLabel("Name", { exact: true }).fill("Safety");
  await clickButton(page, "Add groups");
  await clickRole(page, "checkbox", group.name);
  await clickButton(page, "Done");
  await clickButton(page, "Add editors");
  await clickRole(page, "checkbox", "Anke Brandt");
  await clickButton(page, "Done");
  await clickButton(page, "Save");
  await page.getByRole("row", { name: "Safety Anke Brandt 1 person" }).waitFor();
});

test("the export downloads the filtered users", async () => {
  const page = await openConsole("users?role=admin");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, "Export CSV"),
  ]);
  const [, ...rows] = (await text(await download.createReadStream())).trim().split("\r\n");
  assert.deepEqual(
    rows.map((row) => row.split(",")[1]),
    ['"Anke Brandt"'],
  );
});
