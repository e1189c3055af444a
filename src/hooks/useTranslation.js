import { useSyncExternalStore } from "react";
import { getTranslation, i18n } from "../libs/i18n";

function subscribeToLanguage(listener) {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

/**
 * The interface's `{ t, language, direction }`. react-i18next's hook would copy the i18next instance
 * for each mounted component, which slows every list.
 */
export default function useTranslation() {
  return useSyncExternalStore(subscribeToLanguage, getTranslation);
}
