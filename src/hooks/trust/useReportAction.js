import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import useTranslation from "../useTranslation";

/** The ActionSheet action that opens the report form for `target`, a `{ type, id }`. */
export default function useReportAction(target) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t("reports.report"),
    icon: Flag,
    onPress: () => navigation.navigate("Report", target),
  };
}
