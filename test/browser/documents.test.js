import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createDocument,
  createFolder,
  createLibrary,
  createSubfolder,
  insertDocumentCopies,
} from "../server/documents/fixtures.js";
import { createJpeg, createPdf, createExecutable } from "../server/media/fixtures.js";
import { listIds } from "../support/apiReads.js";
import {
  clickButton,
  expectNoText,
  expectText,
  findText,
  waitForServiceWorker,
} from "../support/browser.js";
import { chooseFiles, dropFiles } from "../support/browserFiles.js";
import { waitForStoredKey } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

async function chooseAction(page, itemName, actionName) {
  await clickButton(page, `Actions for ${itemName}`);
  await clickButton(page, actionName);
}

/** Runs in the page. */
function findScrollParent(element) {
  let parent = element;
  while (getComputedStyle(parent).overflowY !== "auto") parent = parent.parentElement;
  return parent;
}

/** Waits until the offline copy holds the list of `folder`, then disconnects. */
async function goOfflineAfterSync(page, folder) {
  await waitForStoredKey(page, folder.id);
  await page.context().setOffline(true);
}

test("of three dropped files, the one of a refused type is named and the others are stored", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const page = await openPage({ user: editor, path: `folders/${folder.id}`, viewport: "desktop" });
  await expectText(page, "This folder is empty");
  await dropFiles(findText(page, "This folder is empty"), [
    { name: "plan.pdf", content: createPdf() },
    { name: "setup.exe", content: createExecutable() },
    { name: "gate.jpg", content: await createJpeg() },
  ]);
  assert.match(await page.getByRole("alert").innerText(), /setup\.exe\s+File type not supported/);
  await waitUntil(async () => (await listIds(employee, "/documents")).length === 2);
  await expectText(page, "plan.pdf");
});

test("a folder that was never opened shows after a reload without a network", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  await createDocument(editor, folder);
  const page = await openPage({ user: employee, path: "more", serviceWorkers: "allow" });
  await waitForServiceWorker(page);
  await goOfflineAfterSync(page, folder);
  await page.goto(`${server.url}/app/folders/${folder.id}`);
  await page.getByRole("heading", { name: "Files" }).waitFor();
  await expectText(page, "plan.txt");
});

test("a download without a network says that it needs a connection", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  await createDocument(editor, folder);
  const page = await openPage({ user: employee, path: "documents" });
  await expectText(page, "plan.txt");
  await page.context().setOffline(true);
  await chooseAction(page, "plan.txt", "Download");
  await expectText(page, /needs a connection/);
});

test("a folder and an upload made offline are sent after reconnecting", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const page = await openPage({ user: editor, path: `folders/${folder.id}` });
  await expectText(page, "This folder is empty");
  await page.context().setOffline(true);
  await clickButton(page, "New folder");
  await page.getByLabel("Name", { exact: true }).fill("Audits");
  await clickButton(page, "Save");
  await clickButton(page, "Audits");
  await page.getByRole("heading", { name: "Audits" }).waitFor();
  await chooseFiles(page.getByRole("button", { name: "Upload files" }), [
    { name: "notes.txt", content: "Notes" },
  ]);
  await expectText(page, "pending");
  await page.context().setOffline(false);
  await expectNoText(page, "pending");
  assert.equal((await listIds(employee, "/documents?q=notes")).length, 1);
});

test("a download has the name that the list shows", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  await createDocument(editor, folder, { name: "Prüfplan Łódź.pdf", content: createPdf() });
  const page = await openPage({ user: employee, path: "documents" });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    chooseAction(page, "Prüfplan Łódź.pdf", "Download"),
  ]);
  assert.equal(download.suggestedFilename(), "Prüfplan Łódź.pdf");
});

test("the tree opens a subfolder at its own address", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const subfolder = await createSubfolder(editor, folder);
  const page = await openPage({ user: employee, path: "documents", viewport: "desktop" });
  const tree = page.getByRole("navigation", { name: "Folders" });
  await clickButton(tree, folder.name);
  await clickButton(tree, subfolder.name);
  await page.waitForURL(`**/folders/${subfolder.id}`);
});

test("a move to a wider audience asks first", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const document = await createDocument(editor, await createFolder(editor, [], { name: "Drafts" }));
  const page = await openPage({ user: editor, path: `documents/${document.id}/move` });
  await clickButton(page, folder.name);
  await clickButton(page, "Move here");
  await expectText(page, "After the move, 1 more person can see this.");
  await clickButton(page, "Move");
  await expectText(page, "Moved");
  assert.deepEqual(await listIds(employee, "/documents"), [document.id]);
});

test("a folder of 5,000 files scrolls to its end with few rows mounted", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  await insertDocumentCopies(server.database, await createDocument(editor, folder), 5000);
  const page = await openPage({ user: employee, path: `folders/${folder.id}` });
  await expectText(page, "Report 1.txt");
  const list = await page
    .getByRole("navigation", { name: "Folder path" })
    .evaluateHandle(findScrollParent);
  await page.waitForFunction(
    (element) => {
      element.scrollTop = element.scrollHeight;
      return element.textContent.includes("Report 5000.txt");
    },
    list,
    { polling: 50, timeout: 180_000 },
  );
  assert.ok((await findText(page, /^Report \d+/).count()) < 100);
});
