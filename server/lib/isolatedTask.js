import { fork } from "node:child_process";
import { once } from "node:events";
import { ApiError } from "../../common/errors.js";

const PROCESS_URL = new URL("isolatedTaskProcess.js", import.meta.url);
const MAX_HEAP_MB = 512;

/** The task's process was killed, as happens when it exceeds its timeout or MAX_HEAP_MB. */
export class TaskLimitError extends Error {}

/**
 * Calls the export `functionName` of `moduleUrl` with `parameters` in a child process, and returns
 * its result. There, a malformed file can neither block the event loop nor exhaust the server's heap.
 */
export async function runIsolatedTask({ moduleUrl, functionName, parameters, timeoutMs }) {
  const child = fork(PROCESS_URL, {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    serialization: "advanced",
    stdio: "ignore",
    timeout: timeoutMs,
  });
  let outcome;
  child.on("message", (message) => (outcome = message));
  await once(child, "spawn");
  child.send({ moduleUrl: moduleUrl.href, functionName, parameters });
  const [exitCode, signal] = await once(child, "close");

  if (signal) throw new TaskLimitError(`Task ${functionName} was killed by ${signal}`);
  if (!outcome) throw new Error(`Task ${functionName} exited with code ${exitCode} and no result`);
  if (outcome.apiError) throw new ApiError(outcome.apiError, outcome.apiError.details);
  if (outcome.errorMessage) throw new Error(outcome.errorMessage);
  return outcome.result;
}
