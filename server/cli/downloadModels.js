import path from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { LANGUAGES } from "../../common/languages.js";
import { runCommand, StartupError } from "../lib/errors.js";
import { downloadModels, MOZILLA_REGISTRY_URL } from "../translation/modelDownload.js";

const USAGE = 'Usage: npm run models -- LANGUAGE..., with codes such as "de tr", or "all".';
const DEFAULT_MODELS_DIRECTORY = fileURLToPath(new URL("../../models", import.meta.url));
const PROGRESS_STEP_MEGABYTES = 5;

function readLanguages() {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length === 0 || !positionals.every((code) => /^[a-z]{2,3}$/.test(code))) {
    throw new StartupError(USAGE);
  }
  const interfaceCodes = LANGUAGES.map((language) => language.code);
  return positionals.flatMap((code) => (code === "all" ? interfaceCodes : code));
}

function createProgressPrinter() {
  let previousLine;
  return ({ modelName, receivedBytes }) => {
    const stepCount = Math.floor(receivedBytes / 1e6 / PROGRESS_STEP_MEGABYTES);
    const line = `Downloading ${modelName}: ${stepCount * PROGRESS_STEP_MEGABYTES} MB\n`;
    if (line !== previousLine) process.stdout.write(line);
    previousLine = line;
  };
}

await runCommand(async () => {
  const modelsDirectory = path.resolve(process.env.MODELS_DIR || DEFAULT_MODELS_DIRECTORY);
  const { installedNames, unavailableNames } = await downloadModels({
    languages: readLanguages(),
    modelsDirectory,
    registryUrl: process.env.MODELS_REGISTRY_URL || MOZILLA_REGISTRY_URL,
    onProgress: createProgressPrinter(),
  });
  process.stdout.write(`Added ${installedNames.join(", ") || "no model"} to ${modelsDirectory}.\n`);
  if (unavailableNames.length > 0) {
    throw new StartupError(
      `The registry has no released model for ${unavailableNames.join(", ")}.`,
    );
  }
});
