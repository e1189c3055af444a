import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { CLIENT_ERRORS } from "../api/errors";
import { describeError } from "../helpers/errorText";
import { i18n } from "./i18n";

const VISIBILITY_MS = 2500;
const ERROR_VISIBILITY_MS = 6000;

let currentToast = null;

/** Shows the current toast, for the rest of its time, in the ToastHost that was mounted last. */
export function showCurrentToast() {
  const visibilityTime = (currentToast?.expiresAt ?? 0) - Date.now();
  if (visibilityTime <= 0) return;
  Toast.show({ type: currentToast.type, text1: currentToast.message, visibilityTime });
}

function presentToast(type, message, visibilityMs = VISIBILITY_MS) {
  currentToast = { type, message, expiresAt: Date.now() + visibilityMs };
  showCurrentToast();
  // The roles "status" and "alert" are live regions only in browsers.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message) {
  presentToast("success", message);
}

export function showErrorToast(error) {
  presentToast("error", describeError(error), ERROR_VISIBILITY_MS);
}

export function showStorageErrorToast() {
  showErrorToast(CLIENT_ERRORS.storage_full);
}

/** Confirms the outcome of `submitWrite`. A write that is still queued is never called done. */
export function showWriteToast({ isSent }, sentMessage) {
  if (isSent) showToast(sentMessage);
  else presentToast("info", i18n.t("outbox.queued"));
}
