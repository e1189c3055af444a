import { useState } from "react";
import { Platform } from "react-native";
import { formatDecimal, parseDecimal } from "../../../common/decimals";
import { getLocale } from "../../libs/i18n";
import TextField from "../TextField";

// The decimal pad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "decimal-pad",
});

/** Reports a number, or the typed text while that is not one, so that validation refuses it. */
export default function NumberInput({ ref, label, value, onChange, error }) {
  const [text, setText] = useState(() =>
    typeof value === "number" ? formatDecimal(value, getLocale()) : (value ?? ""),
  );

  function changeText(nextText) {
    setText(nextText);
    onChange(parseDecimal(nextText, getLocale()) ?? nextText);
  }

  return (
    <TextField
      ref={ref}
      aria-label={label}
      keyboardType={KEYBOARD_TYPE}
      value={text}
      onChange={changeText}
      error={error}
    />
  );
}
