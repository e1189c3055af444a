import { useEffect, useState } from "react";
import { getDeviceLanguages } from "../libs/deviceLanguages";
import { applyLanguage, i18n, loadChosenLanguage } from "../libs/i18n";
import useIsOnline from "./useIsOnline";

/**
 * Applies the first supported of: the language in the profile of `user`, the one chosen before
 * sign-in, the device's and the company's. Returns whether interface text is available.
 */
export default function useInterfaceLanguage(user) {
  const [isReady, setIsReady] = useState(Boolean(i18n.language));
  const isOnline = useIsOnline();
  const preferredLanguage = user?.preferredLanguage;
  const companyLanguage = user?.company.defaultLanguage;

  useEffect(() => {
    async function updateLanguage() {
      const chosenLanguage = await loadChosenLanguage();
      await applyLanguage([
        preferredLanguage,
        chosenLanguage,
        ...getDeviceLanguages(),
        companyLanguage,
      ]);
      setIsReady(true);
    }
    // A language that fails to download is requested again when `isOnline` changes.
    updateLanguage().catch(() => {});
  }, [preferredLanguage, companyLanguage, isOnline]);

  return isReady;
}
