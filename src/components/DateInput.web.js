import { useEffect, useRef } from "react";
import { joinClasses } from "../helpers/classNames";

const DATE_LIMITS = { min: "1900-01-01", max: "9999-12-31" };

export default function DateInput({ mode, label, value, onChange, hasError, disabled }) {
  const inputRef = useRef(null);
  const isTypedValue = useRef(false);

  // Uncontrolled, because writing a typed `value` back would interrupt a half-typed number.
  useEffect(() => {
    if (!isTypedValue.current) inputRef.current.value = value ?? "";
    isTypedValue.current = false;
  }, [value]);

  function handleChange({ target }) {
    if (!target.validity.valid) return;
    isTypedValue.current = true;
    onChange(target.value || null);
  }

  function handleBlur({ target }) {
    isTypedValue.current = false;
    target.value = value ?? "";
  }

  return (
    <input
      ref={inputRef}
      type={mode}
      aria-label={label}
      aria-invalid={hasError}
      disabled={disabled}
      {...(mode === "date" && DATE_LIMITS)}
      onChange={handleChange}
      onBlur={handleBlur}
      className={joinClasses(
        "h-12 w-full min-w-0 rounded-full border bg-field px-3 font-regular text-[16px] text-content disabled:opacity-50",
        hasError ? "border-danger" : "border-border",
      )}
    />
  );
}
