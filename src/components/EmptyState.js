import { View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";

/** Says why nothing is shown. `children` are the actions that change that. */
export default function EmptyState({ icon, title, hint, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-12">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-border">
        <Icon icon={icon} tone="muted" size={32} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(hint) && (
        <AppText tone="muted" align="center" className="max-w-sm web:text-balance">
          {hint}
        </AppText>
      )}
      {children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}
