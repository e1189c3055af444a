import { useCallback } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Logo from "../../components/Logo";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";
import ActivePill from "./ActivePill";
import TabButton from "./TabButton";

const RAIL_WIDTH = 96;
const RAIL_TAB_HEIGHT = 72;

/** The tabs: a bar along the bottom of each tab's first screen, or a side rail on wide screens. */
export default function TabBar({ state, navigation, insets }) {
  const { direction } = useTranslation();
  const { hasRail } = useLayout();
  const { width } = useWindowDimensions();

  const selectTab = useCallback(
    (tabIndex) => {
      const { routes, index: selectedIndex } = navigation.getState();
      const { key, name } = routes[tabIndex];
      // The focused stack listens to this event and returns to its first screen.
      navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      if (tabIndex !== selectedIndex) navigation.navigate(name);
    },
    [navigation],
  );

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tabIndex={index}
      isSelected={index === state.index}
      onSelect={selectTab}
      className={hasRail ? "h-[72px]" : "min-h-16 flex-1"}
    />
  ));

  if (hasRail) {
    return (
      <View role="navigation" className="flex-row bg-surface">
        <ScrollView
          style={{ width: RAIL_WIDTH, marginTop: insets.top }}
          showsVerticalScrollIndicator={false}
        >
          <View className="h-14 items-center justify-center">
            <Logo size={36} />
          </View>
          <View role="tablist" className="mt-2">
            <ActivePill
              transformName="translateY"
              offset={state.index * RAIL_TAB_HEIGHT}
              tabWidth={RAIL_WIDTH}
            />
            {buttons}
          </View>
        </ScrollView>
        <View className="w-px bg-border" />
      </View>
    );
  }

  if (state.routes[state.index].state?.routes.length > 1) return null;
  const tabWidth = (width - insets.left - insets.right) / state.routes.length;
  const offset = state.index * tabWidth * (direction === "rtl" ? -1 : 1);
  return (
    <View
      role="navigation"
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        <ActivePill transformName="translateX" offset={offset} tabWidth={tabWidth} />
        {buttons}
      </View>
    </View>
  );
}
