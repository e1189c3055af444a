import { useRoute } from "@react-navigation/native";
import { View } from "react-native";
import useLayout from "../../hooks/useLayout";
import Screen from "../Screen";
import SectionNavigation from "./SectionNavigation";

/** A Screen with the console's sections beside it. A detail screen names its `section`'s screen. */
export default function ConsoleScreen({ section, children, ...screenProps }) {
  const route = useRoute();
  const { isWide } = useLayout();
  return (
    <Screen {...screenProps}>
      <View className="flex-1 flex-row">
        {isWide && <SectionNavigation currentScreen={section ?? route.name} />}
        <View className="flex-1">{children}</View>
      </View>
    </Screen>
  );
}
