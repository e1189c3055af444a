import FileText from "lucide-react-native/icons/file-text";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import DownloadButton from "./DownloadButton";

export default function NoPreview({ file }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={FileText} title={t("media.noPreviewTitle")} hint={t("media.noPreviewHint")}>
      <DownloadButton file={file} />
    </EmptyState>
  );
}
