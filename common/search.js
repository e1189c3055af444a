import { foldText } from "./text.js";

/** The result types, in the order of the results. */
export const SEARCH_TYPES = ["user", "post", "document", "event", "message"];

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** The `{ start, end }` of the first `maxCount` words of `text` that begin with a word of `search`. */
export function findMatches(text, search, maxCount = Infinity) {
  const prefixes = (search.match(WORD) ?? []).map(foldText);
  const matches = [];
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const foldedWord = foldText(word);
    if (prefixes.some((prefix) => foldedWord.startsWith(prefix))) {
      matches.push({ start: index, end: index + word.length });
    }
    if (matches.length >= maxCount) break;
  }
  return matches;
}

/** Splits `text` into `{ text, isMatch }` segments for highlighting. */
export function splitMatches(text, search) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of findMatches(text, search)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}
