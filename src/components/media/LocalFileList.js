import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { getMediaKind } from "../../../common/media";
import { useUploadProgress } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";
import FileIcon from "./FileIcon";
import FileSummary from "./FileSummary";
import LocalImage from "./LocalImage";

function LocalFileRow({ file, onRemove }) {
  const { t } = useTranslation();
  const fraction = useUploadProgress(file.id);
  const hasImage = ["image", "video"].includes(getMediaKind(file));
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-border bg-surface p-2">
      <FileIcon file={file}>{hasImage && <LocalImage file={file} />}</FileIcon>
      <FileSummary
        file={file}
        fraction={fraction}
        progressLabel={t("media.uploadingNamed", { name: file.name })}
      />
      {onRemove && (
        <IconButton
          icon={X}
          tone="muted"
          label={t("common.removeNamed", { name: file.name })}
          onPress={() => onRemove(file)}
        />
      )}
    </View>
  );
}

/** Chosen, queued or stored `files`, with upload progress. `onRemove(file)` adds a button to each. */
export default function LocalFileList({ files, onRemove }) {
  if (files.length === 0) return null;
  return (
    <View className="gap-2">
      {files.map((file) => (
        <LocalFileRow key={file.id} file={file} onRemove={onRemove} />
      ))}
    </View>
  );
}
