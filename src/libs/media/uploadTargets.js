export const JPEG_QUALITY = 0.85;
export const MAX_VIDEO_EDGE = 1280;

// A pixel count instead of an edge keeps panoramas and long screenshots legible.
const MAX_UPLOAD_PIXELS = 2560 * 1920;
const MAX_UNCHANGED_JPEG_BYTES = 1024 * 1024;
// 2 Mbit/s at 1280 x 720.
const VIDEO_BITS_PER_PIXEL_SECOND = 2.2;
const MIN_VIDEO_BITRATE = 300_000;

// Other types can be animated or have pages, so they are uploaded unchanged.
const OUTPUT_TYPES = {
  "image/jpeg": "image/jpeg",
  "image/heic": "image/jpeg",
  "image/png": "image/png",
  "image/bmp": "image/png",
};

export const isShrinkableImage = (file) => file.mimeType in OUTPUT_TYPES;

/** The `{ mimeType, width, height }` to encode an image as, or null to upload it unchanged. */
export function getImageTarget(file, { width, height }) {
  const mimeType = OUTPUT_TYPES[file.mimeType];
  const scale = Math.min(1, Math.sqrt(MAX_UPLOAD_PIXELS / (width * height)));
  const isLargeJpeg = mimeType === "image/jpeg" && file.sizeBytes > MAX_UNCHANGED_JPEG_BYTES;
  if (scale === 1 && mimeType === file.mimeType && !isLargeJpeg) return null;
  return { mimeType, width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The `{ width, height, bitrate }` to encode a video with. H.264 needs even dimensions. */
export function getVideoTarget(source) {
  const scale = Math.min(1, MAX_VIDEO_EDGE / Math.max(source.width, source.height));
  const scaleEdge = (edge) => Math.max(2, 2 * Math.round((edge * scale) / 2));
  const width = scaleEdge(source.width);
  const height = scaleEdge(source.height);
  const bitrate = Math.round(width * height * VIDEO_BITS_PER_PIXEL_SECOND);
  return { width, height, bitrate: Math.max(bitrate, MIN_VIDEO_BITRATE) };
}
