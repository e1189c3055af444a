import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import IconButton from "../IconButton";
import DownloadButton from "./DownloadButton";

export default function ViewerHeader({ file, subtitle, onClose }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="bg-scrim/70"
      style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}
    >
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center gap-2 px-2">
        <IconButton icon={X} tone="on-scrim" label={t("common.close")} onPress={onClose} />
        <View className="flex-1">
          <AppText
            role="heading"
            aria-level={2}
            variant="strong"
            tone="on-scrim"
            align="center"
            numberOfLines={1}
          >
            {file.name}
          </AppText>
          {subtitle && (
            <AppText role="status" variant="caption" tone="on-scrim" align="center">
              {subtitle}
            </AppText>
          )}
        </View>
        <DownloadButton isIconOnly file={file} tone="on-scrim" />
      </View>
    </View>
  );
}
