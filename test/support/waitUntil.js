import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil(condition, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${condition}`);
}
