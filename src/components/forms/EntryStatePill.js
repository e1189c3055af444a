import Check from "lucide-react-native/icons/check";
import Send from "lucide-react-native/icons/send";
import useTranslation from "../../hooks/useTranslation";
import StatusPill from "../StatusPill";

export default function EntryStatePill({ state }) {
  const { t } = useTranslation();
  if (state === "handled")
    return <StatusPill tone="success" icon={Check} label={t("forms.handled")} />;
  return <StatusPill tone="info" icon={Send} label={t("forms.submitted")} />;
}
