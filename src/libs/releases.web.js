import { store } from "../redux/store";
import { hasDrafts } from "./drafts";
import { warnBeforeClose } from "./outbox/tabs";

let registration;
let isReleasePending = false;
let blockerCount = 0;

/** Protects unsaved input: no release reloads the page, and closing it asks first. Returns the undo. */
export function blockReload() {
  const stopWarning = warnBeforeClose(() => true);
  blockerCount += 1;
  return () => {
    stopWarning();
    blockerCount -= 1;
  };
}

/** Reloads into a release that has been installed, unless that would lose input. */
export function applyPendingRelease() {
  const { session, outbox } = store.getState();
  const hasInputInMemory = !session.keepSignedIn && (outbox.writes.length > 0 || hasDrafts());
  if (isReleasePending && blockerCount === 0 && !hasInputInMemory) window.location.reload();
}

/** Installs the service worker, which opens the app without a network, and notices new releases. */
export async function watchReleases() {
  const { serviceWorker } = navigator;
  // Private windows and untrusted certificates refuse service workers; the app then needs a network to open.
  registration = await serviceWorker?.register("/app/service-worker.js").catch(() => null);
  if (!registration) return;

  let hasController = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener("controllerchange", () => {
    isReleasePending = hasController;
    hasController = true;
    // A page in use waits for its next change of screen.
    if (!navigator.userActivation?.hasBeenActive) applyPendingRelease();
  });
}

export function checkForRelease() {
  registration?.update().catch(() => {});
}
