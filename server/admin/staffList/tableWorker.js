import { parentPort, workerData } from "node:worker_threads";
import { ApiError } from "../../../common/errors.js";
import { readTable } from "./readTable.js";

try {
  parentPort.postMessage({ table: await readTable(workerData.bytes, workerData.options) });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  // An error loses its class between threads.
  const { code, status, message, details } = error;
  parentPort.postMessage({ error: { code, status, message, details } });
}
