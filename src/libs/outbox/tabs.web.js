function addWindowListener(type, listener) {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

export function runExclusive(name, task) {
  return navigator.locks.request(`everyhand:outbox:${name}`, task);
}

/** Calls `listener` when another tab changes the outbox. Returns a function that unsubscribes. */
export function subscribeToOtherTabs(listener) {
  return addWindowListener("storage", (event) => {
    if (event.key?.startsWith("everyhand:outbox:")) listener();
  });
}

/** Makes the browser ask before closing while `shouldWarn()`. Returns a function that stops. */
export function warnBeforeClose(shouldWarn) {
  return addWindowListener("beforeunload", (event) => {
    if (shouldWarn()) event.preventDefault();
  });
}
