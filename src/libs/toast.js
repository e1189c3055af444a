import Toast from "react-native-toast-message";
import { describeError } from "../helpers/errorText";
import { i18n } from "./i18n";

const ERROR_VISIBILITY_MS = 6000;

export function showToast(message) {
  Toast.show({ type: "success", text1: message });
}

export function showErrorToast(error) {
  Toast.show({ type: "error", text1: describeError(error), visibilityTime: ERROR_VISIBILITY_MS });
}

/** Confirms the outcome of `submitWrite`. A write that is still queued is never called done. */
export function showWriteToast({ isSent }, sentMessage) {
  if (isSent) showToast(sentMessage);
  else Toast.show({ type: "info", text1: i18n.t("outbox.queued") });
}
