import { fileTypeFromFile } from "file-type";
import { findMediaType, findMediaTypeByName, getExtension } from "../../common/mediaTypes.js";
import { detectCompoundFileType } from "./compoundFile.js";
import { readTextPrefix } from "./text.js";

const SAMPLE_BYTES = 16 * 1024;
// Control characters other than whitespace, DOS's end-of-file mark and escape.
const BINARY_CHARACTER = /[\x00-\x08\x0e-\x19\x1c-\x1f]/;
const SCRIPT_START = /^(#!\s?\/|@echo off|<\?php)/i;
const PAGE_MARKUP = /<(!doctype html|(\w+:)?(html|svg|script))[\s>/]/i;
const HTML_FRAGMENT_START = /^<(head|body|meta|iframe|img|style|title|div|h1|p|a)[\s>/]/i;
const ASCII_DOCUMENT_TYPES = ["application/pdf", "application/rtf"];

const MIME_TYPE_ALIASES = {
  "image/apng": "image/png",
  "image/heif": "image/heic",
  "image/heic-sequence": "image/heic",
  "image/heif-sequence": "image/heic",
  "video/x-m4v": "video/mp4",
  "video/3gpp2": "video/3gpp",
  "video/MP1S": "video/mpeg",
  "video/MP2P": "video/mpeg",
};

async function readSignatureType(filePath) {
  try {
    const mimeType = (await fileTypeFromFile(filePath))?.mime;
    return MIME_TYPE_ALIASES[mimeType] ?? mimeType;
  } catch (error) {
    if (error.syscall) throw error;
    // file-type throws on a truncated or malformed container.
    return undefined;
  }
}

function isExecutableText(text) {
  const isPage = text.startsWith("<") && (PAGE_MARKUP.test(text) || HTML_FRAGMENT_START.test(text));
  return isPage || SCRIPT_START.test(text);
}

/** Text has no signature, and its extension decides whether a system runs it (.bat, .js, .hta). */
function detectTextType(text, fileName) {
  if (isExecutableText(text.trimStart())) return undefined;
  const extension = getExtension(fileName);
  // ERP systems export tab-separated text under the extension .xls.
  if (extension === "xls") return findMediaType("text/csv");
  if (extension === "") return findMediaType("text/plain");
  const namedType = findMediaTypeByName(fileName);
  return namedType?.kind === "text" ? namedType : undefined;
}

/** The entry of MEDIA_TYPES that the file's content has, or undefined when it is not allowed. */
export async function detectMediaType(filePath, fileName) {
  const signatureType = await readSignatureType(filePath);
  if (ASCII_DOCUMENT_TYPES.includes(signatureType)) return findMediaType(signatureType);
  if (signatureType === "application/x-cfb") {
    return findMediaType(await detectCompoundFileType(filePath, fileName));
  }
  // Text takes precedence, because short signatures also start words: "BM" is a bitmap's.
  const { text } = await readTextPrefix(filePath, SAMPLE_BYTES);
  return BINARY_CHARACTER.test(text)
    ? findMediaType(signatureType)
    : detectTextType(text, fileName);
}
