import { CommonActions, useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { ADMIN_OVERVIEW, ADMIN_SECTIONS } from "../../constants/adminSections";
import { END_BORDER } from "../../constants/borders";
import { joinClasses } from "../../helpers/classNames";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

/** Replaces everything above the overview, so that switching sections does not grow the stack. */
function createSectionAction(state, screen) {
  const overviewIndex = state.routes.findIndex(({ name }) => name === ADMIN_OVERVIEW.screen);
  if (overviewIndex < 0) return CommonActions.navigate(screen);
  const routes = state.routes.slice(0, overviewIndex + 1);
  if (screen !== ADMIN_OVERVIEW.screen) routes.push({ name: screen });
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export default function SectionNavigation({ currentScreen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderSection({ screen, icon, labelKey }) {
    const isCurrent = screen === currentScreen;
    return (
      <Touchable
        key={screen}
        aria-current={isCurrent ? "page" : undefined}
        className={joinClasses(
          "min-h-11 flex-row items-center gap-3 rounded-xl px-3",
          isCurrent ? "bg-tint" : "bg-surface",
        )}
        onPress={() => navigation.dispatch((state) => createSectionAction(state, screen))}
      >
        <Icon icon={icon} tone={isCurrent ? "brand" : "muted"} size={20} />
        <AppText
          variant={isCurrent ? "strong" : "body"}
          tone={isCurrent ? "brand" : "content"}
          className="flex-1"
        >
          {t(labelKey)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t("admin.title")}
      className="w-56 border-border bg-surface"
      style={END_BORDER}
    >
      <ScrollView contentContainerClassName="gap-1 p-3">
        {[ADMIN_OVERVIEW, ...ADMIN_SECTIONS].map(renderSection)}
      </ScrollView>
    </View>
  );
}
