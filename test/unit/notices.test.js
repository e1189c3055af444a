import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { DEFAULT_NOTICE_SETTINGS, isNoticeAllowed } from "../../common/notifications.js";

const MINUTES_PER_DAY = 24 * 60;
const MESSAGE = { kind: "message", target: { type: "chat" } };

const formatMinute = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);

test("quiet hours cover exactly their duration, also across midnight", () => {
  const minute = fc.nat(MINUTES_PER_DAY - 1);
  fc.assert(
    fc.property(minute, minute, minute, (start, duration, elapsed) => {
      const quietHours = { start: formatMinute(start), end: formatMinute(start + duration) };
      const settings = { ...DEFAULT_NOTICE_SETTINGS, quietHours };
      assert.equal(
        isNoticeAllowed(settings, MESSAGE, formatMinute(start + elapsed)),
        elapsed >= duration,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("muting messages leaves mentions in chats on", () => {
  const settings = { ...DEFAULT_NOTICE_SETTINGS, mutedCategories: ["messages"] };
  assert.equal(isNoticeAllowed(settings, MESSAGE, "12:00"), false);
  assert.equal(isNoticeAllowed(settings, { ...MESSAGE, kind: "mention" }, "12:00"), true);
});
