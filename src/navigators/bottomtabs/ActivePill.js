import { View } from "react-native";
import SpringView from "./SpringView";

/** The tint behind the active tab's icon. Its other properties are those of SpringView. */
export default function ActivePill({ tabWidth, ...springProps }) {
  return (
    <SpringView style={{ position: "absolute", width: tabWidth }} {...springProps}>
      <View className="mt-2 h-8 w-14 self-center rounded-full bg-tint" />
    </SpringView>
  );
}
