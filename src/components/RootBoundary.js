import CircleAlert from "lucide-react-native/icons/circle-alert";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import useTranslation from "../hooks/useTranslation";
import { reportCrash } from "../libs/crashReports/reporter";
import Button from "./Button";
import EmptyState from "./EmptyState";

function RootFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 bg-background">
      <EmptyState icon={CircleAlert} title={t("crash.title")} hint={t("crash.hint")}>
        <Button label={t("crash.backToStart")} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

/** Catches a crash outside any screen. `onReset` runs before `children` mount again. */
export default function RootBoundary({ onReset, children }) {
  return (
    <ErrorBoundary FallbackComponent={RootFallback} onError={reportCrash} onReset={onReset}>
      {children}
    </ErrorBoundary>
  );
}
