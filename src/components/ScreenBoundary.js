import { useNavigation } from "@react-navigation/native";
import { reloadAppAsync } from "expo";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { CLIENT_ERRORS } from "../api/errors";
import useTranslation from "../hooks/useTranslation";
import { isOnline, probeServer } from "../libs/connection";
import { reportCrash } from "../libs/crashReports/reporter";
import { showErrorToast } from "../libs/toast";
import Button from "./Button";
import EmptyState from "./EmptyState";
import LoadingState from "./LoadingState";

const isChunkError = (error) => error?.name === "AsyncRequireError";

/** `lazy` keeps a failed import for good, so only a page load downloads the chunk again. */
async function reloadIfOnline() {
  await probeServer();
  if (isOnline()) await reloadAppAsync();
  else showErrorToast(CLIENT_ERRORS.offline);
}

function ScreenFallback({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { onRetry, ...message } = isChunkError(error)
    ? {
        icon: WifiOff,
        title: t("common.loadFailed"),
        hint: t("crash.notDownloadedHint"),
        onRetry: reloadIfOnline,
      }
    : {
        icon: CircleAlert,
        title: t("crash.title"),
        hint: t("crash.hint"),
        onRetry: resetErrorBoundary,
      };
  return (
    <EmptyState {...message}>
      <Button label={t("common.retry")} onPress={onRetry} />
      {navigation.canGoBack() && (
        <Button variant="text" label={t("common.back")} onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  );
}

function handleError(error) {
  if (!isChunkError(error)) reportCrash(error);
}

/** Confines a crash, a pending chunk or a failed one to the screen in `children`. */
export default function ScreenBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={ScreenFallback} onError={handleError}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
