import { View } from "react-native";

/** A bar of buttons that stays in view below scrolling content, with `notices` above them. */
export default function ActionBar({ notices, children }) {
  return (
    <View className="border-t border-border bg-surface">
      <View className="w-full max-w-reading gap-2 self-center px-4 py-3">
        {notices}
        <View className="md:items-end">{children}</View>
      </View>
    </View>
  );
}
