// An unmounted Modal emits no event when its dismissal ends.
const SHEET_DISMISSAL_MS = 200;

/**
 * Calls `callback` once the sheet that is closing has left the screen. Until then, iOS refuses to
 * present another Modal, and Android shows no keyboard for an input of the screen below.
 */
export function runAfterSheetDismissal(callback) {
  setTimeout(callback, SHEET_DISMISSAL_MS);
}
