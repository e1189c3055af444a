import { Alert } from "react-native";
import { i18n } from "./i18n";

/**
 * Asks a question and resolves to whether the user agreed. Phones use the system's alert, because
 * iOS cannot present a second Modal beside an open sheet.
 */
export function confirmAction({ title, message, confirmLabel, isDestructive }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: i18n.t("common.cancel"), style: "cancel", onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? "destructive" : "default",
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
