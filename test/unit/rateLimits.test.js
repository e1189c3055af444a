import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createWriteLimiter, MAX_WRITES_PER_MINUTE } from "../../server/lib/rateLimits.js";

const limitWrites = createWriteLimiter();
const sendRequest = (method, userId, next = () => {}) =>
  limitWrites({ method, user: { id: userId } }, {}, next);

for (let count = 0; count < MAX_WRITES_PER_MINUTE; count += 1) await sendRequest("POST", "busy");

test("a write beyond the limit gets 429", async () => {
  await assert.rejects(sendRequest("POST", "busy"), { status: 429 });
});

test("a user at the limit can still read", async () => {
  const next = mock.fn();
  await sendRequest("GET", "busy", next);
  assert.equal(next.mock.callCount(), 1);
});

test("one user's limit leaves others free to write", async () => {
  const next = mock.fn();
  await sendRequest("POST", "other", next);
  assert.equal(next.mock.callCount(), 1);
});
