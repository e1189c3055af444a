import { View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A compact switch between a few `options`, each a `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-0.5">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-field" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            className="min-h-11 justify-center rounded-full py-1.5"
            onPress={() => onChange(option.value)}
          >
            <View
              className={joinClasses(
                "min-h-8 justify-center rounded-full border px-3",
                isSelected ? "border-border bg-surface" : "border-transparent bg-field",
              )}
            >
              <AppText
                variant="label"
                tone={isSelected ? "brand" : "muted"}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
