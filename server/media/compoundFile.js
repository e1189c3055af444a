import { open } from "node:fs/promises";
import { findMediaTypeByName } from "../../common/mediaTypes.js";

// The layout of a directory entry in Microsoft's Compound File Binary format.
const ENTRY_BYTES = 128;
const NAME_LENGTH_OFFSET = 64;
const OBJECT_TYPE_OFFSET = 66;
const STREAM_OBJECT_TYPE = 2;
const CHUNK_BYTES = 2048 * ENTRY_BYTES;

const ENCRYPTED_STREAM_NAME = "EncryptedPackage";
const OFFICE_KINDS = ["document", "spreadsheet", "presentation"];
const MIME_TYPES_BY_STREAM_NAME = new Map([
  ["WordDocument", "application/msword"],
  ["Workbook", "application/vnd.ms-excel"],
  ["Book", "application/vnd.ms-excel"],
  ["PowerPoint Document", "application/vnd.ms-powerpoint"],
]);

/** Entries are aligned to ENTRY_BYTES, so one pass finds them without following sector chains. */
async function* readStreamNames(filePath) {
  const chunk = Buffer.alloc(CHUNK_BYTES);
  const handle = await open(filePath);
  try {
    let bytesRead;
    do {
      ({ bytesRead } = await handle.read(chunk));
      for (let offset = 0; offset + ENTRY_BYTES <= bytesRead; offset += ENTRY_BYTES) {
        if (chunk[offset + OBJECT_TYPE_OFFSET] !== STREAM_OBJECT_TYPE) continue;
        // The stored length includes a two-byte terminator.
        yield chunk.toString("utf16le", offset, offset + chunk[offset + NAME_LENGTH_OFFSET] - 2);
      }
    } while (bytesRead > 0);
  } finally {
    await handle.close();
  }
}

/**
 * The MIME type of an Office 97-2003 or password-protected Office file, or undefined for another
 * compound file, such as an installer. `fileName` decides when one document embeds another.
 */
export async function detectCompoundFileType(filePath, fileName) {
  const namedType = findMediaTypeByName(fileName);
  let firstMimeType;
  for await (const streamName of readStreamNames(filePath)) {
    if (streamName === ENCRYPTED_STREAM_NAME && OFFICE_KINDS.includes(namedType?.kind)) {
      return namedType.mimeType;
    }
    const mimeType = MIME_TYPES_BY_STREAM_NAME.get(streamName);
    if (mimeType && mimeType === namedType?.mimeType) return mimeType;
    firstMimeType ??= mimeType;
  }
  return firstMimeType;
}
