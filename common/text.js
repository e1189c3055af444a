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

const ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩";

/** Converts the digits of an Arabic keypad to 0-9. */
export function convertArabicDigits(text) {
  return text.replace(/[٠-٩]/g, (digit) => ARABIC_INDIC_DIGITS.indexOf(digit));
}
