import Languages from "lucide-react-native/icons/languages";
import { i18n } from "../../libs/i18n";

/** The `ActionSheet` action for a result of `useTranslatedContent`, or null when none applies. */
export default function createTranslateAction(translation) {
  if (!translation.canTranslate) return null;
  return {
    label: translation.isTranslated
      ? i18n.t("translation.showOriginal")
      : i18n.t("translation.translate"),
    icon: Languages,
    onPress: translation.toggleTranslation,
  };
}
