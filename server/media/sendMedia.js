import { ApiError, ERRORS } from "../../common/errors.js";
import { MEDIA_ERRORS } from "../../common/media.js";
import { setExtension } from "../../common/mediaTypes.js";
import { ORIGINAL_FILE_NAME } from "./storage.js";

const THUMBNAIL_TYPE = "image/webp";
const FILE_HEADER_NAMES = ["Content-Disposition", "ETag", "Last-Modified"];

/** Streams `file`, or its thumbnail of `size`, from `directory`, with ranges and revalidation. */
export async function sendMedia(response, { file, size, directory, isCacheable }) {
  if (size && !file.hasThumbnail) throw new ApiError(ERRORS.not_found);
  const storedName = size ?? ORIGINAL_FILE_NAME;
  // An attachment is never rendered as a page; <img> and <video> ignore the disposition.
  response.attachment(size ? setExtension(file.name, THUMBNAIL_TYPE) : file.name);
  response.setHeader("Content-Type", size ? THUMBNAIL_TYPE : file.mimeType);
  response.setHeader("ETag", `"${file.id}-${storedName}"`);
  // With "no-cache" a browser revalidates on each use, so each use passes the access check.
  if (isCacheable) response.setHeader("Cache-Control", "private, no-cache");

  const error = await new Promise((resolve) =>
    response.sendFile(storedName, { root: directory }, resolve),
  );
  const isDisconnected = error?.code === "ECONNABORTED" || error?.syscall === "write";
  if (!error || isDisconnected) return;
  if (!response.headersSent) {
    for (const name of FILE_HEADER_NAMES) response.removeHeader(name);
    response.setHeader("Cache-Control", "no-store");
  }
  throw error.status === 416 ? new ApiError(MEDIA_ERRORS.range_not_satisfiable) : error;
}
