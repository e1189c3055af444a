import { after } from "node:test";

let deferredCleanups;

/** Runs `cleanup` after the last test file of this process. */
export function registerProcessCleanup(cleanup) {
  if (deferredCleanups) deferredCleanups.push(cleanup);
  else after(cleanup);
}

/** Awaits `runFiles`, which runs several test files, and then the cleanups that they registered. */
export async function runWithProcessCleanup(runFiles) {
  deferredCleanups = [];
  await runFiles();
  for (const cleanup of deferredCleanups) await cleanup();
}
