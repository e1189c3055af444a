import { useState } from "react";
import AppNavigationContainer from "./AppNavigationContainer";
import MainTabs from "./bottomtabs/MainTabs";
import { clearLaunchUrl, getLaunchState, SIGNED_IN_LINKING } from "./linking";

export default function SignedInNavigator() {
  const [initialState] = useState(getLaunchState);
  return (
    <AppNavigationContainer
      linking={SIGNED_IN_LINKING}
      initialState={initialState}
      onReady={clearLaunchUrl}
    >
      <MainTabs />
    </AppNavigationContainer>
  );
}
