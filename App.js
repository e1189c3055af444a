import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import "./src/assets/theme/global.css";
import IdleSignOutArea from "./src/components/auth/IdleSignOutArea";
import PlatformRoot from "./src/components/PlatformRoot";
import RootBoundary from "./src/components/RootBoundary";
import ToastHost from "./src/components/ToastHost";
import { monitorConnection } from "./src/libs/connection";
import { PushServiceContext } from "./src/libs/pushService";
import { queryClient } from "./src/libs/queryClient";
import { restoreSession } from "./src/libs/session";
import { clearLaunchUrl } from "./src/navigators/linking";
import RootNavigator from "./src/navigators/RootNavigator";
import { store } from "./src/redux/store";

const FONTS = {
  "Manrope-Medium": require("./assets/fonts/Manrope-Medium.ttf"),
  "Manrope-Bold": require("./assets/fonts/Manrope-Bold.ttf"),
};

preventAutoHideAsync();

/** `pushService` is optional; src/libs/pushService.js describes it. */
export default function App({ pushService }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  // Browsers swap a font in when it arrives; phones need it before the first text is measured.
  const canRenderText = hasFonts || Boolean(fontError) || Platform.OS === "web";

  useEffect(() => {
    restoreSession();
    return monitorConnection();
  }, []);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <PlatformRoot>
            <StatusBar style="auto" />
            <PushServiceContext value={pushService}>
              <IdleSignOutArea>
                <RootBoundary onReset={clearLaunchUrl}>
                  {canRenderText && <RootNavigator />}
                </RootBoundary>
              </IdleSignOutArea>
            </PushServiceContext>
            <ToastHost />
          </PlatformRoot>
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}
