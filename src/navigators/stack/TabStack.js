import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import ForbiddenState from "../../components/ForbiddenState";
import Screen from "../../components/Screen";
import ScreenBoundary from "../../components/ScreenBoundary";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import { applyPendingRelease } from "../../libs/releases";
import { ROUTES } from "./routes";
import Scene, { SCENE_OPTIONS } from "./Scene";

const Stack = createNativeStackNavigator();

function ScreenGate({ minimumRole = "employee", children }) {
  useEffect(() => {
    // Deferred until the navigator has written the new screen's address.
    const timer = setTimeout(applyPendingRelease);
    return () => clearTimeout(timer);
  }, []);
  if (useHasRole(minimumRole)) return <ScreenBoundary>{children}</ScreenBoundary>;
  return (
    <Screen title="Everyhand">
      <ForbiddenState />
    </Screen>
  );
}

/** Each tab's stack holds every screen, so Back always returns to where the user came from. */
export default function TabStack({ initialRouteName }) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCENE_OPTIONS}>
      {ROUTES.map(({ name, component, minimumRole, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          layout={({ children }) => (
            <Scene>
              <ScreenGate minimumRole={minimumRole}>{children}</ScreenGate>
            </Scene>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
