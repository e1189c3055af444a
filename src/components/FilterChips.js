import { ScrollView, View } from "react-native";
import useLayout from "../hooks/useLayout";
import Chip from "./Chip";

/** A bar under the header that selects one of `options`, each a `{ value, label, icon? }`. */
export default function FilterChips({ label, options, value, onChange, isFullWidth }) {
  // A mouse cannot swipe, so wide screens keep the scroll bar.
  const { hasRail } = useLayout();
  return (
    <View className="border-b border-border bg-surface py-1">
      <View className={isFullWidth ? "w-full" : "w-full max-w-reading self-center"}>
        <ScrollView horizontal showsHorizontalScrollIndicator={hasRail}>
          <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
            {options.map((option) => (
              <Chip
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                label={option.label}
                icon={option.icon}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
