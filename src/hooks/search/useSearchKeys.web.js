import { useEffect, useEffectEvent } from "react";

function isSearchShortcut(event) {
  const hasModifier = (event.ctrlKey || event.metaKey) && !event.altKey && !event.shiftKey;
  // `code` covers layouts without Latin letters.
  return hasModifier && (event.key === "k" || event.code === "KeyK");
}

/** Calls `listener` on Ctrl+K or Cmd+K, except in a dialog, which would cover the screen. */
export default function useSearchKeys(listener) {
  const handleShortcut = useEffectEvent(listener);
  useEffect(() => {
    function handleKeyDown(event) {
      if (!isSearchShortcut(event) || document.querySelector('[aria-modal="true"]')) return;
      event.preventDefault();
      handleShortcut();
    }
    // Text inputs stop key events from bubbling, so this listens in the capture phase.
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, []);
}
