import { View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";

const MAX_COUNT = 99;

export default function CountBadge({ count, className }) {
  if (!count) return null;
  return (
    <View
      className={joinClasses(
        "min-h-5 min-w-5 justify-center rounded-full bg-badge px-1.5",
        className,
      )}
    >
      <AppText variant="tag" tone="on-badge" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}
