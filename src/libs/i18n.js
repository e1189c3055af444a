import { createInstance } from "i18next";
import { getBaseLanguage } from "../../common/languages";
import { LOCALE_LOADERS } from "../locales";
import { getDeviceLanguages } from "./deviceLanguages";
import "./pluralRules";
import { deviceStore } from "./storage";

const LANGUAGE_KEY = "language";

export const i18n = createInstance();
// React escapes all text when it renders.
i18n.init({
  resources: {},
  fallbackLng: false,
  interpolation: { escapeValue: false },
});

let requestedTags;

function createTranslation(language) {
  // `i18n.dir` creates an Intl.Locale on each call, which is too slow for every text of a list.
  return { t: i18n.getFixedT(language), language, direction: i18n.dir(language) };
}

let translation = createTranslation("en");
i18n.on("languageChanged", (language) => (translation = createTranslation(language)));

export const getTranslation = () => translation;
export const loadChosenLanguage = () => deviceStore.get(LANGUAGE_KEY);

/** `language` with the device's region when the device uses that language. */
export function getLanguageTag(language = i18n.language) {
  const deviceTag = getDeviceLanguages().find((tag) => getBaseLanguage(tag) === language);
  // Chromium reports "en-US@posix" under the C locale, and Android can append "-u-" preferences.
  if (deviceTag) return deviceTag.split(/@|-u-/)[0];
  // The English texts are British, while Intl formats plain "en" as American.
  return language === "en" ? "en-GB" : language;
}

/**
 * The locale for Intl. Arabic regions can default to another calendar than the planner's, and to
 * other digits than those in the texts, so both are fixed.
 */
export const getLocale = (language) => `${getLanguageTag(language)}-u-ca-gregory-nu-latn`;

// The built-in "number" format uses the bare language, so it would disagree with formatNumber.
i18n.services.formatter.addCached("number", (language) => {
  const formatter = new Intl.NumberFormat(getLocale(language));
  return (value) => formatter.format(value);
});

/** Loads the first of `languageTags` that the interface supports, or English, and returns it. */
export async function loadLanguage(languageTags) {
  const candidates = languageTags.filter(Boolean).map(getBaseLanguage);
  const language = candidates.find((candidate) => candidate in LOCALE_LOADERS) ?? "en";
  if (!i18n.hasResourceBundle(language, "translation")) {
    const { default: bundle } = await LOCALE_LOADERS[language]();
    i18n.addResourceBundle(language, "translation", bundle);
  }
  return language;
}

export async function applyLanguage(languageTags) {
  requestedTags = languageTags;
  const language = await loadLanguage(languageTags);
  // A later request may have finished loading first.
  if (requestedTags === languageTags && i18n.language !== language) {
    await i18n.changeLanguage(language);
  }
}

/** Remembers the language chosen before sign-in, and applies it. */
export async function chooseLanguage(language) {
  await applyLanguage([language]);
  await deviceStore.set(LANGUAGE_KEY, language);
}
