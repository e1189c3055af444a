import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { describeError } from "../helpers/errorText";
import { i18n } from "./i18n";

const ERROR_VISIBILITY_MS = 6000;

function presentToast(type, message, options) {
  Toast.show({ type, text1: message, ...options });
  // The roles "status" and "alert" are live regions only in browsers.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message) {
  presentToast("success", message);
}

export function showErrorToast(error) {
  presentToast("error", describeError(error), { visibilityTime: ERROR_VISIBILITY_MS });
}

/** Confirms the outcome of `submitWrite`. A write that is still queued is never called done. */
export function showWriteToast({ isSent }, sentMessage) {
  if (isSent) showToast(sentMessage);
  else presentToast("info", i18n.t("outbox.queued"));
}
