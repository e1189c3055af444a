import { isRefusal } from "../../api/errors.js";
import { createWriteQueue } from "./createWriteQueue.js";

// A write that keeps causing a server error must not block its order key for ever.
const MAX_INTERNAL_ERRORS = 5;

/**
 * Sends persisted writes until the server accepts or refuses each. Writes with the same `orderKey`
 * go one at a time, in order; different keys are independent.
 *
 * - `sendWrite(write, signal)` and `uploadFile(file, signal)` reject with an ApiError.
 * - `runExclusive(name, task)` keeps two browser tabs from sending the same order key.
 * - `onChange(writes)` reports the queue. `onSettled(write, outcome)` reports each attempt, with
 *   `outcome.state` "sent", "failed", "pending", or "removed" when another tab finished it.
 */
export function createOutbox(options) {
  const { store, fileStore, sendWrite, uploadFile, runExclusive, getRetryDelay } = options;
  const { onChange, onSettled } = options;
  const queue = createWriteQueue({ store, fileStore, onChange: () => onChange(queue.getWrites()) });
  const activeKeys = new Set();
  const backoffByKey = new Map();
  const abortControllersById = new Map();
  let isRunning = false;

  const findNextWrite = (orderKey) =>
    queue.getWrites().find((write) => write.orderKey === orderKey && write.state === "pending");

  async function deliverWrite(write, signal) {
    const uploadedFileIds = [...write.uploadedFileIds];
    for (const file of write.files) {
      if (uploadedFileIds.includes(file.id)) continue;
      await uploadFile(await fileStore.load(file), signal);
      uploadedFileIds.push(file.id);
      await queue.update(write.id, { uploadedFileIds: [...uploadedFileIds] });
    }
    try {
      return await sendWrite(write, signal);
    } catch (error) {
      // The repeat of a DELETE whose response was lost finds nothing left to delete.
      if (write.request.method === "DELETE" && error.status === 404) return undefined;
      throw error;
    }
  }

  /** Sends `write` once. Throws when the attempt should be repeated later. */
  async function attemptWrite(write) {
    const abortController = new AbortController();
    abortControllersById.set(write.id, abortController);
    try {
      const result = await deliverWrite(write, abortController.signal);
      onSettled(write, { state: "sent", result });
      await queue.remove(write.id);
    } catch (error) {
      if (abortController.signal.aborted) return;
      const internalErrorCount = (write.internalErrorCount ?? 0) + (error.status === 500 ? 1 : 0);
      if (isRefusal(error) || internalErrorCount >= MAX_INTERNAL_ERRORS) {
        if (write.isDisposable) await queue.remove(write.id);
        else await queue.update(write.id, { state: "failed", error: error.toJSON() });
        onSettled(write, { state: "failed", error });
        return;
      }
      if (error.status === 500) await queue.update(write.id, { internalErrorCount });
      onSettled(write, { state: "pending" });
      throw error;
    } finally {
      abortControllersById.delete(write.id);
    }
  }

  async function reloadWrites() {
    for (const write of await queue.reload()) onSettled(write, { state: "removed" });
  }

  function scheduleRetry(orderKey) {
    const failureCount = backoffByKey.get(orderKey)?.failureCount ?? 0;
    const backoff = { failureCount: failureCount + 1 };
    backoff.timer = setTimeout(() => {
      backoff.timer = undefined;
      sendPendingWrites();
    }, getRetryDelay(failureCount));
    backoffByKey.set(orderKey, backoff);
  }

  async function drainOrderKey(orderKey) {
    activeKeys.add(orderKey);
    try {
      await runExclusive(orderKey, async () => {
        await reloadWrites();
        while (isRunning && findNextWrite(orderKey)) {
          await attemptWrite(findNextWrite(orderKey));
          backoffByKey.delete(orderKey);
        }
      });
    } catch {
      if (isRunning) scheduleRetry(orderKey);
    } finally {
      activeKeys.delete(orderKey);
    }
    // Picks up a write that was added while the lock was being released.
    sendPendingWrites();
  }

  function sendPendingWrites() {
    if (!isRunning) return;
    for (const { orderKey, state } of queue.getWrites()) {
      const isBusy = activeKeys.has(orderKey) || backoffByKey.get(orderKey)?.timer;
      if (state === "pending" && !isBusy) drainOrderKey(orderKey);
    }
  }

  function clearBackoffs() {
    for (const { timer } of backoffByKey.values()) clearTimeout(timer);
    backoffByKey.clear();
  }

  return {
    getWrites: queue.getWrites,
    async load() {
      await reloadWrites();
      sendPendingWrites();
    },
    /** Starts or pauses sending. An attempt in flight runs to its end. */
    setRunning(value) {
      isRunning = value;
      clearBackoffs();
      sendPendingWrites();
    },
    /** Stops sending and aborts the attempts in flight. The writes stay in the store. */
    close() {
      isRunning = false;
      clearBackoffs();
      for (const abortController of abortControllersById.values()) abortController.abort();
    },
    /** Resolves once `write` and its files are persisted. */
    async enqueue(write) {
      await queue.add(write);
      sendPendingWrites();
    },
    async retry(id) {
      // The server deletes files that stay unattached, so they are uploaded again.
      await queue.update(id, {
        state: "pending",
        error: null,
        internalErrorCount: 0,
        uploadedFileIds: [],
      });
      clearBackoffs();
      sendPendingWrites();
    },
    async discard(id) {
      await queue.remove(id);
      abortControllersById.get(id)?.abort();
    },
  };
}
