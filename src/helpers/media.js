import { i18n } from "../libs/i18n";
import { formatNumber } from "./format";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const WIDEST_ASPECT_RATIO = 16 / 9;

export function formatFileSize(sizeBytes) {
  if (sizeBytes < MEGABYTE) {
    return i18n.t("media.kilobytes", { number: formatNumber(Math.ceil(sizeBytes / KILOBYTE)) });
  }
  const megabytes = Math.round((sizeBytes / MEGABYTE) * 10) / 10;
  return i18n.t("media.megabytes", { number: formatNumber(megabytes) });
}

/** Minutes and seconds, such as "1:05". */
export function formatVideoDuration(durationSeconds) {
  const totalSeconds = Math.max(1, Math.round(durationSeconds));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** The aspect ratio of an image's or video's frame in a list: its own, from square to 16:9. */
export function getFrameAspectRatio({ width, height }) {
  if (!width || !height) return WIDEST_ASPECT_RATIO;
  return Math.min(Math.max(width / height, 1), WIDEST_ASPECT_RATIO);
}

/** The `size` for the full-screen viewer: the original, except for TIFF, which few systems show. */
export function getViewerSize(file) {
  return file.mimeType === "image/tiff" ? "medium" : undefined;
}
