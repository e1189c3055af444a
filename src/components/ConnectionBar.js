import { useNavigation, useRoute } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import { useQueuedWrites } from "../hooks/outbox/useQueuedWrites";
import useIsOnline from "../hooks/useIsOnline";
import useTranslation from "../hooks/useTranslation";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Says that the server is unreachable or has refused a queued write, so that none goes unnoticed. */
export default function ConnectionBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const failedCount = useQueuedWrites((write) => write.state === "failed").length;

  if (!isOnline) {
    return (
      <View
        role="status"
        className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-1.5"
      >
        <Icon icon={WifiOff} tone="warning" size={14} />
        <AppText variant="tag" tone="warning" className="shrink">
          {t("outbox.offline")}
        </AppText>
      </View>
    );
  }
  if (failedCount === 0 || route.name === "Outbox") return null;
  return (
    <Touchable
      className="min-h-11 flex-row items-center justify-center gap-2 bg-danger-tint px-4"
      onPress={() => navigation.navigate("Outbox")}
    >
      <Icon icon={CircleAlert} tone="danger" size={16} />
      <AppText variant="label" tone="danger" className="shrink">
        {t("outbox.failedCount", { count: failedCount })}
      </AppText>
    </Touchable>
  );
}
