import { registerRootComponent } from "expo";
import App from "./App";
import { startCrashReports } from "./src/libs/crashReports/start";
import { watchReleases } from "./src/libs/releases";

startCrashReports();
registerRootComponent(App);
watchReleases();
