import { eld } from "eld/extrasmall";
import { getBaseLanguage, LANGUAGES } from "../../common/languages.js";

const SAMPLE_LENGTH = 500;
// Below this length, eld confuses a language with its close relatives, such as German with Dutch.
const SHORT_SAMPLE_LENGTH = 30;
const LINK_OR_MENTION = /(?:https?:\/\/|@)\S+/g;
const INTERFACE_LANGUAGE_CODES = new Set(LANGUAGES.map((language) => language.code));

/**
 * Returns the base language of the plain `text`, such as "de", or that of `fallbackLanguage` when
 * detection is unreliable. It reads the first SAMPLE_LENGTH characters.
 */
export function detectLanguage(text, fallbackLanguage) {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(LINK_OR_MENTION, "");
  const result = eld.detect(sample);
  const isPlausible =
    sample.length >= SHORT_SAMPLE_LENGTH || INTERFACE_LANGUAGE_CODES.has(result.language);
  return isPlausible && result.isReliable() ? result.language : getBaseLanguage(fallbackLanguage);
}
