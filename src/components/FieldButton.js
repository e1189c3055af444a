import ChevronDown from "lucide-react-native/icons/chevron-down";
import { joinClasses } from "../helpers/classNames";
import useTranslation from "../hooks/useTranslation";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Looks like a text field, and opens a picker. `text` is the current choice, if there is one. */
export default function FieldButton({ label, text, icon = ChevronDown, hasError, ...props }) {
  const { t } = useTranslation();
  const displayText = text || t("common.choose");
  return (
    <Touchable
      aria-label={`${label}: ${displayText}`}
      className={joinClasses(
        "min-h-12 flex-row items-center gap-2 rounded-full border bg-field px-4",
        hasError ? "border-danger" : "border-border",
      )}
      {...props}
    >
      <AppText tone={text ? "content" : "muted"} numberOfLines={1} className="flex-1">
        {displayText}
      </AppText>
      <Icon icon={icon} tone="muted" size={18} />
    </Touchable>
  );
}
