import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import useTranslation from "../hooks/useTranslation";

/** Sets the layout direction, and provides the gesture and keyboard handling that phones need. */
export default function PlatformRoot({ children }) {
  const { direction } = useTranslation();
  return (
    <GestureHandlerRootView style={{ flex: 1, direction }}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
