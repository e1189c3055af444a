import { mkdir, open, writeFile } from "node:fs/promises";
import path from "node:path";
import { Readable } from "node:stream";
import { makeZip } from "client-zip";
import PQueue from "p-queue";
import { EXPORT_FILE_NAME } from "../../common/trust.js";
import { streamDownload } from "../lib/downloads.js";
import { ORIGINAL_FILE_NAME } from "../media/storage.js";
import { EXPORT_STATEMENTS } from "./exportStatements.js";

const FETCH_SIZE = 200;
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} ._()-]/gu;

// Some statements scan a whole table, so concurrent exports must not take the whole pool.
const snapshotQueue = new PQueue({ concurrency: 1 });

/** Yields the rows of `statement` as the text of a JSON array, through a cursor. */
async function* generateJsonArray(transaction, statement, userId) {
  await transaction.queryRaw(`DECLARE export_cursor NO SCROLL CURSOR FOR ${statement}`, [userId]);
  yield "[";
  let separator = "\n";
  while (true) {
    const { rows } = await transaction.queryRaw(`FETCH ${FETCH_SIZE} FROM export_cursor`);
    if (rows.length === 0) break;
    yield separator + rows.map((row) => JSON.stringify(row, null, 2)).join(",\n");
    separator = ",\n";
  }
  yield "\n]\n";
  await transaction.queryRaw("CLOSE export_cursor");
}

/** Writes the JSON files to `directory`. Returns all entries of the archive as `{ name, filePath }`. */
async function writeSnapshot(transaction, { storage, userId, directory }) {
  await transaction.queryRaw("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY");
  const entries = [];
  for (const [baseName, statement] of Object.entries(EXPORT_STATEMENTS)) {
    const name = `${baseName}.json`;
    const filePath = path.join(directory, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, generateJsonArray(transaction, statement, userId));
    entries.push({ name, filePath });
  }
  const uploads = await transaction.queryRows(
    "SELECT id, name, storage_key FROM media_files WHERE uploaded_by = $1",
    [userId],
  );
  for (const { id, name, storageKey } of uploads) {
    entries.push({
      name: `files/${id}/${name.replace(UNSAFE_FILE_NAME_CHARACTERS, "_")}`,
      filePath: path.join(storage.getDirectory(storageKey), ORIGINAL_FILE_NAME),
    });
  }
  return entries;
}

/** Opens one file at a time, and closes it also when the download is cancelled. */
async function* openEntries(entries) {
  for (const { name, filePath } of entries) {
    const stream = (await open(filePath)).createReadStream();
    try {
      yield { name, input: stream };
    } finally {
      stream.destroy();
    }
  }
}

/**
 * Streams a ZIP archive of the data and uploads of `userId`. Rows go to temporary files first, so
 * that a slow download holds no database connection.
 */
export function sendDataExport(response, { database, storage, userId }) {
  return storage.withUploadDirectory(async (directory) => {
    const entries = await snapshotQueue.add(() =>
      database.runTransaction((transaction) =>
        writeSnapshot(transaction, { storage, userId, directory }),
      ),
    );
    response.attachment(EXPORT_FILE_NAME);
    await streamDownload(response, Readable.fromWeb(makeZip(openEntries(entries))));
  });
}
