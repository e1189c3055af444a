/** Loads each language's texts. On the web, each language is its own download. */
export const LOCALE_LOADERS = {
  ar: () => import("./ar.json"),
  de: () => import("./de.json"),
  en: () => import("./en.json"),
  es: () => import("./es.json"),
  fr: () => import("./fr.json"),
  it: () => import("./it.json"),
  pl: () => import("./pl.json"),
  ro: () => import("./ro.json"),
  tr: () => import("./tr.json"),
  uk: () => import("./uk.json"),
  vi: () => import("./vi.json"),
};
