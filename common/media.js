import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { findMediaType } from "./mediaTypes.js";

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_IMAGE_PIXELS = 120_000_000;

/** The longest edge in pixels of each `?size=`. */
export const THUMBNAIL_EDGES = { small: 480, medium: 1440 };

export const MEDIA_ERRORS = defineErrors({
  file_empty: [400, "This file is empty"],
  file_too_large: [413, "This file is larger than 100 MB"],
  image_too_large: [413, "This picture has more than 120 megapixels"],
  upload_limit_reached: [413, "You have reached the daily upload limit. Try again tomorrow."],
  file_type_not_supported: [415, "File type not supported"],
  range_not_satisfiable: [416, "This part of the file does not exist"],
});

export const mediaFileSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  width: z.nullable(z.number()),
  height: z.nullable(z.number()),
  durationSeconds: z.nullable(z.number()),
  hasThumbnail: z.boolean(),
});

/** The kind of a stored or local `file`, such as "image", "video", "pdf" or "text". */
export function getMediaKind(file) {
  return findMediaType(file.mimeType)?.kind;
}

export const isImage = (file) => getMediaKind(file) === "image";
