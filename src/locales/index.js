/** Loads each language's texts. On the web, each language is its own download. */
export const LOCALE_LOADERS = {
  ar: () => import("./ar.json"),
  de: () => import("./de.json"),
  en: () => import("./en"),
};
