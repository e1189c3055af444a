import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import QueryState from "../components/QueryState";
import { CurrentUserContext, useCurrentUserQuery } from "../hooks/people/useCurrentUser";
import useInterfaceLanguage from "../hooks/useInterfaceLanguage";
import NewPasswordScreen from "../screens/auth/NewPasswordScreen";
import SignedInNavigator from "./SignedInNavigator";
import SignedOutNavigator from "./SignedOutNavigator";

/** Keeps the splash screen up until the interface text for `user` has loaded. */
function LanguageGate({ user, children }) {
  const isReady = useInterfaceLanguage(user);
  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);
  return isReady ? children : null;
}

function SignedInRoot() {
  const query = useCurrentUserQuery();
  return (
    <LanguageGate user={query.data}>
      <QueryState query={query}>
        {(user) => (
          <CurrentUserContext value={user}>
            {user.mustChangePassword ? <NewPasswordScreen /> : <SignedInNavigator />}
          </CurrentUserContext>
        )}
      </QueryState>
    </LanguageGate>
  );
}

export default function RootNavigator() {
  const status = useSelector((state) => state.session.status);
  return (
    <View className="flex-1 bg-background">
      {status === "signedIn" && <SignedInRoot />}
      {status === "signedOut" && (
        <LanguageGate>
          <SignedOutNavigator />
        </LanguageGate>
      )}
    </View>
  );
}
