import {
  batchTranslationSchema,
  translationSchema,
  translationStatusSchema,
} from "../../common/translation";
import { sendRequest } from "./client";

// Longer than the server's own timeout, so that a slow translation is not taken for being offline.
const TRANSLATION_TIMEOUT_MS = 35_000;

function sendTranslationRequest(url, data, schema) {
  return sendRequest({ method: "POST", url, data, timeout: TRANSLATION_TIMEOUT_MS }, schema);
}

export async function translateText(text, options) {
  return (await sendTranslationRequest("/translate", { text, ...options }, translationSchema)).text;
}

/** Translates any number of plain `texts` with at most one request. */
export async function translateTexts(texts, options) {
  if (texts.length <= 1) return Promise.all(texts.map((text) => translateText(text, options)));
  const data = { texts, ...options };
  return (await sendTranslationRequest("/translate/batch", data, batchTranslationSchema)).texts;
}

export function fetchTranslationStatus() {
  return sendRequest({ url: "/translate/status" }, translationStatusSchema);
}
