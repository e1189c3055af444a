import { openAndroidDialog } from "./mocks/datePicker";
import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pressButton } from "./app";

/** Presses the date or time field `fieldName` and chooses `date` in the system's picker. */
export async function pickDate(fieldName, date) {
  const timestamp = date.getTime();
  openAndroidDialog.mockResolvedValue({ action: "dateSetAction", timestamp });
  await pressButton(fieldName);
  if (Platform.OS === "android") {
    await act(() => openAndroidDialog.mock.results.at(-1).value);
    return;
  }
  const [nativePicker] = screen.UNSAFE_getByType(DateTimePicker).children;
  fireEvent(nativePicker, "change", { nativeEvent: { timestamp } });
  await pressButton("Done");
}
