import CircleAlert from "lucide-react-native/icons/circle-alert";
import EyeOff from "lucide-react-native/icons/eye-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { isAccessError } from "../api/errors";
import { describeError } from "../helpers/errorText";
import useTranslation from "../hooks/useTranslation";
import Button from "./Button";
import EmptyState from "./EmptyState";
import LoadingState from "./LoadingState";

/** Renders `children(data)` once `query` has data, and until then its loading, offline or error state. */
export default function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (isAccessError(query.error)) {
    return (
      <EmptyState
        icon={EyeOff}
        title={describeError(query.error)}
        hint={t("common.unavailableHint")}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState icon={WifiOff} title={t("common.offlineTitle")} hint={t("common.offlineHint")} />
    );
  }
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState icon={CircleAlert} title={t("common.loadFailed")} hint={describeError(query.error)}>
      <Button variant="secondary" label={t("common.retry")} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
