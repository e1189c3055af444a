import assert from "node:assert/strict";
import { test } from "node:test";
import {
  HEARTBEAT_INTERVAL_MS,
  IDLE_TIMEOUT_MS,
  startIdleTimer,
  WARNING_DURATION_MS,
} from "../../src/libs/idleTimer.js";

function startRecordedTimer(context, apis = ["Date", "setInterval"]) {
  context.mock.timers.enable({ apis });
  const events = [];
  const timer = startIdleTimer({
    onHeartbeat: () => events.push("heartbeat"),
    onWarningChange: (isWarning) => events.push(isWarning ? "warning shown" : "warning hidden"),
    onTimeout: () => events.push("timeout"),
  });
  context.after(timer.stop);
  return { ...timer, events, advanceTime: (durationMs) => context.mock.timers.tick(durationMs) };
}

test("the timer warns and then times out once", (context) => {
  const { events, advanceTime } = startRecordedTimer(context);
  advanceTime(IDLE_TIMEOUT_MS - WARNING_DURATION_MS);
  advanceTime(IDLE_TIMEOUT_MS);
  assert.deepEqual(events, ["warning shown", "warning hidden", "timeout"]);
});

test("continuous input gives one heartbeat an interval and no timeout", (context) => {
  const { events, advanceTime, recordInput } = startRecordedTimer(context);
  for (let inputCount = 0; inputCount < 200; inputCount += 1) {
    advanceTime(HEARTBEAT_INTERVAL_MS / 10);
    recordInput();
  }
  assert.deepEqual(events, Array(20).fill("heartbeat"));
});

test("input after the device slept past the timeout does not extend the session", (context) => {
  const { events, advanceTime, recordInput } = startRecordedTimer(context, ["Date"]);
  advanceTime(IDLE_TIMEOUT_MS);
  recordInput();
  assert.deepEqual(events, ["timeout"]);
});
