import { useLayoutEffect } from "react";
import { TextInput } from "react-native";

// Safari ends a composition before the Enter that confirms it, and marks that key with this code.
const COMPOSITION_KEY_CODE = 229;

function fitHeight(textArea) {
  textArea.style.height = "auto";
  // Measuring forces a layout, which would delay the message that has just been sent.
  if (textArea.value !== "") textArea.style.height = `${textArea.scrollHeight}px`;
}

/** `onKeyCommand(key)` returns true when it has handled the key. */
export default function ComposerInput({ ref, onKeyCommand, ...props }) {
  function handleKeyPress(event) {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    // On a touch screen, Enter starts a new line, as it does in the phone app.
    const isTouchScreen = window.matchMedia("(pointer: coarse)").matches;
    if (isComposing || keyCode === COMPOSITION_KEY_CODE || shiftKey || isTouchScreen) return;
    if (onKeyCommand(key)) event.preventDefault();
  }

  useLayoutEffect(() => fitHeight(ref.current), [ref, props.value]);
  return <TextInput ref={ref} multiline rows={1} onKeyPress={handleKeyPress} {...props} />;
}

export function moveCaret(input, caretIndex) {
  input.focus();
  input.setSelectionRange(caretIndex, caretIndex);
}
