let showConfirmation;

/** Connects the one mounted ConfirmDialog. */
export function setConfirmationHandler(handler) {
  showConfirmation = handler;
}

/** Asks `{ title, message?, confirmLabel, isDestructive? }`; resolves to whether the user agreed. */
export function confirmAction(question) {
  return new Promise((resolve) => showConfirmation({ ...question, resolve }));
}
