import ShieldCheck from "lucide-react-native/icons/shield-check";
import User from "lucide-react-native/icons/user";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Notice from "../Notice";

/** Says whether `survey` is anonymous, and who will read the answers. */
export default function AnonymityNotice({ survey: { anonymous, showResults } }) {
  const { t } = useTranslation();
  const tone = anonymous ? "success" : "info";
  return (
    <Notice
      tone={tone}
      icon={anonymous ? ShieldCheck : User}
      message={anonymous ? t("surveys.anonymousNotice") : t("surveys.namedNotice")}
    >
      {showResults && <AppText tone={tone}>{t("surveys.sharedResultsNotice")}</AppText>}
    </Notice>
  );
}
