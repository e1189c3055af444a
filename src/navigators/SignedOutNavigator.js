import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ScreenBoundary from "../components/ScreenBoundary";
import SignInScreen from "../screens/auth/SignInScreen";
import AppNavigationContainer from "./AppNavigationContainer";
import { createSignedOutLinking } from "./linking";
import { FORGOT_PASSWORD_ROUTE } from "./stack/authRoutes";

const Stack = createNativeStackNavigator();
const ROUTES = [
  { name: "SignIn", path: "sign-in", component: SignInScreen },
  FORGOT_PASSWORD_ROUTE,
];
const LINKING = createSignedOutLinking(ROUTES);

export default function SignedOutNavigator() {
  return (
    <AppNavigationContainer linking={LINKING}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        {ROUTES.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
