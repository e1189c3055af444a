import { countGraphemes } from "unicode-segmenter/grapheme";

/** Counts grapheme clusters, so that an emoji is one character in the app and on the server. */
export function countCharacters(text) {
  return countGraphemes(text);
}

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/;

/** "rtl" or "ltr" by the first letter of `text`, as HTML's dir="auto"; null without a letter. */
export function getTextDirection(text) {
  const letter = FIRST_LETTER.exec(text)?.[0];
  if (!letter) return null;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? "rtl" : "ltr";
}
