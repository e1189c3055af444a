import { isUtf8 } from "node:buffer";
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";

const MAX_UTF8_SEQUENCE_BYTES = 4;

function isUtf8Prefix(bytes, isTruncated) {
  const maxCutBytes = isTruncated ? MAX_UTF8_SEQUENCE_BYTES - 1 : 0;
  for (let cutBytes = 0; cutBytes <= maxCutBytes; cutBytes += 1) {
    if (isUtf8(bytes.subarray(0, bytes.length - cutBytes))) return true;
  }
  return false;
}

function detectEncoding(bytes, isTruncated) {
  const [first, second] = bytes;
  // Without a byte order mark, UTF-16 shows in the zero byte of its first Latin character.
  if ((first === 0xff && second === 0xfe) || second === 0) return "utf-16le";
  if ((first === 0xfe && second === 0xff) || first === 0) return "utf-16be";
  return isUtf8Prefix(bytes, isTruncated) ? "utf-8" : "windows-1252";
}

/** Decodes the first `maxBytes` of a file, and returns `{ text, isTruncated }`. */
export async function readTextPrefix(filePath, maxBytes) {
  const bytes = await buffer(createReadStream(filePath, { end: maxBytes }));
  const isTruncated = bytes.length > maxBytes;
  const decoder = new TextDecoder(detectEncoding(bytes, isTruncated));
  // In stream mode, a character that the limit cuts in two is omitted instead of replaced.
  return { text: decoder.decode(bytes.subarray(0, maxBytes), { stream: true }), isTruncated };
}
