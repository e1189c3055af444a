import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import Spinner from "../Spinner";
import Touchable from "../Touchable";
import createTranslateAction from "./createTranslateAction";

/**
 * Translate and Show original for a result of `useTranslatedContent`, with the machine-translation
 * mark and the failure message. `tone` colours all of it, such as "on-bubble". `isHiddenWhenIdle`
 * is for an item whose Translate is in an action sheet.
 */
export default function TranslateButton({ translation, tone, isHiddenWhenIdle, className }) {
  const { t } = useTranslation();
  const { isTranslated, isLoading, hasFailed } = translation;
  const action = createTranslateAction(translation);
  const isIdle = !isTranslated && !isLoading && !hasFailed;
  if (!action || (isIdle && isHiddenWhenIdle)) return null;

  return (
    <View className={joinClasses("flex-row flex-wrap items-center gap-x-3", className)}>
      <Touchable
        aria-label={action.label}
        aria-busy={isLoading}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-lg"
        onPress={action.onPress}
      >
        <View className="h-5 w-5 items-center justify-center">
          {isLoading ? (
            <Spinner tone={tone ?? "brand"} />
          ) : (
            <Icon icon={action.icon} tone={tone ?? "brand"} size={18} />
          )}
        </View>
        <AppText variant="label" tone={tone ?? "brand"} className="shrink">
          {action.label}
        </AppText>
      </Touchable>
      {isTranslated && (
        <AppText variant="caption" tone={tone ?? "muted"} className="shrink">
          {t("translation.machineTranslation")}
        </AppText>
      )}
      {hasFailed && (
        <AppText role="alert" variant="small" tone={tone ?? "danger"} className="shrink">
          {t("errors.translation_unavailable")}
        </AppText>
      )}
    </View>
  );
}
