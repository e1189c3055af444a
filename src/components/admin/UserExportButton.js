import Download from "lucide-react-native/icons/download";
import useStaffDownloads from "../../hooks/admin/useStaffDownloads";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import IconButton from "../IconButton";

/** Downloads the users that match `filter`. */
export default function UserExportButton({ filter }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const { downloadExport, isPending } = useStaffDownloads();
  const props = {
    icon: Download,
    label: t("common.exportCsv"),
    disabled: isPending,
    onPress: () => downloadExport(filter),
  };
  return hasRail ? <Button variant="neutral" {...props} /> : <IconButton {...props} />;
}
