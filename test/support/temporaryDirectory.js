import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Creates a directory, and passes its removal to `registerCleanup`. */
export async function createTemporaryDirectory(registerCleanup) {
  const directory = await mkdtemp(path.join(tmpdir(), "everyhand-test-"));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
