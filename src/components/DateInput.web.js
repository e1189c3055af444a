import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useEffect, useRef } from "react";
import { joinClasses } from "../helpers/classNames";
import { parseInputValue } from "../helpers/dateInput";
import { formatDate } from "../helpers/format";
import useTranslation from "../hooks/useTranslation";
import AppText from "./AppText";
import Icon from "./Icon";

const DATE_LIMITS = { min: "1900-01-01", max: "9999-12-31" };

/** Covers the input until it has the focus, because browsers ignore the page's language in it. */
function FormattedValue({ mode, value, disabled, onOpenPicker }) {
  const { t } = useTranslation();
  return (
    <div
      aria-hidden
      className="pointer-events-none absolute inset-px flex items-center rounded-full bg-field ps-4 peer-focus-within:hidden"
    >
      <AppText tone={disabled || !value ? "muted" : "content"} numberOfLines={1} className="flex-1">
        {value ? formatDate(parseInputValue(mode, value), mode) : t("common.choose")}
      </AppText>
      {/* The browser's language sets the side of its own button, which may not lie under this icon. */}
      <div
        className="pointer-events-auto flex h-full cursor-pointer items-center pe-3 ps-1"
        onClick={onOpenPicker}
      >
        <Icon icon={mode === "time" ? Clock : Calendar} tone="muted" size={18} />
      </div>
    </div>
  );
}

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

  function openPicker() {
    inputRef.current.focus();
    inputRef.current.showPicker?.();
  }

  function handleBlur({ target }) {
    isTypedValue.current = false;
    target.value = value ?? "";
  }

  return (
    <div className="relative flex">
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
          "peer h-12 w-full min-w-0 rounded-full border bg-field px-3 font-regular text-[16px] text-content disabled:opacity-50",
          hasError ? "border-danger" : "border-border",
        )}
      />
      <FormattedValue
        mode={mode}
        value={value}
        disabled={disabled}
        onOpenPicker={disabled ? undefined : openPicker}
      />
    </div>
  );
}
