import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

/** Sets the layout direction, and provides the gesture and keyboard handling that phones need. */
export default function PlatformRoot({ children }) {
  const { i18n } = useTranslation();
  return (
    <GestureHandlerRootView style={{ flex: 1, direction: i18n.dir(i18n.language ?? "en") }}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
