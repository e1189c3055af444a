import { setTimeout as sleep } from "node:timers/promises";
import { createApiClient } from "../../dev/apiClient.js";

export const RETRY_DELAY_MS = 250;
export const UNAVAILABLE_STATUS = 503;

/** Returns `sendRequest(method, path, body)`, which repeats a request like the app's outbox. */
export function createRequestSender(cluster, user, signal) {
  return async function sendRequest(method, path, body) {
    for (let attemptIndex = 0; ; attemptIndex += 1) {
      const api = createApiClient(cluster.getUrl(user.index + attemptIndex), user.token);
      const response = await api.request(method, path, body).catch(() => null);
      if (response && response.status !== UNAVAILABLE_STATUS) return response;
      await sleep(RETRY_DELAY_MS, null, { signal });
    }
  };
}
