import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useSurveyActions from "../../hooks/surveys/useSurveyActions";
import useTranslation from "../../hooks/useTranslation";
import MenuButton from "../MenuButton";

export default function SurveyMenu({ survey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useHasRole("editor");
  const { closeSurvey, deleteSurvey } = useSurveyActions(survey);
  const { id, canManage, state } = survey;
  const openEditor = (params) => navigation.navigate("SurveyEditor", params);
  const actions = [
    canManage && { icon: Pencil, label: t("common.edit"), onPress: () => openEditor({ id }) },
    isEditor && {
      icon: Copy,
      label: t("surveys.duplicate"),
      onPress: () => openEditor({ copyOf: id }),
    },
    canManage &&
      state === "open" && { icon: Lock, label: t("surveys.closeNow"), onPress: closeSurvey },
    canManage && {
      icon: Trash,
      label: t("common.delete"),
      isDestructive: true,
      onPress: deleteSurvey,
    },
  ];
  return <MenuButton actions={actions} />;
}
