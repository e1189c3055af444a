let inputListener;

/** Calls `listener` on each touch, and returns a function that stops. */
export function watchUserInput(listener) {
  inputListener = listener;
  return () => (inputListener = undefined);
}

/** Properties for the root view. Phones have no global input event, but every touch bubbles to it. */
export const USER_INPUT_HANDLERS = { onTouchStart: () => inputListener?.() };
