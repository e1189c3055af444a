import dayjs from "dayjs";
import { View } from "react-native";
import { toDay } from "../helpers/days";
import useTranslation from "../hooks/useTranslation";
import DateInput from "./DateInput";
import Field from "./Field";

/** A labelled ISO timestamp, entered as a date and a time in the device's time zone. */
export default function DateTimeField({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  className,
}) {
  const { t } = useTranslation();
  const timestamp = value ? dayjs(value) : dayjs().add(1, "hour").startOf("hour");
  const parts = { date: toDay(timestamp), time: timestamp.format("HH:mm") };

  function changePart(mode, part) {
    const { date, time } = { ...parts, [mode]: part };
    if (part) onChange(dayjs(`${date}T${time}`).toISOString());
  }

  const renderInput = (mode, inputLabel) => (
    <DateInput
      mode={mode}
      label={inputLabel}
      value={value ? parts[mode] : null}
      onChange={(part) => changePart(mode, part)}
      hasError={Boolean(error)}
      disabled={disabled}
    />
  );

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row gap-2">
        <View className="flex-[4]">{renderInput("date", t("common.dateOf", { label }))}</View>
        <View className="flex-[3]">{renderInput("time", t("common.timeOf", { label }))}</View>
      </View>
    </Field>
  );
}
