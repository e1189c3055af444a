import { listAllItems } from "../../support/apiReads.js";
import { waitUntil } from "../../support/waitUntil.js";

/** The results of every page for `text`. `parameters` can hold `type` and `limit`. */
export function listResults(user, text, parameters) {
  return listAllItems(user, `/search?${new URLSearchParams({ q: text, ...parameters })}`);
}

export async function listResultIds(user, text, parameters) {
  return (await listResults(user, text, parameters)).map((result) => result.id);
}

/** Waits for the job that reads a file, and returns the first result for `text`. */
export function waitForResult(user, text) {
  return waitUntil(async () => (await listResults(user, text))[0]);
}
