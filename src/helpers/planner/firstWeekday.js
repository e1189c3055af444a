import { getBaseLanguage } from "../../../common/languages";
import { getDeviceLanguages } from "../../libs/deviceLanguages";
import { i18n } from "../../libs/i18n";
import { getDeviceFirstWeekday } from "./deviceFirstWeekday";

const MONDAY = 1;
const SATURDAY = 6;

/** The device's setting if it uses the interface language, else that language's. 0 is Sunday. */
export function getFirstWeekday() {
  if (getBaseLanguage(getDeviceLanguages()[0]) === i18n.language) return getDeviceFirstWeekday();
  return i18n.language === "ar" ? SATURDAY : MONDAY;
}
