import { useSyncExternalStore } from "react";
import { getDirection, i18n } from "../libs/i18n";

function subscribeToLanguage(listener) {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

/** The interface's direction: "ltr" or "rtl". */
export default function useDirection() {
  return useSyncExternalStore(subscribeToLanguage, getDirection);
}
