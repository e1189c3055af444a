// Screen readers send "click" alone, and on-screen keyboards may send "input" alone.
const INPUT_EVENTS = ["pointerdown", "pointermove", "wheel", "keydown", "click", "input"];

/** Calls `listener` on input in any tab, since they share the session. Returns a function that stops. */
export function watchUserInput(listener) {
  const channel = new BroadcastChannel("everyhand:input");
  const controller = new AbortController();

  function handleInput() {
    channel.postMessage(null);
    listener();
  }

  channel.addEventListener("message", listener);
  for (const type of INPUT_EVENTS) {
    window.addEventListener(type, handleInput, {
      capture: true,
      passive: true,
      signal: controller.signal,
    });
  }
  return () => {
    controller.abort();
    channel.close();
  };
}

export function reportUserInput() {}
export const USER_INPUT_HANDLERS = {};
