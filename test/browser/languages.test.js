import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "../../common/languages.js";
import { createAccount } from "../server/admin/fixtures.js";
import { clickButton, expectText } from "../support/browser.js";
import { openPrintedDocument } from "../support/browserPrint.js";
import { startBrowserSuite } from "../support/browserSuite.js";

const LANGUAGE_CODES = LANGUAGES.map((language) => language.code);

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin" });

/** Opens `path` as a new admin with `preferredLanguage`, on a device set to `locale`. */
async function openInLanguage(preferredLanguage, path, locale = "en-US") {
  const user = await server.createUser({ preferredLanguage, role: "admin" });
  return openPage({ user, path, locale });
}

/** Prints welcome letters for a new account named Sam in each of `languages`. */
async function printLetters(languages) {
  const group = await server.createGroup();
  for (const preferredLanguage of languages) {
    await createAccount(admin, { displayName: "Sam", preferredLanguage, groupIds: [group.id] });
  }
  const page = await openPage({ user: admin, path: `admin/letters?groupId=${group.id}` });
  await clickButton(page, "Issue new letters");
  return openPrintedDocument(page, `Print ${languages.length} letters`);
}

test("a language chosen before sign-in survives a reload", async () => {
  const page = await openPage();
  await clickButton(page, "Language: English");
  await page.getByRole("radio", { name: "Türkçe" }).click();
  await expectText(page, "Kullanıcı adı");
  await page.reload();
  await expectText(page, "Kullanıcı adı");
});

test("the page loads only the language in use", async () => {
  const page = await openPage({ locale: "de-DE" });
  await expectText(page, "Benutzername");
  const urls = await page.evaluate(() =>
    performance.getEntriesByType("resource").map((entry) => entry.name),
  );
  const isLoaded = (code) => urls.some((url) => url.includes(`/js/web/${code}-`));
  assert.deepEqual(LANGUAGE_CODES.filter(isLoaded), ["de"]);
});

test("changing the profile's language updates a screen that is already open", async () => {
  const page = await openInLanguage("en", "planner?day=2027-03-10");
  await expectText(page, "March 2027");
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByText("Name, photo and language").click();
  await clickButton(page, "Preferred language: English");
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await page.goBack();
  await page.getByRole("tab", { name: "Planer" }).click();
  await expectText(page, "März 2027");
  await page.getByRole("radio", { name: "Mittwoch, 10. März" }).waitFor();
});

test("Arabic orders the tabs from right to left", async () => {
  const page = await openInLanguage("ar", "news");
  const firstTab = await page.getByRole("tab", { name: "الأخبار" }).boundingBox();
  const lastTab = await page.getByRole("tab", { name: "المزيد" }).boundingBox();
  assert.ok(firstTab.x > lastTab.x);
});

test("a device in Saudi Arabia shows Gregorian months", async () => {
  const page = await openInLanguage("ar", "planner?day=2027-03-10", "ar-SA");
  await expectText(page, "مارس 2027");
});

test("a German week starts on Monday on an American device", async () => {
  const page = await openInLanguage("de", "planner?day=2027-05-01");
  const firstDay = page.getByRole("radio", { name: /April/ }).first();
  assert.equal(await firstDay.getAttribute("aria-label"), "Montag, 26. April");
});

test("a count takes a plural form that English lacks", async () => {
  const group = await server.createGroup();
  await createAccount(admin, { groupIds: [group.id] });
  await createAccount(admin, { groupIds: [group.id] });
  const page = await openInLanguage("pl", `admin/letters?groupId=${group.id}`);
  await expectText(page, "2 osoby jeszcze się nie logowały.");
});

test("each welcome letter is in its recipient's language", async () => {
  const letters = await printLetters(["de", "ar"]);
  const greetings = await letters.getByRole("heading").allTextContents();
  assert.deepEqual(greetings.sort(), ["Willkommen, Sam", "مرحبًا Sam"]);
});

test("a welcome letter fits one page in every language", async () => {
  const letters = await printLetters(LANGUAGE_CODES);
  const pdf = await letters.pdf({ format: "Letter" });
  assert.equal(pdf.toString("latin1").match(/\/Type \/Page\b/g).length, LANGUAGE_CODES.length);
});

test("a date field shows its value in the interface language, not the browser's", async () => {
  const page = await openInLanguage("de", "bookings/new");
  const dateInput = page.locator("input[type=date]").last();
  await dateInput.fill("2099-12-28");
  await dateInput.blur();
  await expectText(page, "28.12.2099");
});
