import { ApiError } from "../../../common/errors.js";
import { CLIENT_ERRORS } from "../../api/errors.js";

export const STALL_TIMEOUT_MS = 45_000;
// After the last byte, the server may still be converting a picture.
export const RESPONSE_TIMEOUT_MS = 180_000;

/**
 * Runs `transfer({ signal, onProgress })` for as long as it reports progress. A stalled transfer is
 * aborted and rejects with the offline error, which the outbox retries.
 */
export async function withStallTimeout({ signal, onProgress }, transfer) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let isSettled = false;

  function handleProgress(fraction) {
    // axios throttles progress events, so the last one can follow the response.
    if (isSettled) return;
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, fraction < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  if (signal?.aborted) abortTransfer();
  signal?.addEventListener("abort", abortTransfer);
  try {
    return await transfer({ signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    throw hasStalled ? new ApiError(CLIENT_ERRORS.offline) : error;
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortTransfer);
  }
}
