import { createContext, useContext } from "react";
import { TextInput, View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import useColors from "../hooks/useColors";
import useTranslation from "../hooks/useTranslation";
import { reportUserInput } from "../libs/userInput";
import Field from "./Field";
import Icon from "./Icon";

/** The input component. A bottom sheet provides its own, which moves the sheet with the keyboard. */
export const TextInputContext = createContext({ Input: TextInput });

/** A labelled text input. `onChange` receives the text; `endControl` is an IconButton inside it. */
export default function TextField({
  label,
  hint,
  error,
  onChange,
  icon,
  endControl,
  multiline,
  className,
  ...inputProps
}) {
  const { direction } = useTranslation();
  const colors = useColors();
  const { Input } = useContext(TextInputContext);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="justify-center">
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          onChange={reportUserInput}
          onChangeText={onChange}
          multiline={multiline}
          textAlignVertical={multiline ? "top" : "center"}
          placeholderTextColor={colors.muted}
          className={joinClasses(
            "border bg-field font-regular text-[16px] text-content",
            multiline ? "min-h-28 rounded-3xl py-3" : "min-h-12 rounded-full web:text-ellipsis",
            error ? "border-danger" : "border-border",
          )}
          style={{
            // In browsers, ps- and pe- classes would follow the direction of the typed text.
            paddingStart: icon ? 44 : 16,
            paddingEnd: endControl ? 48 : 16,
            // Unlike Text, TextInput does not mirror its alignment with the layout.
            textAlign: direction === "rtl" ? "right" : undefined,
          }}
          {...inputProps}
        />
        {icon && (
          <View className="pointer-events-none absolute start-4">
            <Icon icon={icon} tone="muted" size={18} />
          </View>
        )}
        {endControl && <View className="absolute end-1">{endControl}</View>}
      </View>
    </Field>
  );
}
