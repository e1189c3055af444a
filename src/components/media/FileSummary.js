import { View } from "react-native";
import { formatFileSize } from "../../helpers/media";
import AppText from "../AppText";
import ProgressBar from "../ProgressBar";

/** The name and size of `file` in a row, with a bar while a transfer's `fraction` is below 1. */
export default function FileSummary({ file, fraction, progressLabel }) {
  return (
    <View className="shrink grow gap-0.5">
      <AppText variant="label" numberOfLines={2}>
        {file.name}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatFileSize(file.sizeBytes)}
      </AppText>
      {fraction > 0 && fraction < 1 && <ProgressBar label={progressLabel} fraction={fraction} />}
    </View>
  );
}
