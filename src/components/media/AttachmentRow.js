import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { formatFileSize } from "../../helpers/media";
import useDownload from "../../hooks/media/useDownload";
import useTranslation from "../../hooks/useTranslation";
import Icon from "../Icon";
import Touchable from "../Touchable";
import FileIcon from "./FileIcon";
import { hasPreview } from "./FilePreview";
import FileSummary from "./FileSummary";
import FileViewer from "./FileViewer";

/** A stored file that opens its preview, or downloads when it has none. */
export default function AttachmentRow({ file, onLongPress }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { startDownload, fraction, isDownloading } = useDownload(file);
  const canPreview = hasPreview(file);
  const downloadLabel = t("media.downloadNamed", { name: file.name });
  const actionLabel = canPreview ? t("media.openNamed", { name: file.name }) : downloadLabel;
  return (
    <>
      <Touchable
        aria-label={`${actionLabel}, ${formatFileSize(file.sizeBytes)}`}
        disabled={isDownloading}
        className="flex-row items-center gap-3 rounded-xl border border-border bg-surface p-2 pe-3"
        onPress={canPreview ? () => setIsOpen(true) : startDownload}
        onLongPress={onLongPress}
      >
        <FileIcon file={file} />
        <FileSummary file={file} fraction={fraction} progressLabel={downloadLabel} />
        {!canPreview && <Icon icon={Download} tone="muted" size={20} />}
      </Touchable>
      {isOpen && <FileViewer file={file} onClose={() => setIsOpen(false)} />}
    </>
  );
}
