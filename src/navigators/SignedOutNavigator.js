import { createNativeStackNavigator } from "@react-navigation/native-stack";
import SignInScreen from "../screens/auth/SignInScreen";
import AppNavigationContainer from "./AppNavigationContainer";
import { createSignedOutLinking } from "./linking";

const Stack = createNativeStackNavigator();
const ROUTES = [{ name: "SignIn", path: "sign-in", component: SignInScreen }];
const LINKING = createSignedOutLinking(ROUTES);

export default function SignedOutNavigator() {
  return (
    <AppNavigationContainer linking={LINKING}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTES.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
