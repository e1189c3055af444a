import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { getBaseLanguage } from "../../common/languages";
import { LOCALE_LOADERS } from "../locales";
import "./pluralRules";
import { deviceStore } from "./storage";

const LANGUAGE_KEY = "language";

export const i18n = createInstance().use(initReactI18next);
// React escapes all text when it renders.
i18n.init({
  resources: {},
  fallbackLng: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

let requestedTags;

export const getDeviceLanguages = () => getLocales().map((locale) => locale.languageTag);
export const loadChosenLanguage = () => deviceStore.get(LANGUAGE_KEY);

/** Loads the first of `languageTags` that the interface supports, or English, and returns it. */
export async function loadLanguage(languageTags) {
  const candidates = languageTags.filter(Boolean).map(getBaseLanguage);
  const language = candidates.find((candidate) => candidate in LOCALE_LOADERS) ?? "en";
  if (!i18n.hasResourceBundle(language, "translation")) {
    const { default: bundles } = await LOCALE_LOADERS[language]();
    for (const bundle of bundles) i18n.addResourceBundle(language, "translation", bundle, true);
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
