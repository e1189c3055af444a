import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useHasBeenTrue from "../../hooks/useHasBeenTrue";
import useLayout from "../../hooks/useLayout";
import TabBar from "./TabBar";

function TabPanel({ descriptor, isSelected }) {
  const isVisited = useHasBeenTrue(isSelected);
  if (!isVisited) return null;
  return (
    <View aria-hidden={!isSelected} className={`absolute inset-0 ${isSelected ? "z-0" : "-z-10"}`}>
      {descriptor.render()}
    </View>
  );
}

/**
 * Replaces the navigator's own view, which toggles `pointerEvents` on each tab. react-native-web
 * implements that with a `> *` rule, so the browser would restyle every element of the new tab.
 */
export default function TabLayout({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  // The bar stays first in the DOM, because moving the screens would reset their scroll offsets.
  return (
    <View className={hasRail ? "flex-1 flex-row" : "flex-1 flex-col-reverse"}>
      <TabBar state={state} navigation={navigation} insets={insets} />
      <View className="flex-1 overflow-hidden">
        {state.routes.map(({ key }, index) => (
          <TabPanel key={key} descriptor={descriptors[key]} isSelected={index === state.index} />
        ))}
      </View>
    </View>
  );
}
