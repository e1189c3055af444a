import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { sendPublicRequest } from "../api/client";
import { getRetryDelay } from "../helpers/backoff";
import { store } from "../redux/store";

const PROBE_TIMEOUT_MS = 5000;

export const isOnline = () => store.getState().connection.isOnline;

/** Updates the connection state. The API client records the outcome, so an error needs no handling. */
export function probeServer() {
  return sendPublicRequest({ url: "/health", timeout: PROBE_TIMEOUT_MS }).catch(() => {});
}

/**
 * Tracks whether the server is reachable, and returns a function that stops. Only requests decide
 * that, because the system also reports a connection on Wi-Fi that reaches nothing.
 */
export function monitorConnection() {
  let probeTimer;

  function scheduleProbe(failureCount) {
    clearTimeout(probeTimer);
    if (isOnline()) return;
    probeTimer = setTimeout(
      () => probeServer().then(() => scheduleProbe(failureCount + 1)),
      getRetryDelay(failureCount),
    );
  }

  // Replaces React Query's own listener, which trusts the browser's online events.
  onlineManager.setEventListener(() => undefined);
  const unsubscribeStore = store.subscribe(() => {
    if (onlineManager.isOnline() === isOnline()) return;
    onlineManager.setOnline(isOnline());
    scheduleProbe(0);
  });
  const networkSubscription = addNetworkStateListener(probeServer);
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") probeServer();
  });

  return () => {
    clearTimeout(probeTimer);
    unsubscribeStore();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
