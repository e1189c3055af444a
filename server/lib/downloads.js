import { pipeline } from "node:stream/promises";

export const EXPORT_BATCH_SIZE = 500;

/**
 * Yields the results of `fetchBatch(lastRow)` until one is shorter than EXPORT_BATCH_SIZE. Unlike a
 * cursor, this holds no database connection while a slow client reads.
 */
export async function* readBatches(fetchBatch) {
  let rows = [];
  do {
    rows = await fetchBatch(rows.at(-1));
    yield rows;
  } while (rows.length === EXPORT_BATCH_SIZE);
}

/** Pipes `source`, a stream or an async iterable, to `response`. */
export async function streamDownload(response, source) {
  try {
    await pipeline(source, response);
  } catch (error) {
    // A download that the client cancels is not a server error.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}
