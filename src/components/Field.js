import { View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";

/** The label above a control, and its error or hint below. */
export default function Field({ label, hint, error, className, children }) {
  return (
    <View className={joinClasses("gap-1.5", className)}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
