import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

export const ORIGINAL_FILE_NAME = "original";

const removeDirectory = (directory) =>
  rm(directory, { recursive: true, force: true, maxRetries: 3 });

async function flushToDisk(entryPath, flags) {
  const handle = await open(entryPath, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function flushDirectory(directory) {
  // Windows cannot flush a directory.
  if (process.platform !== "win32") await flushToDisk(directory, "r");
}

/** The prefix spreads the files over 256 directories. */
export function getStorageKey(mediaId) {
  return `${mediaId.slice(0, 2)}/${mediaId}`;
}

/** The media directory. A storage key names a directory with an original and its thumbnails. */
export function createMediaStorage(mediaDirectory) {
  const incomingDirectory = path.join(mediaDirectory, "incoming");
  const getDirectory = (storageKey) => path.join(mediaDirectory, storageKey);

  /** Runs `work(directory)` with a new directory, which is removed unless `work` stores it. */
  async function withUploadDirectory(work) {
    await mkdir(incomingDirectory, { recursive: true });
    const directory = await mkdtemp(path.join(incomingDirectory, "upload-"));
    try {
      return await work(directory);
    } finally {
      await removeDirectory(directory);
    }
  }

  /** Moves `uploadDirectory` to `storageKey`, durably, so that a committed row has its file. */
  async function storeUpload(uploadDirectory, storageKey) {
    for (const fileName of await readdir(uploadDirectory)) {
      await flushToDisk(path.join(uploadDirectory, fileName), "r+");
    }
    await flushDirectory(uploadDirectory);
    const directory = getDirectory(storageKey);
    await mkdir(path.dirname(directory), { recursive: true });
    // An earlier attempt may have been interrupted between this rename and its commit.
    await removeDirectory(directory);
    await rename(uploadDirectory, directory);
    await flushDirectory(path.dirname(directory));
  }

  /** Removes the upload directories older than `maxAgeMs`, which a killed process leaves behind. */
  async function removeStaleUploads(maxAgeMs) {
    await mkdir(incomingDirectory, { recursive: true });
    for (const name of await readdir(incomingDirectory)) {
      const directory = path.join(incomingDirectory, name);
      // A running upload can finish between readdir and stat.
      const stats = await stat(directory).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs > maxAgeMs) await removeDirectory(directory);
    }
  }

  return {
    getDirectory,
    withUploadDirectory,
    storeUpload,
    removeStaleUploads,
    removeFile: (storageKey) => removeDirectory(getDirectory(storageKey)),
  };
}
