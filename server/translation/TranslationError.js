/** A translator's failure. Its `code` is logged, and the reader gets `translation_unavailable`. */
export class TranslationError extends Error {
  constructor(code) {
    super(`Translation failed with code "${code}"`);
    this.name = "TranslationError";
    this.code = code;
  }
}
