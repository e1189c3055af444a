import { sanitizeRichText } from "../lib/richText.js";
import { findTranslations, hashText, reserveTranslations, saveTranslations } from "./queries.js";

function hashSource(text, { format, sourceLanguage, mentionedNames }) {
  const namesInText = [...new Set(mentionedNames)].filter((name) => text.includes(`@${name}`));
  return hashText(JSON.stringify([text, format, sourceLanguage, namesInText.sort()]));
}

const sanitizeTexts = (texts, format) => (format === "html" ? texts.map(sanitizeRichText) : texts);

/** Puts the cache in front of `translator`, and merges identical concurrent requests. */
export function createCachedTranslator(database, translator) {
  const pendingRequests = new Map();

  async function loadTranslations(sourceTextByHash, options) {
    const { format, targetLanguage } = options;
    const sourceHashes = [...sourceTextByHash.keys()];
    const translationByHash = await findTranslations(database, sourceHashes, targetLanguage);
    const missingHashes = sourceHashes.filter((sourceHash) => !translationByHash.has(sourceHash));
    if (missingHashes.length === 0) return translationByHash;

    const sourceTexts = missingHashes.map((sourceHash) => sourceTextByHash.get(sourceHash));
    const sources = missingHashes.map((sourceHash, index) => ({
      sourceHash,
      sourceText: sourceTexts[index],
    }));
    await reserveTranslations(database, sources, targetLanguage);
    const outputs = await translator.translateTexts(sanitizeTexts(sourceTexts, format), options);
    const translatedTexts = sanitizeTexts(outputs, format);
    const entries = missingHashes.map((sourceHash, index) => ({
      sourceHash,
      text: translatedTexts[index],
    }));
    await saveTranslations(database, entries, targetLanguage);
    for (const entry of entries) translationByHash.set(entry.sourceHash, entry.text);
    return translationByHash;
  }

  /**
   * Resolves to the translations of `texts`, in order. `options` is `{ format, sourceLanguage,
   * targetLanguage, mentionedNames, isBackground? }`.
   */
  async function translateTexts(texts, { isBackground = false, ...options }) {
    if (options.sourceLanguage === options.targetLanguage) {
      return sanitizeTexts(texts, options.format);
    }
    const sourceHashes = texts.map((text) => hashSource(text, options));
    const requestKey = [options.targetLanguage, ...sourceHashes].join();
    if (!pendingRequests.has(requestKey)) {
      const sourceTextByHash = new Map(sourceHashes.map((hash, index) => [hash, texts[index]]));
      const scheduling = { isBackground };
      const result = loadTranslations(sourceTextByHash, { ...options, scheduling }).finally(() =>
        pendingRequests.delete(requestKey),
      );
      pendingRequests.set(requestKey, { scheduling, result });
    }
    const { scheduling, result } = pendingRequests.get(requestKey);
    // A reader who joins background work raises its priority.
    if (!isBackground) scheduling.isBackground = false;
    const translationByHash = await result;
    return sourceHashes.map((sourceHash) => translationByHash.get(sourceHash));
  }

  return { translateTexts };
}
