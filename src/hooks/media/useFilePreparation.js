import { useEffect, useRef, useState } from "react";
import { prepareFile } from "../../libs/media/prepareFile";

/**
 * `addFiles(pickedFiles)` checks, shrinks and compresses the files in turn, then passes the usable
 * ones to `onFiles`. `compression` is the `{ name, fraction }` of the current video, and each of
 * `rejections` is a `{ name, error }`.
 */
export default function useFilePreparation({ accept, onFiles }) {
  const [batchCount, setBatchCount] = useState(0);
  const [compression, setCompression] = useState(null);
  const [rejections, setRejections] = useState([]);
  const [abortControllers] = useState(() => new Set());
  // Compression takes long enough for the `onFiles` of its start to hold outdated state.
  const onFilesRef = useRef(onFiles);

  useEffect(() => {
    onFilesRef.current = onFiles;
  });
  useEffect(
    () => () => abortControllers.forEach((controller) => controller.abort()),
    [abortControllers],
  );

  async function prepareOrReject(pickedFile, signal) {
    const { name } = pickedFile;
    const onProgress = (fraction) => !signal.aborted && setCompression({ name, fraction });
    try {
      return await prepareFile(pickedFile, { accept, signal, onProgress });
    } catch (error) {
      if (!signal.aborted) setRejections((previous) => [...previous, { name, error }]);
      return null;
    }
  }

  async function addFiles(pickedFiles) {
    const controller = new AbortController();
    abortControllers.add(controller);
    setBatchCount(abortControllers.size);
    const files = [];
    for (const pickedFile of pickedFiles) {
      if (controller.signal.aborted) break;
      const file = await prepareOrReject(pickedFile, controller.signal);
      if (file) files.push(file);
    }
    abortControllers.delete(controller);
    setBatchCount(abortControllers.size);
    setCompression(null);
    if (files.length > 0) onFilesRef.current(files);
  }

  /** Clears the rejections and cancels a compression. Files that are already prepared are kept. */
  function dismissStatus() {
    if (compression) abortControllers.forEach((controller) => controller.abort());
    setCompression(null);
    setRejections([]);
  }

  return {
    addFiles,
    dismissStatus,
    compression,
    rejections,
    isPreparing: batchCount > 0,
    hasStatus: compression !== null || rejections.length > 0,
  };
}
