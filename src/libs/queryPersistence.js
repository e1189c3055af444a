import { isAccessError } from "../api/errors.js";

// Browsers store about 5 million characters and Android 6 MB; the rest is kept for the outbox.
export const MAX_CACHE_LENGTH = 2_000_000;
// Android cannot read a row above 2 MB, and a character takes up to three bytes.
const MAX_ENTRY_LENGTH = 600_000;
const SAVE_DELAY_MS = 200;
// Entries of another version are dropped; the server has all of their data.
const FORMAT_VERSION = 1;

const measureLength = (value) => JSON.stringify(value).length;

/** Keeps the leading pages of an infinite query that fit in one entry. */
function trimPages(data) {
  if (!data?.pages) return data;
  let length = 0;
  const pages = data.pages.filter((page) => (length += measureLength(page)) < MAX_ENTRY_LENGTH / 2);
  const pageCount = Math.max(pages.length, 1);
  return {
    ...data,
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}

/**
 * Restores `queryClient` from `store`, then saves each query as it changes and evicts the least
 * recently saved ones beyond MAX_CACHE_LENGTH, except `pinnedHash`. Resolves to a stop function.
 */
export async function persistQueries(queryClient, store, pinnedHash) {
  const queryCache = queryClient.getQueryCache();
  // In order of saving, oldest first.
  const lengthByHash = new Map();
  const changedHashes = new Set();
  let saveTimer;
  let lastSave = Promise.resolve();

  async function removeEntry(queryHash) {
    lengthByHash.delete(queryHash);
    await store.remove(queryHash);
  }

  async function evictEntries(requiredLength) {
    let totalLength = [...lengthByHash.values()].reduce((sum, length) => sum + length, 0);
    for (const [queryHash, length] of lengthByHash) {
      if (totalLength + requiredLength <= MAX_CACHE_LENGTH) return;
      if (queryHash === pinnedHash) continue;
      totalLength -= length;
      await removeEntry(queryHash);
    }
  }

  async function saveEntry(queryHash) {
    const query = queryCache.get(queryHash);
    if (query?.state.data === undefined || isAccessError(query.state.error)) {
      return removeEntry(queryHash);
    }
    const entry = {
      formatVersion: FORMAT_VERSION,
      queryHash,
      queryKey: query.queryKey,
      updatedAt: query.state.dataUpdatedAt,
      data: trimPages(query.state.data),
    };
    const length = measureLength(entry);
    if (length > MAX_ENTRY_LENGTH) return removeEntry(queryHash);
    lengthByHash.delete(queryHash);
    await evictEntries(length);
    await store.set(queryHash, entry);
    lengthByHash.set(queryHash, length);
  }

  async function saveChangedEntries() {
    for (const queryHash of changedHashes) {
      changedHashes.delete(queryHash);
      // A full disk only makes the offline copy older, so it must not disturb the app.
      await saveEntry(queryHash).catch(() => {});
    }
  }

  function scheduleSave({ type, action, query }) {
    const hasResult = type === "updated" && ["success", "error"].includes(action.type);
    if (query.meta?.isEphemeral || !(hasResult || type === "removed")) return;
    changedHashes.add(query.queryHash);
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      lastSave = lastSave.then(saveChangedEntries);
    }, SAVE_DELAY_MS);
  }

  const entries = (await store.getValues()).sort(
    (first, second) => first.updatedAt - second.updatedAt,
  );
  for (const entry of entries) {
    if (entry.formatVersion === FORMAT_VERSION) {
      queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
      lengthByHash.set(entry.queryHash, measureLength(entry));
    } else {
      await store.remove(entry.queryHash);
    }
  }
  await evictEntries(0);
  const unsubscribe = queryCache.subscribe(scheduleSave);

  return async function stopPersisting() {
    unsubscribe();
    clearTimeout(saveTimer);
    changedHashes.clear();
    await lastSave;
  };
}
