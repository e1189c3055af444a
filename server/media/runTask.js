import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const TIMEOUT_MS = 90_000;
const MAX_HEAP_MB = 512;

/**
 * Runs `tasks/<name>.js` in a child process and returns the JSON that it prints. Decoding there
 * cannot block the event loop, and a malformed file can exhaust only the child's memory.
 */
export async function runTask(name, filePaths) {
  const scriptPath = fileURLToPath(new URL(`tasks/${name}.js`, import.meta.url));
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MB}`, scriptPath, ...filePaths],
    { timeout: TIMEOUT_MS },
  );
  // The decoders print their warnings to stdout, before the result.
  return JSON.parse(stdout.split("\n").at(-1));
}
