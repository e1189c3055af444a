import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

export const UNAVAILABLE_BODY = {
  code: "translation_unavailable",
  message: "Translation unavailable, try again",
};

/** A sentence without digits that no other test has put in the cache. */
export const createUniqueText = () =>
  `Guten Morgen ${randomUUID().replace(/\d/g, (digit) => "ghijklmnop"[digit])}`;

/** Requests a translation, from German to English unless `overrides` says otherwise. */
export function requestTranslation(user, text, overrides) {
  return user.post("/translate", {
    text,
    sourceLanguage: "de",
    targetLanguage: "en",
    ...overrides,
  });
}

/** Creates a directory, and passes its removal to `registerCleanup`. */
export async function createTemporaryDirectory(registerCleanup) {
  const directory = await mkdtemp(path.join(tmpdir(), "everyhand-models-"));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
