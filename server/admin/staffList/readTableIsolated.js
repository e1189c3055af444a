import PQueue from "p-queue";
import { runIsolatedTask, TaskLimitError } from "../../lib/isolatedTask.js";
import { createTooLargeError } from "./errors.js";

const READ_TASK = {
  moduleUrl: new URL("readTable.js", import.meta.url),
  functionName: "readTable",
  timeoutMs: 60_000,
};

const taskQueue = new PQueue({ concurrency: 2 });

/** Runs `readTable` off the event loop, under limits of time and memory. */
export async function readTableIsolated(bytes, options) {
  try {
    return await taskQueue.add(() =>
      runIsolatedTask({ ...READ_TASK, parameters: [bytes, options] }),
    );
  } catch (error) {
    throw error instanceof TaskLimitError ? createTooLargeError() : error;
  }
}
