import { hasLetters } from "../../../common/translation.js";
import { combinePatterns, MENTION_ELEMENT, removeTags, TAG, WEB_ADDRESS } from "./patterns.js";

// Models copy a short code such as "X1" and place it as they would a name.
const PLACEHOLDER = /X\d+/u;
const EMAIL_OR_HANDLE = /(?<![\w.+-])[\w.+-]*@[\p{L}\d_-]+(?:\.[\p{L}\d_-]+)*/u;
const LONG_IDENTIFIER = /[\w+/=-]{60,}/u;
const NUMBER = /(?:(?<![^\s>(])[-+−])?\d+(?:[.,:/-]\d+)*(?:\s?(?:°[CF]?|%|[ap]m\b))?/u;
const COMPARISON_SIGN = /&lt;|&gt;|[≤≥±]/u;

const VERBATIM_PATTERNS = [WEB_ADDRESS, EMAIL_OR_HANDLE, LONG_IDENTIFIER, PLACEHOLDER];
const VERBATIM_VALUES = combinePatterns(MENTION_ELEMENT, TAG, ...VERBATIM_PATTERNS);
const VERBATIM_VALUES_AND_NUMBERS = combinePatterns(VERBATIM_VALUES, NUMBER, COMPARISON_SIGN);
const FRAGMENT_SEPARATOR = new RegExp(`(${VERBATIM_VALUES_AND_NUMBERS.source})`, "u");
const PLACEHOLDERS_AND_NUMBERS = combinePatterns(PLACEHOLDER, NUMBER, COMPARISON_SIGN);
const TAGS_AND_PLACEHOLDERS = combinePatterns(TAG, PLACEHOLDER);
const TAGS = combinePatterns(TAG);

const isSingleTag = (html) => /^<[^>]*>$/.test(html);

function maskValues(sentence, pattern) {
  const valueByPlaceholder = new Map();
  const input = sentence.replace(pattern, (value) => {
    if (isSingleTag(value)) return value;
    const placeholder = `X${valueByPlaceholder.size + 1}`;
    valueByPlaceholder.set(placeholder, value);
    return placeholder;
  });
  return { input, valueByPlaceholder };
}

function unmaskValues(output, valueByPlaceholder) {
  return output.replace(TAGS_AND_PLACEHOLDERS, (match) => valueByPlaceholder.get(match) ?? match);
}

/** The placeholders and numbers of `html`, ignoring order and the choice of decimal separator. */
function serializeValues(html) {
  const values = removeTags(html).match(PLACEHOLDERS_AND_NUMBERS) ?? [];
  return values
    .map((value) => {
      const firstSeparator = /[.,]/.exec(value)?.[0];
      return value
        .replace(/\s/, "")
        .replace(/[.,]/g, (match) => (match === firstSeparator ? "." : ","));
    })
    .sort()
    .join(" ");
}

function isValidOutput(output, { input, valueByPlaceholder }) {
  const outputTokens = new Set(output.match(TAGS_AND_PLACEHOLDERS));
  const requiredTokens = [...(input.match(TAGS) ?? []), ...valueByPlaceholder.keys()];
  return (
    hasLetters(removeTags(output)) &&
    requiredTokens.every((token) => outputTokens.has(token)) &&
    serializeValues(output) === serializeValues(input)
  );
}

/** Returns `[sentence, translation]` for each of `sentences` whose output is valid. */
function translateMasked(sentences, pattern, decode) {
  if (sentences.length === 0) return [];
  const masks = sentences.map((sentence) => maskValues(sentence, pattern));
  return decode(masks.map((mask) => mask.input)).flatMap((output, index) =>
    isValidOutput(output, masks[index])
      ? [[sentences[index], unmaskValues(output, masks[index].valueByPlaceholder)]]
      : [],
  );
}

/** Splits `sentence` so that tags, verbatim values and numbers have the odd indexes. */
const splitFragments = (sentence) => sentence.split(FRAGMENT_SEPARATOR);

const isTextFragment = (fragment, index) =>
  index % 2 === 0 && hasLetters(fragment.replaceAll("&amp;", ""));

function translateFragments(sentence, decode) {
  return splitFragments(sentence)
    .map((fragment, index) => {
      if (!isTextFragment(fragment, index)) return fragment;
      const [output] = decode([fragment]);
      return hasLetters(output) ? output : fragment;
    })
    .join("");
}

/**
 * Translates `sentences` with `decode(inputs)`, so that no tag, link, mention or number is lost.
 * A sentence whose output fails that check is decoded again with its numbers masked too, and then
 * in fragments between the values, which reads worse but cannot lose one.
 */
export function translateVerified(sentences, decode) {
  const translationBySentence = new Map();
  let pendingSentences = [...new Set(sentences)].filter((sentence) =>
    splitFragments(sentence).some(isTextFragment),
  );
  for (const pattern of [VERBATIM_VALUES, VERBATIM_VALUES_AND_NUMBERS]) {
    for (const [sentence, translation] of translateMasked(pendingSentences, pattern, decode)) {
      translationBySentence.set(sentence, translation);
    }
    pendingSentences = pendingSentences.filter((sentence) => !translationBySentence.has(sentence));
  }
  for (const sentence of pendingSentences) {
    translationBySentence.set(sentence, translateFragments(sentence, decode));
  }
  return sentences.map((sentence) => translationBySentence.get(sentence) ?? sentence);
}
