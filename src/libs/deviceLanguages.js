import { getLocales } from "expo-localization";

export const getDeviceLanguages = () => getLocales().map((locale) => locale.languageTag);
