import { once } from "node:events";
import { Worker } from "node:worker_threads";
import PQueue from "p-queue";
import { ApiError } from "../../../common/errors.js";
import { createTooLargeError } from "./errors.js";

const WORKER_URL = new URL("tableWorker.js", import.meta.url);
const WORKER_TIMEOUT_MS = 60_000;
const WORKER_HEAP_MEGABYTES = 512;
const LIMIT_ERROR_CODES = ["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"];

const workerQueue = new PQueue({ concurrency: 2 });

async function runWorker(bytes, options) {
  const worker = new Worker(WORKER_URL, {
    workerData: { bytes, options },
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [{ table, error }] = await once(worker, "message", { signal });
    if (error) throw new ApiError(error, error.details);
    return table;
  } catch (error) {
    throw LIMIT_ERROR_CODES.includes(error.code) ? createTooLargeError() : error;
  } finally {
    await worker.terminate();
  }
}

/** Runs `readTable` off the event loop, under limits of time and memory. */
export function readTableInWorker(bytes, options) {
  return workerQueue.add(() => runWorker(bytes, options));
}
