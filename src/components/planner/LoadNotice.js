import WifiOff from "lucide-react-native/icons/wifi-off";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import Notice from "../Notice";

/** Says that items are missing, so that nobody takes an empty grid for free time. */
export default function LoadNotice({ loadState, onRetry, className }) {
  const { t } = useTranslation();
  if (loadState === "offline") {
    return <Notice icon={WifiOff} message={t("planner.incompleteOffline")} className={className} />;
  }
  if (loadState !== "failed") return null;
  return (
    <Notice tone="danger" message={t("common.loadFailed")} className={className}>
      <Button isCompact variant="neutral" label={t("common.retry")} onPress={onRetry} />
    </Notice>
  );
}
