import { runIsolatedTask } from "../lib/isolatedTask.js";

const TIMEOUT_MS = 90_000;

/** Runs the function that `tasks/<functionName>.js` exports on `filePath`, in a child process. */
export function runTask(functionName, filePath) {
  const moduleUrl = new URL(`tasks/${functionName}.js`, import.meta.url);
  return runIsolatedTask({
    moduleUrl,
    functionName,
    parameters: [filePath],
    timeoutMs: TIMEOUT_MS,
  });
}
