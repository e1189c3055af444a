// Stand-ins for Android's date and time dialogs. The library's JavaScript runs unchanged.
import { NativeModules } from "react-native";

const MODULE_NAMES = [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
];

export const openAndroidDialog = jest.fn();

for (const name of MODULE_NAMES) NativeModules[name] = { open: openAndroidDialog };
