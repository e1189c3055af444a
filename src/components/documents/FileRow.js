import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { View } from "react-native";
import useDownload from "../../hooks/media/useDownload";
import useTranslation from "../../hooks/useTranslation";
import FileIcon from "../media/FileIcon";
import { hasPreview } from "../media/FilePreview";
import FileViewer from "../media/FileViewer";
import ProgressBar from "../ProgressBar";
import ItemRow from "./ItemRow";

/**
 * An ItemRow for a stored `file`. A press downloads a file without a preview. Any other file opens
 * through `onOpen`, or by default in a viewer above the list.
 */
export default function FileRow({ file, actions, onOpen, ...rowProps }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const download = useDownload(file);
  // A list recycles this row for other files while a download continues.
  const [downloadFileId, setDownloadFileId] = useState(null);
  const isDownloading = download.isDownloading && downloadFileId === file.id;
  const openPreview = onOpen ?? (() => setIsViewerOpen(true));

  function downloadFile() {
    if (isDownloading) return;
    setDownloadFileId(file.id);
    download.startDownload();
  }

  return (
    <ItemRow
      icon={<FileIcon file={file} />}
      actions={[{ icon: Download, label: t("media.download"), onPress: downloadFile }, ...actions]}
      onPress={hasPreview(file) ? openPreview : downloadFile}
      {...rowProps}
    >
      {isDownloading && (
        <View className="px-3 pb-3">
          <ProgressBar
            label={t("media.downloadNamed", { name: file.name })}
            fraction={download.fraction}
          />
        </View>
      )}
      {isViewerOpen && <FileViewer file={file} onClose={() => setIsViewerOpen(false)} />}
    </ItemRow>
  );
}
