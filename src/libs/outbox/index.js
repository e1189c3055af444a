import { notifyManager, onlineManager } from "@tanstack/react-query";
import { ApiError } from "../../../common/errors";
import { sendRequest } from "../../api/client";
import { CLIENT_ERRORS } from "../../api/errors";
import { uploadMedia } from "../../api/media";
import { getRetryDelay } from "../../helpers/backoff";
import { createId } from "../../helpers/ids";
import { uploadProgressed, writesChanged } from "../../redux/slice/outboxSlice";
import { store } from "../../redux/store";
import { getFileStore } from "../media/fileStore";
import { queryClient } from "../queryClient";
import { getUserStore } from "../storage";
import { createOutbox } from "./createOutbox";
import { runExclusive, subscribeToOtherTabs, warnBeforeClose } from "./tabs";

const SUBMIT_TIMEOUT_MS = 6000;

const outcomeListenersById = new Map();
// Accepted writes stay listed until their queries have refetched, so that nothing flickers.
const sentWritesById = new Map();
let outbox;
let handlersByKind = {};
let cleanups = [];

function publishWrites() {
  const queuedWrites = outbox?.getWrites().filter((write) => !sentWritesById.has(write.id)) ?? [];
  store.dispatch(writesChanged([...sentWritesById.values(), ...queuedWrites]));
}

async function applySentWrite(write, { state, result }) {
  try {
    if (state === "sent") {
      sentWritesById.set(write.id, { ...write, state });
      await handlersByKind[write.kind]?.onSent?.(result, write);
    }
    const queryKeys = write.invalidates ?? [];
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    // React Query notifies its observers in a later task, and the write must stay listed until then.
    await new Promise((resolve) => notifyManager.schedule(resolve));
  } finally {
    sentWritesById.delete(write.id);
    publishWrites();
  }
}

function handleSettledWrite(write, outcome) {
  if (outcome.state === "sent" || outcome.state === "removed") applySentWrite(write, outcome);
  outcomeListenersById.get(write.id)?.(outcome);
}

function sendWrite(write, signal) {
  const send = handlersByKind[write.kind]?.send;
  return send ? send(write, signal) : sendRequest({ ...write.request, signal });
}

function uploadFile(file, signal) {
  const onProgress = (fraction) => store.dispatch(uploadProgressed({ fileId: file.id, fraction }));
  return uploadMedia(file, { signal, onProgress });
}

export async function openOutbox(session) {
  outbox = createOutbox({
    store: getUserStore("outbox", session),
    fileStore: getFileStore("outbox", session),
    sendWrite,
    uploadFile,
    runExclusive,
    getRetryDelay,
    onChange: publishWrites,
    onSettled: handleSettledWrite,
  });
  cleanups = [
    subscribeToOtherTabs(outbox.load),
    warnBeforeClose(() => !session.keepSignedIn && outbox.getWrites().length > 0),
  ];
  await outbox.load();
}

/** Sends while the server is reachable, with the areas' `{ [kind]: { send?, onSent? } }`. */
export function startOutbox(writeHandlers) {
  handlersByKind = writeHandlers;
  outbox.setRunning(onlineManager.isOnline());
  return onlineManager.subscribe((isOnline) => outbox?.setRunning(isOnline));
}

export function closeOutbox() {
  cleanups.forEach((cleanup) => cleanup());
  outbox.close();
  outbox = undefined;
  sentWritesById.clear();
  publishWrites();
}

/**
 * Queues a write and resolves to its id once it is persisted. docs/architecture.md describes the
 * fields: `{ kind, orderKey, request, files?, invalidates?, summary?, editRoute?, context? }`.
 * `isDisposable` marks a write that holds no input, such as a read marker; a refusal drops it.
 */
export async function enqueueWrite({ id = createId(), ...write }) {
  try {
    await outbox.enqueue({ ...write, id });
    return id;
  } catch (cause) {
    throw Object.assign(new ApiError(CLIENT_ERRORS.storage_full), { cause });
  }
}

/**
 * Queues a form's write and waits briefly for the server. Resolves to `{ isSent, result }`, with
 * `isSent` false while the write is still queued. A refusal within that time is thrown instead of
 * kept, because the form still holds the input. `replacesId` is a refused write being corrected.
 */
export async function submitWrite(write, { replacesId } = {}) {
  const id = createId();
  const settled = new Promise((resolve) => outcomeListenersById.set(id, resolve));
  let timer;
  try {
    await enqueueWrite({ ...write, id });
    const timeoutMs = onlineManager.isOnline() ? SUBMIT_TIMEOUT_MS : 0;
    timer = setTimeout(() => outcomeListenersById.get(id)({ state: "pending" }), timeoutMs);
    const { state, result, error } = await settled;
    if (state === "failed") {
      await discardWrite(id);
      throw error;
    }
    if (replacesId) await discardWrite(replacesId);
    return { isSent: state !== "pending", result };
  } finally {
    clearTimeout(timer);
    outcomeListenersById.delete(id);
  }
}

export const retryWrite = (id) => outbox?.retry(id);
export const discardWrite = (id) => outbox?.discard(id);
