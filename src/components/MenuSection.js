import { View } from "react-native";
import SectionLabel from "./SectionLabel";

/** A small capital label over grouped rows. The rows need `bg-surface`; the gaps are hairlines. */
export default function MenuSection({ title, children }) {
  return (
    <View className="gap-2">
      {Boolean(title) && <SectionLabel className="px-1">{title}</SectionLabel>}
      <View className="gap-px overflow-hidden rounded-2xl bg-border">{children}</View>
    </View>
  );
}
