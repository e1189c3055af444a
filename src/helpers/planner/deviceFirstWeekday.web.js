import { getDeviceLanguages } from "../../libs/deviceLanguages";

const MONDAY = 1;

/** In browsers expo-localization passes on Intl's numbering, where Sunday is 7 and not 1. */
export function getDeviceFirstWeekday() {
  const locale = new Intl.Locale(getDeviceLanguages()[0].split("@")[0]);
  const weekInfo = locale.getWeekInfo?.() ?? locale.weekInfo;
  return (weekInfo?.firstDay ?? MONDAY) % 7;
}
