import { useContext, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { ScrollToViewContext } from "./ScrollBody";
import TextField from "./TextField";

/** Binds the field `name` of `form` to a `component` that takes `value`, `onChange` and `error`. */
export default function FormField({ form, name, component: Control = TextField, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const frameRef = useRef(null);
  const controlRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);

  // The form focuses its first invalid field. A control that takes no focus is scrolled to instead.
  useImperativeHandle(ref, () => ({
    focus() {
      if (controlRef.current?.focus) controlRef.current.focus();
      else scrollToView?.(frameRef.current);
    },
  }));

  return (
    <View ref={frameRef} className="gap-4">
      <Control
        ref={controlRef}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
        {...props}
      />
    </View>
  );
}
