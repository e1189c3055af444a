import assert from "node:assert/strict";
import { waitUntil } from "../../support/waitUntil.js";

/** The results of every page for `text`. `parameters` can hold `type` and `limit`. */
export async function listResults(user, text, parameters) {
  const results = [];
  let cursor = "";
  while (cursor !== null) {
    const query = new URLSearchParams({ q: text, after: cursor, ...parameters });
    const { status, body } = await user.get(`/search?${query}`);
    assert.equal(status, 200);
    results.push(...body.items);
    cursor = body.next;
  }
  return results;
}

export async function listResultIds(user, text, parameters) {
  return (await listResults(user, text, parameters)).map((result) => result.id);
}

/** Waits for the job that reads a file, and returns the first result for `text`. */
export function waitForResult(user, text) {
  return waitUntil(async () => (await listResults(user, text))[0]);
}
