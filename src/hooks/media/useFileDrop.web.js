import { useEffect, useEffectEvent, useState } from "react";
import { toPickedFile } from "../../libs/media/pickDocuments";

const hasFiles = (dataTransfer) => Boolean(dataTransfer?.types.includes("Files"));

/** Office programs copy a picture of the selection along with its text; the text is what counts. */
function isFormattedText({ types }) {
  return types.includes("text/plain") && types.includes("text/html");
}

/** Reports files dropped on or pasted into the element. Returns whether files are dragged over it. */
export default function useFileDrop(elementRef, { disabled, onPickedFiles }) {
  // Each descendant fires its own dragenter and dragleave.
  const [dragDepth, setDragDepth] = useState(0);

  const handleTransfer = useEffectEvent((event, dataTransfer) => {
    // A nested zone or an editor has already taken them.
    if (event.defaultPrevented || !hasFiles(dataTransfer)) return;
    if (event.type === "paste" && isFormattedText(dataTransfer)) return;
    event.preventDefault();
    onPickedFiles(Array.from(dataTransfer.files, toPickedFile));
  });

  useEffect(() => {
    if (disabled) return undefined;
    const controller = new AbortController();
    const addListener = (type, listener, options) =>
      elementRef.current.addEventListener(type, listener, {
        ...options,
        signal: controller.signal,
      });

    addListener("dragenter", (event) => {
      if (hasFiles(event.dataTransfer)) setDragDepth((depth) => depth + 1);
    });
    addListener("dragover", (event) => {
      if (hasFiles(event.dataTransfer)) event.preventDefault();
    });
    addListener("dragleave", () => setDragDepth((depth) => Math.max(depth - 1, 0)));
    addListener("drop", () => setDragDepth(0), { capture: true });
    addListener("drop", (event) => handleTransfer(event, event.dataTransfer));
    addListener("paste", (event) => handleTransfer(event, event.clipboardData));
    return () => controller.abort();
  }, [disabled, elementRef]);

  return dragDepth > 0 && !disabled;
}
