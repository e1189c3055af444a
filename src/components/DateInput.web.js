import { useEffect, useRef } from "react";
import { joinClasses } from "../helpers/classNames";

const DATE_LIMITS = { min: "1900-01-01", max: "9999-12-31" };

export default function DateInput({ mode, label, value, onChange, hasError, disabled }) {
  const inputRef = useRef(null);

  // Uncontrolled while focused, because setting `value` interrupts a half-typed number.
  useEffect(() => {
    if (document.activeElement !== inputRef.current) inputRef.current.value = value ?? "";
  }, [value]);

  return (
    <input
      ref={inputRef}
      type={mode}
      aria-label={label}
      aria-invalid={hasError}
      disabled={disabled}
      {...(mode === "date" && DATE_LIMITS)}
      onChange={({ target }) => target.validity.valid && onChange(target.value || null)}
      onBlur={({ target }) => (target.value = value ?? "")}
      className={joinClasses(
        "h-12 w-full min-w-0 rounded-full border bg-field px-4 font-regular text-[16px] text-content disabled:opacity-50",
        hasError ? "border-danger" : "border-border",
      )}
    />
  );
}
