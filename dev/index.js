import { registerRootComponent } from "expo";
import App from "../App";
import { createLocalPushService } from "./localPushService";

// EXPO_PUBLIC_PUSH_SERVICE is "local", the default, or "none".
const pushService =
  process.env.EXPO_PUBLIC_PUSH_SERVICE === "none" ? undefined : createLocalPushService();

function DevApp() {
  return <App pushService={pushService} />;
}

registerRootComponent(DevApp);
