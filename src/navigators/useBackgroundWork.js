import pTimeout from "p-timeout";
import { useEffect } from "react";
import { getRetryDelay } from "../helpers/backoff";
import { listFetchPromises } from "../libs/queryClient";
import { loadLazyChunk } from "./lazyChunkLoader";

const FIRST_SCREEN_TIMEOUT = { milliseconds: 1000, message: false };

/** Loads the lazy chunk once the first screen has its data, and runs the background work from it. */
export default function useBackgroundWork() {
  useEffect(() => {
    let isMounted = true;
    let stopWork;

    async function startWork(failureCount) {
      const chunk = await loadLazyChunk().catch(() => null);
      if (!isMounted) return;
      if (chunk) stopWork = chunk.startBackgroundWork();
      else setTimeout(() => startWork(failureCount + 1), getRetryDelay(failureCount));
    }

    pTimeout(Promise.allSettled(listFetchPromises()), FIRST_SCREEN_TIMEOUT).then(() =>
      startWork(0),
    );
    return () => {
      isMounted = false;
      stopWork?.();
    };
  }, []);
}
