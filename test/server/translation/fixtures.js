import { randomUUID } from "node:crypto";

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
