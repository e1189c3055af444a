/** Loads each language's list of bundles. On the web, each language is its own download. */
export const LOCALE_LOADERS = {
  en: () => import("./en"),
};
