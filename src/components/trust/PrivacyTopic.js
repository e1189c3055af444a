import { View } from "react-native";
import AppText from "../AppText";
import IconTile from "../IconTile";

/** A row of a MenuSection that explains one subject. `children` follow the text. */
export default function PrivacyTopic({ icon, title, text, children }) {
  return (
    <View className="flex-row gap-3 bg-surface p-4">
      <IconTile icon={icon} />
      <View className="flex-1 gap-1">
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
        <AppText tone="muted">{text}</AppText>
        {children}
      </View>
    </View>
  );
}
