import { useSyncExternalStore } from "react";

// Lists recycle their rows, so the choice is stored by content id and not in component state.
const choiceByContentId = new Map();
const listeners = new Set();

function subscribeToChoices(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Returns `[choice, setChoice]` for `contentId`: true for the translation, false for the original,
 * and undefined until the user chooses. It lasts until the app closes.
 */
export default function useTranslationChoice(contentId) {
  const choice = useSyncExternalStore(subscribeToChoices, () => choiceByContentId.get(contentId));

  function setChoice(isRequested) {
    choiceByContentId.set(contentId, isRequested);
    listeners.forEach((listener) => listener());
  }

  return [choice, setChoice];
}
