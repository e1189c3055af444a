import { KeyboardAwareScrollView, useKeyboardState } from "react-native-keyboard-controller";

// Room for a field's error, or for a button bar that stands above the keyboard.
const CARET_CLEARANCE = 96;

const selectOpenHeight = (keyboard) => (keyboard.isVisible ? keyboard.height : 0);

/** A ScrollView inside a KeyboardArea that keeps the caret of its focused input in view. */
export default function FormScrollView(props) {
  const keyboardHeight = useKeyboardState(selectOpenHeight);
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      // The KeyboardArea already ends above the keyboard, so the library's own inset is cancelled.
      extraKeyboardSpace={-keyboardHeight}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
