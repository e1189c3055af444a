import { useState } from "react";
import Field from "./Field";
import FieldButton from "./FieldButton";
import OptionSheet from "./OptionSheet";

export default function SelectField({ label, hint, error, options, value, onChange, className }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <FieldButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
