// The app saves queries and drafts after a delay, so a test waits for them before it reloads.
import { waitUntil } from "./waitUntil.js";

/** Waits until a key of the page's localStorage contains `substring`. */
export function waitForStoredKey(page, substring) {
  return page.waitForFunction(
    (expected) => Object.keys(localStorage).some((key) => key.includes(expected)),
    substring,
  );
}

/** Waits until a value of the page's localStorage contains `substring`. */
export function waitForStoredText(page, substring) {
  return page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    substring,
  );
}

/** Runs in the page. The names are idb-keyval's defaults. */
async function countStoredFiles() {
  const getResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  if ((await indexedDB.databases()).every(({ name }) => name !== "keyval-store")) return 0;
  const database = await getResult(indexedDB.open("keyval-store"));
  return getResult(database.transaction("keyval").objectStore("keyval").count());
}

/** Waits until the page's IndexedDB holds a file. */
export function waitForStoredFile(page) {
  return waitUntil(() => page.evaluate(countStoredFiles));
}
