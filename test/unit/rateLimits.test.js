import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createRequestLimiter, MAX_REQUESTS_PER_MINUTE } from "../../server/lib/rateLimits.js";

const limitRequests = createRequestLimiter();
const sendRequest = (method, userId, next = () => {}) =>
  limitRequests({ method, user: { id: userId } }, {}, next);

for (let count = 0; count < MAX_REQUESTS_PER_MINUTE; count += 1) {
  await sendRequest("POST", "writer");
  await sendRequest("GET", "reader");
}

test("a write beyond the limit gets 429", async () => {
  await assert.rejects(sendRequest("POST", "writer"), { status: 429 });
});

test("a read beyond the limit gets 429", async () => {
  await assert.rejects(sendRequest("GET", "reader"), { status: 429 });
});

test("a user at the write limit can still read", async () => {
  const next = mock.fn();
  await sendRequest("GET", "writer", next);
  assert.equal(next.mock.callCount(), 1);
});

test("one user's limit leaves others free to write", async () => {
  const next = mock.fn();
  await sendRequest("POST", "other", next);
  assert.equal(next.mock.callCount(), 1);
});
