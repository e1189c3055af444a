import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController } from "react-hook-form";
import { MAX_OPTIONS } from "../../../common/questions";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import Field from "../Field";
import IconButton from "../IconButton";
import TextField from "../TextField";

/** Edits the list of option texts at `name` in `form`, which keeps at least `minCount` of them. */
export default function OptionsEditor({ form, name, minCount }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value: options, onChange } = field;
  const [addedIndex, setAddedIndex] = useState(null);

  function addOption() {
    setAddedIndex(options.length);
    onChange([...options, ""]);
  }

  function renderOption(option, index) {
    const label = t("questions.option", { number: index + 1 });
    const removeButton = (
      <IconButton
        icon={X}
        tone="muted"
        label={t("common.removeNamed", { name: label })}
        onPress={() => onChange(options.filter((_, otherIndex) => otherIndex !== index))}
      />
    );
    return (
      <TextField
        key={index}
        aria-label={label}
        placeholder={label}
        autoFocus={index === addedIndex}
        value={option}
        onChange={(text) =>
          onChange(options.map((other, otherIndex) => (otherIndex === index ? text : other)))
        }
        error={fieldState.error?.[index]?.message}
        endControl={options.length > minCount && removeButton}
      />
    );
  }

  return (
    <Field label={t("questions.options")} error={fieldState.error?.message}>
      {options.map(renderOption)}
      {options.length < MAX_OPTIONS && (
        <Button
          isCompact
          variant="text"
          icon={Plus}
          label={t("questions.addOption")}
          className="self-start"
          onPress={addOption}
        />
      )}
    </Field>
  );
}
