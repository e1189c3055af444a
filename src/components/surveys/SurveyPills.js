import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import useTranslation from "../../hooks/useTranslation";
import StatusPill from "../StatusPill";

function getStatePill(t, { state, closesAt }) {
  if (state === "draft") return { tone: "warning", icon: Pencil, label: t("surveys.draft") };
  if (state === "closed") {
    return { icon: Lock, label: t("surveys.closedOn", { date: formatDate(closesAt) }) };
  }
  return { icon: Clock, label: t("surveys.closesOn", { date: formatDate(closesAt, "dateTime") }) };
}

export default function SurveyPills({ survey }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatusPill {...getStatePill(t, survey)} />
      {survey.answered && <StatusPill tone="success" icon={Check} label={t("surveys.answered")} />}
    </View>
  );
}
