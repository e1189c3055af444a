import ChevronRight from "lucide-react-native/icons/chevron-right";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import Icon from "../Icon";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";
import StatusPill from "../StatusPill";
import Touchable from "../Touchable";

export default function FormRow({ form, onPress }) {
  const { t } = useTranslation();
  const isClosed = form.state === "closed";
  return (
    <Touchable className="mx-4 mt-3 gap-2 rounded-2xl bg-surface p-4" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={ClipboardList} tone={isClosed ? "muted" : "brand"} />
        <LabelWithHint
          label={form.title}
          hint={form.description || t("questions.count", { count: form.fields.length })}
          numberOfLines={2}
        />
        <Icon icon={ChevronRight} tone="muted" size={18} isDirectional />
      </View>
      {isClosed && <StatusPill label={t("forms.closed")} />}
      {!form.isOwnerActive && <StatusPill tone="warning" label={t("forms.needsOwner")} />}
    </Touchable>
  );
}
