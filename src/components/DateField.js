import DateInput from "./DateInput";
import Field from "./Field";

/** A labelled date ("YYYY-MM-DD") or, with `mode` "time", a time of day ("HH:mm"). */
export default function DateField({
  mode = "date",
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  className,
}) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <DateInput
        mode={mode}
        label={label}
        value={value}
        onChange={onChange}
        hasError={Boolean(error)}
        disabled={disabled}
      />
    </Field>
  );
}
