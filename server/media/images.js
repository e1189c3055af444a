import { rename } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { ApiError } from "../../common/errors.js";
import { MAX_IMAGE_PIXELS, MEDIA_ERRORS, THUMBNAIL_EDGES } from "../../common/media.js";
import { runTask } from "./runTask.js";

// Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
const INPUT_OPTIONS = { limitInputPixels: MAX_IMAGE_PIXELS, failOn: "error", autoOrient: true };
const JPEG_OUTPUT = { mimeType: "image/jpeg", format: "jpeg", options: { quality: 90 } };
const PNG_OUTPUT = { mimeType: "image/png", format: "png" };
const WEBP_OUTPUT = { mimeType: "image/webp", format: "webp", options: { quality: 90 } };

/** For each input type, an output that every browser and phone displays. */
const OUTPUTS_BY_MIME_TYPE = {
  "image/jpeg": JPEG_OUTPUT,
  "image/png": PNG_OUTPUT,
  "image/tiff": PNG_OUTPUT,
  "image/webp": WEBP_OUTPUT,
  "image/avif": WEBP_OUTPUT,
  "image/gif": { mimeType: "image/gif", format: "gif" },
};

// libvips caches by path, which holds memory and returns stale pixels for a replaced file.
sharp.cache(false);

function requireAllowedPixelCount({ width, height }) {
  if (width * height > MAX_IMAGE_PIXELS) throw new ApiError(MEDIA_ERRORS.image_too_large);
}

async function convertHeic(imagePath) {
  const dimensions = await runTask("convertHeic", imagePath);
  requireAllowedPixelCount(dimensions);
  return { mimeType: "image/jpeg", ...dimensions };
}

/**
 * Rewrites the image in place, upright and without metadata, unless it already is. Returns its
 * `{ mimeType, width, height }`.
 */
export async function normalizeImage(imagePath, mimeType) {
  if (mimeType === "image/heic") return convertHeic(imagePath);
  const metadata = await sharp(imagePath, { ...INPUT_OPTIONS, limitInputPixels: false }).metadata();
  requireAllowedPixelCount(metadata);

  const output = OUTPUTS_BY_MIME_TYPE[mimeType];
  const hasMetadata = metadata.exif || metadata.xmp || metadata.iptc || metadata.comments;
  const isNormalized = output.mimeType === mimeType && !hasMetadata;
  // Converting a scanned document would drop every page but the first.
  const isMultiPageScan = mimeType === "image/tiff" && metadata.pages > 1;
  if (isNormalized || isMultiPageScan) return { mimeType, ...metadata.autoOrient };

  const outputPath = `${imagePath}.normalized`;
  await sharp(imagePath, { ...INPUT_OPTIONS, animated: metadata.pages > 1 })
    .toFormat(output.format, output.options)
    .toFile(outputPath);
  await rename(outputPath, imagePath);
  return { mimeType: output.mimeType, ...metadata.autoOrient };
}

/** Writes one WebP file for each size in THUMBNAIL_EDGES, named after the size. */
export async function writeThumbnails(imagePath, outputDirectory) {
  for (const [size, edge] of Object.entries(THUMBNAIL_EDGES)) {
    await sharp(imagePath, INPUT_OPTIONS)
      .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
      .webp({ effort: 2 })
      .toFile(path.join(outputDirectory, size));
  }
}
