import { fork } from "node:child_process";
import { once } from "node:events";

const PROCESS_MODULE = new URL("process.js", import.meta.url);

const DEFAULT_LIMITS = { timeoutMs: 60_000, maxMemoryMb: 768, maxTextLength: 1_000_000 };

/**
 * Reads a file of `format` "pdf", "word" or "text" in a child process. Returns the `text` read so
 * far and a `failure`: null, "timeout", "memory" or "unreadable".
 */
export async function extractText(filePath, format, limits) {
  const task = { filePath, format, ...DEFAULT_LIMITS, ...limits };
  // The parsers handle untrusted input, so they get no secrets from the environment.
  const child = fork(PROCESS_MODULE, [JSON.stringify(task)], {
    env: {},
    execArgv: [],
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
  let text = "";
  let failure = null;
  child.on("message", (message) => {
    text += message.text ?? "";
    failure ??= message.failure ?? null;
  });
  const [exitCode] = await once(child, "close");
  if (exitCode !== 0) throw new Error(`The extraction process ended with exit code ${exitCode}`);
  return { text, failure };
}
