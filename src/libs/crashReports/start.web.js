import { fetchServerConfig } from "../../api/auth";
import { startReporter } from "./reporter";

/** Downloads and starts Bugsnag when the server has a key, so one web build serves any server. */
export async function startCrashReports() {
  try {
    const { crashReports } = await fetchServerConfig();
    if (!crashReports) return;
    const { default: Bugsnag } = await import("@bugsnag/browser");
    startReporter(Bugsnag, {
      ...crashReports,
      generateAnonymousId: false,
      trackInlineScripts: false,
    });
  } catch {
    // A page that opens without a connection sends no reports.
  }
}
