import assert from "node:assert/strict";
import { afterEach, mock, test } from "node:test";
import { QueryObserver } from "@tanstack/react-query";
import { invalidateChangedQueries } from "../../src/libs/invalidateChangedQueries.js";
import { queryClient } from "../../src/libs/queryClient.js";

const queryKey = ["news", "feed"];

afterEach(() => queryClient.clear());

/** Observes a fresh query, as an open screen does, and returns the mock of its `queryFn`. */
function observeQuery(context) {
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const queryFn = mock.fn(async () => "new");
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, initialData: "old" });
  context.after(observer.subscribe(() => {}));
  return queryFn.mock;
}

test("a change without maxDelayMs refetches at once", (context) => {
  const fetches = observeQuery(context);
  invalidateChangedQueries({ queryKey });
  assert.equal(fetches.callCount(), 1);
});

test("a change with maxDelayMs refetches within that time", async (context) => {
  const fetches = observeQuery(context);
  const invalidation = invalidateChangedQueries({ queryKey, maxDelayMs: 4000 });
  assert.equal(fetches.callCount(), 0);
  context.mock.timers.tick(4000);
  await invalidation;
  assert.equal(fetches.callCount(), 1);
});

test("a change with maxDelayMs marks the query as stale at once", (context) => {
  observeQuery(context);
  invalidateChangedQueries({ queryKey, maxDelayMs: 4000 });
  assert.equal(queryClient.getQueryState(queryKey).isInvalidated, true);
});
