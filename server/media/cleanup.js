import { deleteUnheldFiles } from "./queries.js";

const RETENTION_DAYS = 30;
const BATCH_SIZE = 500;
const MAX_UPLOAD_AGE_MS = 6 * 60 * 60_000;

function deleteBatch(database, storage) {
  // The rows are committed last, so that a retry of an interrupted job finds the remaining files.
  return database.runTransaction(async (transaction) => {
    const files = await deleteUnheldFiles(transaction, {
      retentionDays: RETENTION_DAYS,
      limit: BATCH_SIZE,
    });
    for (const { storageKey } of files) await storage.removeFile(storageKey);
    return files.length;
  });
}

/** Deletes partial uploads, and the files that nothing has held for RETENTION_DAYS. */
export async function cleanUpMedia(database, storage) {
  await storage.removeStaleUploads(MAX_UPLOAD_AGE_MS);
  let deletedCount;
  do {
    deletedCount = await deleteBatch(database, storage);
  } while (deletedCount === BATCH_SIZE);
}
