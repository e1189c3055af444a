import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { getCalendars } from "expo-localization";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Platform } from "react-native";
import { parseInputValue } from "../helpers/dateInput";
import { formatDate } from "../helpers/format";
import useTranslation from "../hooks/useTranslation";
import { getLocale } from "../libs/i18n";
import useColors from "../hooks/useColors";
import Button from "./Button";
import FieldButton from "./FieldButton";
import Sheet from "./Sheet";

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };
const IOS_DISPLAYS = { date: "inline", time: "spinner" };

/** The system's picker for a `mode` of "date" ("YYYY-MM-DD") or "time" ("HH:mm"); null is empty. */
export default function DateInput({ mode, label, value, onChange, hasError, disabled }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [pickerDate, setPickerDate] = useState(null);
  const date = value ? parseInputValue(mode, value) : new Date();

  function commitDate(pickedDate) {
    setPickerDate(null);
    onChange(dayjs(pickedDate).format(VALUE_FORMATS[mode]));
  }

  function openPicker() {
    if (Platform.OS === "ios") return setPickerDate(date);
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: getCalendars()[0].uses24hourClock ?? true,
      onValueChange: (event, pickedDate) => commitDate(pickedDate),
    });
  }

  return (
    <>
      <FieldButton
        label={label}
        text={value && formatDate(date, mode)}
        icon={mode === "time" ? Clock : Calendar}
        hasError={hasError}
        disabled={disabled}
        onPress={openPicker}
      />
      {pickerDate && (
        <Sheet title={label} onClose={() => setPickerDate(null)}>
          <DateTimePicker
            mode={mode}
            display={IOS_DISPLAYS[mode]}
            accentColor={colors.brand}
            locale={getLocale()}
            value={pickerDate}
            style={{ alignSelf: "center" }}
            onValueChange={(event, pickedDate) => setPickerDate(pickedDate)}
          />
          <Button label={t("common.done")} onPress={() => commitDate(pickerDate)} />
        </Sheet>
      )}
    </>
  );
}
