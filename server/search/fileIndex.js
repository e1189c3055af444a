import path from "node:path";
import { findMediaType } from "../../common/mediaTypes.js";
import { createMediaStorage, ORIGINAL_FILE_NAME } from "../media/storage.js";
import { extractText } from "./extraction/extractText.js";

/** Takes `{ mediaId }` and makes the text of that file searchable in the documents that have it. */
export const INDEX_FILE_JOB = "search.indexFile";

const WORD_EXTENSIONS = ["doc", "docx", "docm", "dotx"];
// Up to 800 characters, extended to the end of the last word.
const PASSAGE = /.{1,800}\S{0,100}/gsu;

function getTextFormat(mimeType) {
  const { kind, extensions } = findMediaType(mimeType);
  if (kind === "pdf" || kind === "text") return kind;
  return WORD_EXTENSIONS.includes(extensions[0]) ? "word" : null;
}

async function readPassages({ settings, logger }, file) {
  const format = getTextFormat(file.mimeType);
  if (!format) return [];
  const directory = createMediaStorage(settings.mediaDirectory).getDirectory(file.storageKey);
  const { text, failure } = await extractText(path.join(directory, ORIGINAL_FILE_NAME), format);
  if (failure) logger.warn({ mediaId: file.id, failure }, "Text extraction stopped early");
  return (
    text
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
      .match(PASSAGE) ?? []
  );
}

export async function indexFile(services, mediaId) {
  const file = await services.database.queryRow(
    `SELECT id, mime_type, storage_key,
            EXISTS (SELECT FROM file_passages WHERE media_id = $1) AS has_passages
     FROM media_files WHERE id = $1`,
    [mediaId],
  );
  if (!file) return;
  const newPassages = file.hasPassages ? [] : await readPassages(services, file);
  await services.database.runTransaction(async (transaction) => {
    await transaction.queryRows(
      `INSERT INTO file_passages (media_id, passage_index, text, words)
       SELECT $1, passage_index, text, search_words(text)
       FROM unnest($2::text[]) WITH ORDINALITY passage (text, passage_index)
       ON CONFLICT DO NOTHING`,
      [mediaId, newPassages],
    );
    // The lock keeps a concurrent rename from storing words without these passages.
    await transaction.queryRows("SELECT FROM documents WHERE media_id = $1 FOR SHARE", [mediaId]);
    await transaction.queryRows(
      "SELECT store_document_words(documents) FROM documents WHERE media_id = $1",
      [mediaId],
    );
  });
}
