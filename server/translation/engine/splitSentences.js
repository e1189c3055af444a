import { TranslationError } from "../TranslationError.js";
import { combinePatterns, MENTION_ELEMENT, TAG, WEB_ADDRESS } from "./patterns.js";

// Text without punctuation is cut at the first space after this many characters.
const MAX_SENTENCE_LENGTH = 400;
const ENDING_LENGTH = 20;
// Reopening long tags at every boundary would take memory that is quadratic in the input.
const MAX_REOPENED_LENGTH = 2_000_000;

// Models drop or garble emoji, arrows and bullets, so these separate sentences as punctuation does.
const SYMBOL =
  /[\p{Extended_Pictographic}\p{Regional_Indicator}\u2022\u2190-\u21ff\u2700-\u27bf]|[\d#*]\ufe0f?\u20e3/u;
const SYMBOL_MODIFIER = /\p{Emoji_Modifier}|\u200d|\ufe0f|[\u{e0020}-\u{e007f}]/u;
const INLINE_TAG_NAME = "(?:a|em|s|span|strong|u)";
const TOKEN = combinePatterns(
  new RegExp(`${MENTION_ELEMENT.source}|${WEB_ADDRESS.source}`, "u"),
  new RegExp(`(?<openingTag><${INLINE_TAG_NAME}(?: [^>]*)?>)`),
  new RegExp(`(?<closingTag></${INLINE_TAG_NAME}>)`),
  new RegExp(`(?<separator>${TAG.source}|(?:${SYMBOL.source})(?:${SYMBOL_MODIFIER.source})*)`, "u"),
  /(?<space>\s+)/u,
  new RegExp(`(?:(?!${SYMBOL.source})[^\\s<]){1,${MAX_SENTENCE_LENGTH}}`, "u"),
);

const TERMINAL_PUNCTUATION = /[.!?…؟]["'”“’»«)]*$/u;
const ABBREVIATION =
  /(?:^|[\s(.])(?:\p{L}|abs|approx|bzw|ca|dr|evtl|fr|ggf|hr|inkl|max|mind|mr|mrs|ms|np|nr|prof|sog|sr|sra|st|str|tel|ul|vgl|vs|zzgl)\.$/iu;
const NUMBER_WITH_PERIOD = /(?:^|[\s(])\d{1,2}\.$/u;
const GERMAN_ORDINAL = /\b(?:am|im|vom|zum|zur|de[mnrs]|die|das|jede[mnr]?) \d{1,2}\.$/iu;
const WORD_AFTER_ORDINAL = /^(?:\p{Ll}|Jan|Feb|März|Apr|Mai|Ju[nl]i|Aug|Sep|Okt|Nov|Dez)/u;

function isSentenceComplete(text, nextWord) {
  if (text.length > MAX_SENTENCE_LENGTH) return true;
  const ending = text.slice(-ENDING_LENGTH);
  const isOrdinal =
    GERMAN_ORDINAL.test(ending) ||
    (NUMBER_WITH_PERIOD.test(ending) && WORD_AFTER_ORDINAL.test(nextWord));
  return TERMINAL_PUNCTUATION.test(ending) && !ABBREVIATION.test(ending) && !isOrdinal;
}

const getClosingTag = (openingTag) => `</${/\w+/.exec(openingTag)[0]}>`;

/**
 * Splits sanitized `html` into `{ html, isSentence }` parts. Each sentence is well-formed: an inline
 * element that spans a boundary is closed before it and opened again after it.
 */
export function splitSentences(html) {
  const tokens = [...html.matchAll(TOKEN)];
  const parts = [];
  const openTags = [];
  let sentence = { html: "", text: "" };
  let reopenedLength = 0;

  const closeOpenTags = () => openTags.map(getClosingTag).reverse().join("");

  function endSentence(separator) {
    if (sentence.text) parts.push({ html: sentence.html + closeOpenTags(), isSentence: true });
    // A block's tag is half of a pair, so it cannot stand inside the inline elements.
    const isInline = separator !== "" && !/^<(?!img)/.test(separator);
    const separatorHtml = isInline ? openTags.join("") + separator + closeOpenTags() : separator;
    parts.push({ html: separatorHtml, isSentence: false });
    sentence = { html: openTags.join(""), text: "" };
    reopenedLength += sentence.html.length;
    if (reopenedLength > MAX_REOPENED_LENGTH) throw new TranslationError("markup_too_large");
  }

  tokens.forEach(({ 0: token, groups }, index) => {
    const nextWord = tokens[index + 1]?.[0] ?? "";
    const isBoundarySpace =
      groups.space && (sentence.text === "" || isSentenceComplete(sentence.text, nextWord));
    if (groups.separator || isBoundarySpace) return endSentence(token);

    // A line feed in HTML is a space, but would end the sentence for the engine.
    sentence.html += groups.space ? token.replaceAll("\n", " ") : token;
    if (groups.openingTag) openTags.push(token);
    else if (groups.closingTag) openTags.pop();
    else sentence.text += token;
  });
  endSentence("");
  return parts;
}
