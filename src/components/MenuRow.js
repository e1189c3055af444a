import ChevronRight from "lucide-react-native/icons/chevron-right";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import IconTile from "./IconTile";
import LabelWithHint from "./LabelWithHint";
import Touchable from "./Touchable";

export default function MenuRow({ icon, label, hint, count, isDestructive, onPress }) {
  return (
    <Touchable
      className="min-h-16 flex-row items-center gap-3 bg-surface px-4 py-3"
      onPress={onPress}
    >
      <IconTile icon={icon} tone={isDestructive ? "danger" : "brand"} />
      <LabelWithHint label={label} hint={hint} tone={isDestructive ? "danger" : "content"} />
      <CountBadge count={count} />
      {!isDestructive && <Icon icon={ChevronRight} tone="muted" size={18} isDirectional />}
    </Touchable>
  );
}
