import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { createForm } from "../server/forms/fixtures.js";
import { createJpeg } from "../server/media/fixtures.js";
import { clickButton, expectText, fillField, waitForServiceWorker } from "../support/browser.js";
import { chooseFiles } from "../support/browserFiles.js";
import { waitForStoredText } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { parseCsv } from "../support/parseCsv.js";

const { server, openPage } = await startBrowserSuite();

async function addPhoto(page) {
  const photo = { name: "gate.jpg", mimeType: "image/jpeg", content: await createJpeg() };
  await chooseFiles(page.getByRole("button", { name: "Add photo" }), [photo]);
  await expectText(page, "gate.jpg");
}

/** A new form, open on the phone of the one employee in its audience. */
async function openNewForm() {
  const group = await server.createGroup();
  const owner = await server.createUser({ role: "editor" });
  const sender = await server.createUser({ groupIds: [group.id] });
  const form = await createForm(owner, { audienceGroupIds: [group.id] });
  const page = await openPage({ user: sender, path: `forms/${form.id}` });
  const patchForm = (changes) => owner.patch(`/forms/${form.id}`, changes);

  async function sendEntry() {
    await clickButton(page, "Send");
    await expectText(page, "Submitted");
    return (await owner.get(`/forms/${form.id}/entries`)).body.items[0];
  }

  return { page, form, patchForm, sendEntry };
}

test("a form is built, filled in offline, sent, handled and exported", async () => {
  const owner = await server.createUser({ role: "editor" });
  const sender = await server.createUser({ displayName: "Maria Santos" });
  const phone = await openPage({ user: sender, path: "outbox", serviceWorkers: "allow" });
  const desktop = await openPage({ user: owner, path: "forms", viewport: "desktop" });

  await clickButton(desktop, "New form");
  await fillField(desktop, "Title", "Repair request");
  await fillField(desktop, "Question 1", "What is broken?");
  for (const [index, kind] of ["Date", "Number", "Photo"].entries()) {
    await clickButton(desktop, "Add question");
    await clickButton(desktop, kind);
    await fillField(desktop, `Question ${index + 2}`, `${kind} field`);
  }
  await clickButton(desktop, "Save");

  await waitForServiceWorker(phone);
  await waitForStoredText(phone, '["forms","detail"');
  await phone.context().setOffline(true);
  await phone.goto(`${server.url}/app/forms`);
  await clickButton(phone, /^Repair request/);
  await fillField(phone, "What is broken?", 'Größe; "XL"');
  await fillField(phone, "Date field", "2027-03-01");
  await fillField(phone, "Number field", "1,5");
  await addPhoto(phone);
  await clickButton(phone, "Send");
  await expectText(phone, "pending");
  await phone.context().setOffline(false);
  await expectText(phone, "Submitted");

  await clickButton(desktop, /^Inbox/);
  await clickButton(desktop, /^Maria Santos/);
  await desktop.getByRole("button", { name: "gate.jpg" }).waitFor();
  await fillField(desktop, "Reply", "Fixed this morning");
  await clickButton(desktop, "Mark as handled");
  await expectText(phone, "Handled");
  await clickButton(phone, /^Repair request/);
  await expectText(phone, "Fixed this morning");

  await clickButton(desktop, "Back");
  const [download] = await Promise.all([
    desktop.waitForEvent("download"),
    clickButton(desktop, "Export CSV"),
  ]);
  const [, [name, , text, date, number, , state, , reply]] = parseCsv(
    await readFile(await download.path()),
  );
  assert.equal(download.suggestedFilename(), "Repair request.csv");
  assert.deepEqual(
    [name, text, date, number, state, reply],
    ["Maria Santos", 'Größe; "XL"', "2027-03-01", "1.5", "handled", "Fixed this morning"],
  );
});

test("answers that do not fit are marked beside their fields", async () => {
  const { page } = await openNewForm();
  await fillField(page, "Estimated cost", "a lot");
  await clickButton(page, "Send");
  await expectText(page, "This field is required");
  await expectText(page, "This value is not valid");
});

test("half-filled answers and their photos survive a reload", async () => {
  const { page, sendEntry } = await openNewForm();
  await fillField(page, "What is damaged?", "Gate 3");
  await page.getByRole("radio", { name: "Yard" }).click();
  await addPhoto(page);
  await waitForStoredText(page, "gate.jpg");
  await page.reload();
  await expectText(page, "gate.jpg");
  const { answers, photos } = await sendEntry();
  assert.deepEqual([answers.summary, answers.area, photos[0].name], ["Gate 3", "Yard", "gate.jpg"]);
});

test("a form starts empty again after an entry is sent", async () => {
  const { page, form, sendEntry } = await openNewForm();
  await fillField(page, "What is damaged?", "Gate 3");
  await sendEntry();
  await page.goto(`${server.url}/app/forms/${form.id}`);
  assert.equal(await page.getByRole("textbox", { name: "What is damaged?" }).inputValue(), "");
});

test("an entry filled in offline keeps its wording when the form is edited meanwhile", async () => {
  const { page, patchForm } = await openNewForm();
  await fillField(page, "What is damaged?", "Gate 3");
  await page.context().setOffline(true);
  await clickButton(page, "Send");
  await expectText(page, "pending");
  await patchForm({ fields: [{ id: "summary", kind: "number", text: "How many?" }] });
  await page.context().setOffline(false);
  await clickButton(page, /^Damage report/);
  await expectText(page, "What is damaged?");
  await expectText(page, "Gate 3");
});

test("a refused entry can be corrected and sent again with its photo", async () => {
  const { page, patchForm, sendEntry } = await openNewForm();
  await fillField(page, "What is damaged?", "Gate 3");
  await addPhoto(page);
  await page.context().setOffline(true);
  await clickButton(page, "Send");
  await expectText(page, "pending");
  await patchForm({ state: "closed" });
  await page.context().setOffline(false);
  await expectText(page, "This form no longer takes entries");
  await patchForm({ state: "open" });
  await clickButton(page, "Edit");
  await fillField(page, "Estimated cost", "200");
  const { answers, photos } = await sendEntry();
  assert.deepEqual([answers.summary, answers.cost, photos[0].name], ["Gate 3", 200, "gate.jpg"]);
});
