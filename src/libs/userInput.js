let inputListener;

/** Calls `listener` on each touch and typed character, and returns a function that stops. */
export function watchUserInput(listener) {
  inputListener = listener;
  return () => (inputListener = undefined);
}

/** For the `onChange` of text inputs: a touch of the keyboard never reaches the app. */
export const reportUserInput = () => inputListener?.();

/** Properties for the root view. Phones have no global input event, but every touch bubbles to it. */
export const USER_INPUT_HANDLERS = { onTouchStart: reportUserInput };
