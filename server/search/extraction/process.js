import { Worker } from "node:worker_threads";

// The parser runs in a worker, so that this thread can enforce the limits while the parser is busy.
// A heap limit alone would not cover buffers, which is where decompressed data goes.

const MEMORY_CHECK_INTERVAL_MS = 25;
const BYTES_PER_MB = 1024 * 1024;

const task = JSON.parse(process.argv[2]);

const worker = new Worker(new URL("worker.js", import.meta.url), { workerData: task });

function stopWorker(failure) {
  process.send({ failure });
  worker.terminate();
}

function checkMemory() {
  if (process.memoryUsage.rss() > task.maxMemoryMb * BYTES_PER_MB) stopWorker("memory");
}

worker.on("message", (text) => process.send({ text }));
worker.on("error", () => process.send({ failure: "unreadable" }));
setTimeout(() => stopWorker("timeout"), task.timeoutMs).unref();
setInterval(checkMemory, MEMORY_CHECK_INTERVAL_MS).unref();
