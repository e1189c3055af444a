import { JPEG_QUALITY } from "./uploadTargets";

/** Draws `source`, a bitmap or a video element, at the given size, and resolves to a Blob. */
export function encodeImage(source, { width, height, mimeType }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.imageSmoothingQuality = "high";
  context.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({ type: mimeType, quality: JPEG_QUALITY });
}
