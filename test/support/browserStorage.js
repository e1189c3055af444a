// The app saves queries and drafts after a delay, so a test waits for them before it reloads.

/** Waits until a key of the page's localStorage contains `substring`. */
export function waitForStoredKey(page, substring) {
  return page.waitForFunction(
    (expected) => Object.keys(localStorage).some((key) => key.includes(expected)),
    substring,
  );
}

/** Waits until a value of the page's localStorage contains `substring`. */
export function waitForStoredText(page, substring) {
  return page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    substring,
  );
}
