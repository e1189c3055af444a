import { createHash } from "node:crypto";
import { mkdir, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import * as z from "zod/mini";
import { StartupError } from "../lib/errors.js";
import { listInstalledModelNames, MODEL_FILE_NAMES, PIVOT_LANGUAGE } from "./models.js";

export const MOZILLA_REGISTRY_URL =
  "https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json";

// In order of preference. "base-memory" scores about as well as "base" and needs less memory.
const ARCHITECTURES = ["base-memory", "base", "tiny"];
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

const fileSchema = z.object({ path: z.string(), uncompressedHash: z.nullish(z.string()) });
const entrySchema = z.object({
  architecture: z.nullish(z.string()),
  releaseStatus: z.nullish(z.string()),
  files: z.record(z.string(), fileSchema),
});
const registrySchema = z.object({
  baseUrl: z.string(),
  models: z.record(z.string(), z.array(entrySchema)),
});

/** Returns the content at `url`, decompressed. */
async function downloadFile(url, onProgress) {
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`status ${response.status}`);
    const chunks = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      onProgress?.(chunk.length);
    }
    const bytes = Buffer.concat(chunks);
    // fetch has already decompressed a file that was served with Content-Encoding.
    const isCompressed = GZIP_SIGNATURE.equals(bytes.subarray(0, GZIP_SIGNATURE.length));
    return isCompressed ? await promisify(gunzip)(bytes) : bytes;
  } catch (error) {
    throw new StartupError(`Cannot download ${url} (${error.cause?.code ?? error.message}).`);
  }
}

async function downloadRegistry(registryUrl) {
  const content = await downloadFile(registryUrl);
  try {
    return registrySchema.parse(JSON.parse(content));
  } catch {
    throw new StartupError(`${registryUrl} is not a model registry.`);
  }
}

function isUsableEntry({ releaseStatus, files }) {
  const hasVocabulary = files.vocab || (files.srcVocab && files.trgVocab);
  const isComplete = files.model?.uncompressedHash && files.lexicalShortlist && hasVocabulary;
  return isComplete && releaseStatus?.startsWith("Release");
}

function selectEntry(registry, modelName) {
  const entries = (registry.models[modelName] ?? []).filter(isUsableEntry);
  return ARCHITECTURES.flatMap((architecture) =>
    entries.filter((entry) => entry.architecture === architecture),
  )[0];
}

async function installModel({ baseUrl, files, outputDirectory, onProgress }) {
  // The server sees a model only after the rename, so it never loads a partial one.
  const temporaryDirectory = await mkdtemp(`${outputDirectory}.partial-`);
  // mkdtemp gives mode 0700, which would hide the model from a server under another user.
  const stagingDirectory = path.join(temporaryDirectory, "model");
  let receivedBytes = 0;
  try {
    await mkdir(stagingDirectory);
    for (const [fileKey, fileName] of Object.entries(MODEL_FILE_NAMES)) {
      if (!files[fileKey]) continue;
      const { path: filePath, uncompressedHash } = files[fileKey];
      const content = await downloadFile(`${baseUrl}/${filePath}`, (byteCount) =>
        onProgress((receivedBytes += byteCount)),
      );
      const actualHash = createHash("sha256").update(content).digest("hex");
      if (uncompressedHash && actualHash !== uncompressedHash) {
        throw new StartupError(`The SHA-256 of ${filePath} differs from the registry's.`);
      }
      await writeFile(path.join(stagingDirectory, fileName), content);
    }
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

/**
 * Installs the missing models to and from English for each of `languages`, and reports
 * `onProgress({ modelName, receivedBytes })`. Resolves to `{ installedNames, unavailableNames }`:
 * the models it added, and those that the registry has no release of.
 */
export async function downloadModels({ languages, modelsDirectory, registryUrl, onProgress }) {
  const presentNames = await listInstalledModelNames(modelsDirectory);
  const missingNames = [...new Set(languages)]
    .filter((language) => language !== PIVOT_LANGUAGE)
    .flatMap((language) => [`${language}-${PIVOT_LANGUAGE}`, `${PIVOT_LANGUAGE}-${language}`])
    .filter((modelName) => !presentNames.includes(modelName));
  const result = { installedNames: [], unavailableNames: [] };
  if (missingNames.length === 0) return result;

  const registry = await downloadRegistry(registryUrl);
  await mkdir(modelsDirectory, { recursive: true });
  for (const modelName of missingNames) {
    const entry = selectEntry(registry, modelName);
    if (!entry) {
      result.unavailableNames.push(modelName);
      continue;
    }
    await installModel({
      baseUrl: registry.baseUrl,
      files: entry.files,
      outputDirectory: path.join(modelsDirectory, modelName),
      onProgress: (receivedBytes) => onProgress?.({ modelName, receivedBytes }),
    });
    result.installedNames.push(modelName);
  }
  return result;
}
