/** Browsers remove a sheet at once, and open the keyboard only during the user's gesture. */
export function runAfterSheetDismissal(callback) {
  callback();
}
