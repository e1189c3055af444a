import { View } from "react-native";
import Button from "./Button";

/** The bottom padding that keeps a list's last row clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/**
 * A screen's main action, floating at the bottom end of its parent. Render it before the list, so
 * that Tab and screen readers reach it without passing every row.
 */
export default function FloatingButton(props) {
  return (
    <View className="absolute bottom-4 end-4 z-10 rounded-full bg-surface shadow-md shadow-scrim/30">
      <Button {...props} />
    </View>
  );
}
