import { memo } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import CountBadge from "../../components/CountBadge";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import useTranslation from "../../hooks/useTranslation";
import { TAB_ROUTES } from "../stack/routes";

const useNoBadge = () => 0;

function TabButton({ tabIndex, isSelected, onSelect, className }) {
  const { t } = useTranslation();
  const { icon, labelKey, useBadgeCount = useNoBadge } = TAB_ROUTES[tabIndex].tab;
  const badgeCount = useBadgeCount();
  const label = t(labelKey);
  const tone = isSelected ? "brand" : "muted";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t("common.labelWithNew", { label, number: badgeCount }) : label}
      onPress={() => onSelect(tabIndex)}
      className={`flex-col-reverse items-center justify-end gap-0.5 rounded-2xl pt-2 ${className}`}
    >
      {/* Before the badge, so that the visible text has the order of the accessible name. */}
      <AppText
        variant={isSelected ? "tag" : "caption"}
        tone={tone}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
      <View className="h-8 w-14 items-center justify-center">
        <Icon icon={icon} tone={tone} />
        <CountBadge count={badgeCount} className="absolute -top-1 start-8" />
      </View>
    </Touchable>
  );
}

export default memo(TabButton);
