const MIN_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff with jitter, so that a whole site does not retry at the same moment. */
export function getRetryDelay(failureCount) {
  const delay = Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
