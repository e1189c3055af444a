/** The interface languages, each under its own name. */
export const LANGUAGES = [
  { code: "en", name: "English" },
  { code: "de", name: "Deutsch" },
  { code: "tr", name: "Türkçe" },
  { code: "pl", name: "Polski" },
  { code: "ro", name: "Română" },
  { code: "uk", name: "Українська" },
  { code: "ar", name: "العربية" },
  { code: "es", name: "Español" },
  { code: "fr", name: "Français" },
  { code: "it", name: "Italiano" },
  { code: "vi", name: "Tiếng Việt" },
];

/** The primary subtag of a BCP 47 tag: "de" for "de-AT". */
export function getBaseLanguage(languageTag) {
  return languageTag.split("-")[0].toLowerCase();
}
