import { invalidateChangedQueries } from "../libs/invalidateChangedQueries";
import { startOutbox } from "../libs/outbox";
import { checkForRelease } from "../libs/releases";
import { maintainSocket, socket } from "../libs/socket";
import chats from "./chats/background";
import documents from "./documents/background";
import forms from "./forms/background";
import news from "./news/background";
import notifications from "./notifications/background";
import people from "./people/background";
import planner from "./planner/background";
import surveys from "./surveys/background";

/**
 * What each area does while none of its screens is open:
 * - `socketEvents`: listeners by event name.
 * - `writeHandlers`: `{ send?(write, signal), onSent?(result, write) }` by write kind.
 * - `onChange(queryKey)`: updates the offline copy after a `changed` event.
 * - `sync()`: fills the offline copy after each connect.
 */
const AREAS = [news, chats, notifications, planner, documents, surveys, forms, people];

async function handleChange(change) {
  await invalidateChangedQueries(change);
  if (socket.connected) AREAS.forEach((area) => area.onChange?.(change.queryKey));
}

async function syncAreas() {
  // Events emitted while the socket was down are lost, so any cached query may be stale.
  invalidateChangedQueries({ queryKey: [] });
  for (const area of AREAS) {
    // One area at a time leaves bandwidth for the open screen. The next connect repeats a failure.
    if (socket.connected) await area.sync?.().catch(() => {});
  }
}

/** Starts the socket, the outbox and the sync of a signed-in user. Returns a function that stops. */
export default function startBackgroundWork() {
  const listeners = [
    // A release restarts the server, so it is always followed by a reconnect.
    ["connect", checkForRelease],
    ["connect", syncAreas],
    ["resync", syncAreas],
    ["changed", handleChange],
    ...AREAS.flatMap((area) => Object.entries(area.socketEvents ?? {})),
  ];
  for (const [name, listener] of listeners) socket.on(name, listener);
  const stopSocket = maintainSocket();
  const stopOutbox = startOutbox(Object.assign({}, ...AREAS.map((area) => area.writeHandlers)));
  return () => {
    stopOutbox();
    stopSocket();
    for (const [name, listener] of listeners) socket.off(name, listener);
  };
}
