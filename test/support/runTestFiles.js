// Runs the test files named on the command line in this process, one after another. `node --test`
// starts a process for each file, and each then spends seconds on loading and compiling the server.

import { describe } from "node:test";
import { pathToFileURL } from "node:url";

for (const filePath of process.argv.slice(2)) {
  // The suite confines the file's top-level hooks to its own tests. A file starts its server on
  // import, so the next import waits until this suite has ended.
  await describe(filePath, () => import(pathToFileURL(filePath)));
}
