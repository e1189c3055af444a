import { useState } from "react";
import { View } from "react-native";
import { PASSWORD_PROGRESS_EVENT } from "../../../common/admin";
import usePasswordGuard from "../../hooks/admin/usePasswordGuard";
import useSocketEvent from "../../hooks/useSocketEvent";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import ProgressBar from "../ProgressBar";

/** The progress of the running request that issues passwords. */
export default function PasswordProgress({ label }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(null);
  useSocketEvent(PASSWORD_PROGRESS_EVENT, setProgress);
  usePasswordGuard(true);
  return (
    <View className="gap-2">
      <AppText variant="strong">{label}</AppText>
      <ProgressBar
        label={label}
        fraction={progress ? progress.completedCount / progress.totalCount : 0}
      />
      <AppText variant="small" tone="muted">
        {progress ? t("letters.progress", progress) : t("letters.keepOpen")}
      </AppText>
    </View>
  );
}
