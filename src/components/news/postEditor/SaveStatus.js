import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import useTranslation from "../../../hooks/useTranslation";
import StatusPill from "../../StatusPill";

/** Whether the server has the latest save of `editor`, a result of `usePostEditor`. */
export default function SaveStatus({ editor }) {
  const { t } = useTranslation();
  if (editor.hasConflict || editor.refusal) return null;
  if (editor.isQueued) return <StatusPill icon={Clock} label={t("outbox.pending")} />;
  return <StatusPill icon={Check} label={t("common.saved")} />;
}
