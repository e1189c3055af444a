import { View } from "react-native";
import { toggleValue } from "../../helpers/lists";
import ChoiceRow from "../ChoiceRow";
import Field from "../Field";

/** The options of a single or a multiple choice. A second press clears an optional choice. */
export default function ChoiceInput({ question, label, getText, value, onChange, error }) {
  const isMultiple = question.kind === "multi";

  function toggleOption(option) {
    if (isMultiple) onChange(toggleValue(value, option));
    else onChange(value === option && !question.required ? null : option);
  }

  return (
    <Field error={error}>
      <View role={isMultiple ? "group" : "radiogroup"} aria-label={label}>
        {question.options.map((option, index) => (
          <ChoiceRow
            key={index}
            role={isMultiple ? "checkbox" : "radio"}
            label={getText(option)}
            value={isMultiple ? value.includes(option) : value === option}
            onChange={() => toggleOption(option)}
          />
        ))}
      </View>
    </Field>
  );
}
