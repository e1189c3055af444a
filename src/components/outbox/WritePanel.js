import { View } from "react-native";
import { formatTimestamp } from "../../helpers/format";
import { useUploadProgress } from "../../hooks/outbox/useQueuedWrites";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Panel from "../Panel";
import ProgressBar from "../ProgressBar";
import WriteStatus from "./WriteStatus";

function QueuedFile({ file }) {
  const fraction = useUploadProgress(file.id);
  return (
    <View className="gap-1">
      <AppText variant="small" tone="muted" numberOfLines={1}>
        {file.name}
      </AppText>
      {fraction !== undefined && <ProgressBar label={file.name} fraction={fraction} />}
    </View>
  );
}

export default function WritePanel({ write }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <AppText variant="strong" className="flex-1">
          {t(`writeKinds.${write.kind}`)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatTimestamp(write.queuedAt, today)}
        </AppText>
      </View>
      {Boolean(write.summary) && <AppText selectable>{write.summary}</AppText>}
      {write.files.map((file) => (
        <QueuedFile key={file.id} file={file} />
      ))}
      <WriteStatus write={write} canDiscardPending />
    </Panel>
  );
}
