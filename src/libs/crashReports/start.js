import Bugsnag from "@bugsnag/expo";
import { configure as configureNetInfo } from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { DEFAULT_CRASH_ENDPOINT } from "../../../common/crashReports";
import { startReporter } from "./reporter";

/** Starts Bugsnag when the build has a key. */
export function startCrashReports() {
  const { apiKey, endpoint } = Constants.expoConfig.extra.bugsnag;
  if (!apiKey) return;
  // Bugsnag subscribes to NetInfo, which by default polls a Google address.
  configureNetInfo({ reachabilityShouldRun: () => false });
  startReporter(Bugsnag, { apiKey, endpoint: endpoint || DEFAULT_CRASH_ENDPOINT });
}
