import assert from "node:assert/strict";
import { test } from "node:test";
import { hashKey, QueryClient } from "@tanstack/react-query";
import { ApiError, ERRORS } from "../../common/errors.js";
import { createMemoryBackend, createStore } from "../../src/libs/keyValueStore.js";
import { MAX_CACHE_LENGTH, persistQueries } from "../../src/libs/queryPersistence.js";
import { waitUntil } from "../support/waitUntil.js";

async function startPersisting(store = createStore(createMemoryBackend(), "")) {
  const queryClient = new QueryClient();
  await persistQueries(queryClient, store, hashKey(["me"]));

  async function saveQuery(queryKey, data) {
    queryClient.setQueryData(queryKey, data);
    await waitUntil(() => store.get(hashKey(queryKey)));
  }

  return { queryClient, store, saveQuery };
}

async function exceedCacheLimit({ queryClient, saveQuery }) {
  for (let index = 0; index < 10; index += 1)
    queryClient.setQueryData([index], "x".repeat(400_000));
  await saveQuery(["last"], "x");
}

test("a saved query is restored", async () => {
  const { store, saveQuery } = await startPersisting();
  await saveQuery(["post"], { title: "Hello" });
  const { queryClient } = await startPersisting(store);
  assert.deepEqual(queryClient.getQueryData(["post"]), { title: "Hello" });
});

test("the stored cache stays within its size limit", async () => {
  const cache = await startPersisting();
  await exceedCacheLimit(cache);
  assert.ok(JSON.stringify(await cache.store.getValues()).length <= MAX_CACHE_LENGTH);
});

test("the pinned query is never evicted", async () => {
  const cache = await startPersisting();
  await cache.saveQuery(["me"], { id: 1 });
  await exceedCacheLimit(cache);
  assert.deepEqual((await cache.store.get(hashKey(["me"]))).data, { id: 1 });
});

test("a query that now answers 404 leaves the store", async () => {
  const { queryClient, store, saveQuery } = await startPersisting();
  await saveQuery(["post"], { title: "Hello" });
  await queryClient.prefetchQuery({
    queryKey: ["post"],
    queryFn: () => Promise.reject(new ApiError(ERRORS.not_found)),
  });
  assert.ok(await waitUntil(async () => (await store.getValues()).length === 0));
});
