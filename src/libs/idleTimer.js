import { IDLE_TIMEOUT_MINUTES } from "../../common/auth.js";

export const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;
export const WARNING_DURATION_MS = 60_000;
export const HEARTBEAT_INTERVAL_MS = 60_000;
const CHECK_INTERVAL_MS = 1000;

/**
 * Measures the time since the last `recordInput()`. It calls `onWarningChange(isWarning)` around the
 * last minute, `onTimeout()` once at its end, and `onHeartbeat()` at most once a minute on input.
 * It compares clock times, because timers stand still while the device sleeps.
 */
export function startIdleTimer({ onHeartbeat, onWarningChange, onTimeout }) {
  let lastInputTime = Date.now();
  let lastHeartbeatTime = lastInputTime;
  let isWarning = false;
  let isStopped = false;
  const interval = setInterval(checkIdleTime, CHECK_INTERVAL_MS);

  function setWarning(shouldWarn) {
    if (shouldWarn !== isWarning) onWarningChange(shouldWarn);
    isWarning = shouldWarn;
  }

  function stop() {
    isStopped = true;
    clearInterval(interval);
    setWarning(false);
  }

  function checkIdleTime() {
    if (isStopped) return;
    const remainingMs = lastInputTime + IDLE_TIMEOUT_MS - Date.now();
    if (remainingMs > 0) return setWarning(remainingMs <= WARNING_DURATION_MS);
    stop();
    onTimeout();
  }

  function recordInput() {
    // The input that wakes the device must not extend a session that has already timed out.
    checkIdleTime();
    if (isStopped) return;
    lastInputTime = Date.now();
    setWarning(false);
    if (lastInputTime - lastHeartbeatTime < HEARTBEAT_INTERVAL_MS) return;
    lastHeartbeatTime = lastInputTime;
    onHeartbeat();
  }

  return { recordInput, stop };
}
