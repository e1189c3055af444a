import { openURL } from "expo-linking";
import { showErrorToast } from "./toast";

/** Opens `url` in another app. A device with no app for it, such as "mailto:", shows a toast. */
export async function openLink(url) {
  try {
    await openURL(url);
  } catch (error) {
    showErrorToast(error);
  }
}
