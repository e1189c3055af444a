import { rm, stat } from "node:fs/promises";
import PQueue from "p-queue";
import { ApiError } from "../../common/errors.js";
import { MEDIA_ERRORS } from "../../common/media.js";
import { findMediaTypeByName, getExtension, setExtension } from "../../common/mediaTypes.js";
import { detectMediaType } from "./detectType.js";
import { normalizeImage, writeThumbnails } from "./images.js";
import { runTask } from "./runTask.js";

// sharp shares libuv's four threads with file reads, so decoding must leave some of them free.
const decodingQueue = new PQueue({ concurrency: 2 });
// libvips reports system errors as text only.
const STORAGE_ERROR_MESSAGE = /no space left|quota exceeded|read-only file system|write error/i;

const createTypeError = () => new ApiError(MEDIA_ERRORS.file_type_not_supported);

async function processImage({ filePath, directory }, mimeType) {
  const image = await normalizeImage(filePath, mimeType);
  await writeThumbnails(filePath, directory);
  return { ...image, hasThumbnail: true };
}

async function processVideo({ filePath, posterPath, directory }) {
  const video = await runTask("probeVideo", filePath);
  if (!posterPath) return video;
  if ((await detectMediaType(posterPath, ""))?.kind !== "image") throw createTypeError();
  await writeThumbnails(posterPath, directory);
  return { ...video, hasThumbnail: true };
}

const PROCESSORS_BY_KIND = { image: processImage, video: processVideo };

async function processContent(upload, { kind, mimeType }) {
  const processKind = PROCESSORS_BY_KIND[kind];
  if (!processKind) return {};
  try {
    return await decodingQueue.add(() => processKind(upload, mimeType));
  } catch (error) {
    const isSystemError = error.syscall || STORAGE_ERROR_MESSAGE.test(error.message);
    throw error instanceof ApiError || isSystemError ? error : createTypeError();
  }
}

/**
 * Checks the result of `receiveUpload` and leaves the original and its thumbnails in its directory.
 * Returns the fields of its `media_files` row.
 */
export async function processUpload(upload) {
  const type = await detectMediaType(upload.filePath, upload.name);
  if (!type) throw createTypeError();
  const { mimeType = type.mimeType, ...details } = await processContent(upload, type);
  if (upload.posterPath) await rm(upload.posterPath);

  // A download must not keep an extension such as .html or .bat, whatever its content is.
  const hasUnknownExtension = getExtension(upload.name) !== "" && !findMediaTypeByName(upload.name);
  const needsExtension = hasUnknownExtension || mimeType !== type.mimeType;
  return {
    ...details,
    name: needsExtension ? setExtension(upload.name, mimeType) : upload.name,
    mimeType,
    sizeBytes: (await stat(upload.filePath)).size,
  };
}
