import { useController } from "react-hook-form";
import TextField from "./TextField";

/** Binds the field `name` of `form` to a `component` that takes `value`, `onChange` and `error`. */
export default function FormField({ form, name, component: Control = TextField, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
