import { TextInput } from "react-native";
import { reportUserInput } from "../../libs/userInput";

/** A multiline input that grows with its text. Phones have no key events to handle. */
export default function ComposerInput({ onKeyCommand: _onKeyCommand, ...props }) {
  return <TextInput multiline textAlignVertical="center" onChange={reportUserInput} {...props} />;
}

export function moveCaret(input, caretIndex) {
  input.setSelection(caretIndex, caretIndex);
}
