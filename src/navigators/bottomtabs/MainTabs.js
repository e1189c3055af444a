import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import usePushService from "../../hooks/notifications/usePushService";
import useSearchShortcut from "../../hooks/search/useSearchShortcut";
import useLayout from "../../hooks/useLayout";
import { getTabName, TAB_ROUTES } from "../stack/routes";
import TabStack from "../stack/TabStack";
import useBackgroundWork from "../useBackgroundWork";
import TabBar from "./TabBar";
import TabLayout from "./TabLayout";

const Tabs = createBottomTabNavigator();
// "history" drops an earlier visit to a tab, which would overwrite an entry of the browser's history.
const BACK_BEHAVIOR = Platform.OS === "web" ? "fullHistory" : "history";
const SIDE_EDGES = ["left", "right"];

const renderLayout = (props) => <TabLayout {...props} />;
const renderTabBar = (props) => <TabBar {...props} />;

export default function MainTabs() {
  const { hasRail } = useLayout();
  useBackgroundWork();
  usePushService();
  useSearchShortcut();
  return (
    <SafeAreaView edges={SIDE_EDGES} className="flex-1 bg-surface">
      <Tabs.Navigator
        layout={renderLayout}
        tabBar={renderTabBar}
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{ headerShown: false, tabBarPosition: hasRail ? "left" : "bottom" }}
      >
        {TAB_ROUTES.map(({ name }) => (
          <Tabs.Screen key={name} name={getTabName(name)}>
            {() => <TabStack initialRouteName={name} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </SafeAreaView>
  );
}
