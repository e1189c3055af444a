import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Shrinks above the keyboard. `bottomInset` is padding of the children that the keyboard may cover. */
export default function KeyboardArea({ bottomInset = 0, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
