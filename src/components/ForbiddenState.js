import Lock from "lucide-react-native/icons/lock";
import useTranslation from "../hooks/useTranslation";
import EmptyState from "./EmptyState";

export default function ForbiddenState() {
  const { t } = useTranslation();
  return <EmptyState icon={Lock} title={t("errors.forbidden")} hint={t("common.askAdminHint")} />;
}
