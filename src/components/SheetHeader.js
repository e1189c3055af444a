import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import useTranslation from "../hooks/useTranslation";
import AppText from "./AppText";
import IconButton from "./IconButton";

export default function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-2 pe-2 ps-5">
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        numberOfLines={2}
        className="my-2.5 flex-1"
      >
        {title}
      </AppText>
      <IconButton icon={X} tone="muted" label={t("common.close")} onPress={onClose} />
    </View>
  );
}
