import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import useDirection from "../hooks/useDirection";

/** Sets the layout direction, and provides the gesture and keyboard handling that phones need. */
export default function PlatformRoot({ children }) {
  const direction = useDirection();
  return (
    <GestureHandlerRootView style={{ flex: 1, direction }}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
