import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import Avatar from "../Avatar";
import Icon from "../Icon";
import LabelWithHint from "../LabelWithHint";
import Touchable from "../Touchable";

export default function ProfileRow({ onPress }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Touchable className="flex-row items-center gap-3 rounded-2xl bg-surface p-4" onPress={onPress}>
      <Avatar person={user} size={56} />
      <LabelWithHint
        variant="heading"
        label={user.displayName}
        hint={t("more.profileHint")}
        numberOfLines={2}
      />
      <Icon icon={ChevronRight} tone="muted" size={18} isDirectional />
    </Touchable>
  );
}
