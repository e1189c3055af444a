import { createPublicKey } from "node:crypto";
import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { runCommand, StartupError } from "../lib/errors.js";
import { computeKeyPin } from "../lib/keyPin.js";

async function readPublicKey(filePath) {
  try {
    return createPublicKey(await readFile(filePath));
  } catch {
    throw new StartupError(`${filePath} is not a readable certificate or key in PEM format.`);
  }
}

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1)
    throw new StartupError("Usage: npm run pin -- CERTIFICATE_OR_KEY.pem");
  console.log(computeKeyPin(await readPublicKey(positionals[0])));
});
