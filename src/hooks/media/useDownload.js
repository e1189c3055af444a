import { useEffect, useRef, useState } from "react";
import { downloadMedia } from "../../libs/media/download";

/** Downloads the stored `file` on request. Unmounting cancels, so no share sheet opens later. */
export default function useDownload(file) {
  const [fraction, setFraction] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startDownload() {
    controllerRef.current = new AbortController();
    setFraction(0);
    await downloadMedia(file, { signal: controllerRef.current.signal, onProgress: setFraction });
    setFraction(null);
  }

  return { startDownload, fraction, isDownloading: fraction !== null };
}
