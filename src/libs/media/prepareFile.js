import { ApiError } from "../../../common/errors";
import { MAX_FILE_BYTES, MEDIA_ERRORS } from "../../../common/media";
import { findMediaType, findMediaTypeByName, setExtension } from "../../../common/mediaTypes";
import { createId } from "../../helpers/ids";
import { compressVideo } from "./compressVideo";
import { LOCAL_FILE_ERRORS } from "./errors";
import { shrinkImage } from "./shrinkImage";
import { isShrinkableImage } from "./uploadTargets";

async function convertVideo(file, options) {
  options.onProgress(0);
  try {
    return { ...(await compressVideo(file, options)), mimeType: "video/mp4" };
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(LOCAL_FILE_ERRORS.video_not_convertible);
  }
}

async function convertImage(file) {
  // The server converts what this device cannot decode, such as HEIC in most browsers.
  const changes = await shrinkImage(file).catch(() => ({}));
  const hasGrown = changes.mimeType === file.mimeType && changes.sizeBytes >= file.sizeBytes;
  return hasGrown ? {} : changes;
}

/** Resolves to the fields of `file` that differ in the version to upload. */
async function convertFile(file, kind, options) {
  if (kind === "video") return convertVideo(file, options);
  return isShrinkableImage(file) ? convertImage(file) : {};
}

/**
 * Turns a picked `{ name, mimeType, sizeBytes, uri | blob }` into a local file that is ready for
 * the outbox, or throws an ApiError. `accept` lists the allowed kinds; without it, all are allowed.
 */
export async function prepareFile(pickedFile, { accept, ...options }) {
  const type = findMediaTypeByName(pickedFile.name) ?? findMediaType(pickedFile.mimeType);
  if (!type || (accept && !accept.includes(type.kind))) {
    throw new ApiError(MEDIA_ERRORS.file_type_not_supported);
  }
  if (pickedFile.sizeBytes === 0) throw new ApiError(MEDIA_ERRORS.file_empty);

  const original = { ...pickedFile, id: createId(), mimeType: type.mimeType };
  const file = { ...original, ...(await convertFile(original, type.kind, options)) };
  if (file.sizeBytes > MAX_FILE_BYTES) throw new ApiError(MEDIA_ERRORS.file_too_large);
  if (file.mimeType === original.mimeType) return file;
  return { ...file, name: setExtension(file.name, file.mimeType) };
}
