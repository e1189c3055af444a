// These patterns match sanitized HTML, in which "<" and ">" occur only as tag delimiters.

export const TAG = /<[^>]*>/u;
export const MENTION_ELEMENT = /<span data-type="mention"[^>]*>[^<]*<\/span>/u;
// A URL excludes the punctuation that follows it.
export const WEB_ADDRESS = /(?:https?:\/\/|www\.)[^\s<]*[^\s<.,:!?"“”»«]/u;

/** A global pattern that matches the first of `patterns` that applies. */
export function combinePatterns(...patterns) {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"), "gu");
}

const TAGS = combinePatterns(TAG);

export const removeTags = (html) => html.replace(TAGS, "");
