import { ScrollView, View } from "react-native";
import useLayout from "../../hooks/useLayout";

/** A row of chips that wraps on wide screens and scrolls sideways on phones. */
export default function ChipBar({ children }) {
  const { hasRail } = useLayout();
  if (hasRail) return <View className="flex-row flex-wrap gap-x-2 px-4">{children}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
