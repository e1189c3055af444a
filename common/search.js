/** The result types, in the order of the results. */
export const SEARCH_TYPES = ["user", "post", "document", "event", "message"];

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const MARK_OR_TATWEEL = /[\p{M}\u0640]/gu;

// Letters that Unicode does not decompose, as PostgreSQL's unaccent replaces them.
const LETTER_REPLACEMENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** Removes letter case and accents, like the SQL function `search_words`. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .replace(MARK_OR_TATWEEL, "")
    .toLowerCase()
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter]);
}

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
