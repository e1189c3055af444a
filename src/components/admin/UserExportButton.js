import Download from "lucide-react-native/icons/download";
import useStaffDownloads from "../../hooks/admin/useStaffDownloads";
import useTranslation from "../../hooks/useTranslation";
import ToolbarButton from "../ToolbarButton";

/** Downloads the users that match `filter`. */
export default function UserExportButton({ filter }) {
  const { t } = useTranslation();
  const { downloadExport, isPending } = useStaffDownloads();
  return (
    <ToolbarButton
      variant="neutral"
      icon={Download}
      label={t("common.exportCsv")}
      disabled={isPending}
      onPress={() => downloadExport(filter)}
    />
  );
}
