import { View } from "react-native";

/** Buttons that end a form or a page: stacked at full width on phones, side by side elsewhere. */
export default function ButtonRow({ children }) {
  return <View className="gap-3 md:flex-row md:flex-wrap">{children}</View>;
}
