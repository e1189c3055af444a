import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { createCard } from "../server/cards/fixtures.js";
import { clickButton, expectText, findText, waitForServiceWorker } from "../support/browser.js";
import { waitForStoredText } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();
afterEach(() => (server.translator.beforeTranslate = undefined));

/** Opens a German card with `message` as its recipient, after applying `profile`. */
async function openGermanCard(message, { profile, ...pageOptions } = {}) {
  const sender = await server.createUser({ preferredLanguage: "de" });
  const user = await server.createUser();
  if (profile) await user.patch("/me", profile);
  const card = await createCard(sender, user, { message });
  return openPage({ user, path: `cards/${card.id}`, ...pageOptions });
}

test("without a preferred language, the target is the device's", async () => {
  const page = await openGermanCard("Danke für die Hilfe", { locale: "nl-NL" });
  await clickButton(page, "Translate");
  await expectText(page, "[nl] Danke für die Hilfe");
});

test("text in the reader's language is not offered for translation", async () => {
  const page = await openGermanCard("Thank you for covering my shift");
  await expectText(page, "Thank you for covering my shift");
  assert.equal(await findText(page, "Translate").count(), 0);
});

test("a failure shows its message, and the next attempt translates", async () => {
  const page = await openGermanCard("Danke für den Kuchen");
  server.translator.beforeTranslate = () => Promise.reject(new Error("Engine failed"));
  await clickButton(page, "Translate");
  await expectText(page, "Translation unavailable, try again");
  server.translator.beforeTranslate = undefined;
  await clickButton(page, "Translate");
  await expectText(page, "[en] Danke für den Kuchen");
});

test("always-translate needs no click and still allows the original", async () => {
  const page = await openGermanCard("Danke für den Tausch", { profile: { alwaysTranslate: true } });
  await expectText(page, "[en] Danke für den Tausch");
  await clickButton(page, "Show original");
  await expectText(page, "Danke für den Tausch");
});

test("a translation that was seen is available after an offline reload", async () => {
  const page = await openGermanCard("Danke für die Geduld", { serviceWorkers: "allow" });
  await waitForServiceWorker(page);
  await clickButton(page, "Translate");
  await waitForStoredText(page, "[en] Danke");
  await page.context().setOffline(true);
  await page.reload();
  await clickButton(page, "Translate");
  await expectText(page, "[en] Danke für die Geduld");
});

test("a translation requested offline shows the message and arrives after reconnecting", async () => {
  const page = await openGermanCard("Danke für den Kaffee");
  await expectText(page, "Translate");
  await page.context().setOffline(true);
  await clickButton(page, "Translate");
  await expectText(page, "Translation unavailable, try again");
  await page.context().setOffline(false);
  await expectText(page, "[en] Danke für den Kaffee");
});
