import { checkDownload } from "../../api/media";
import { getMediaPath } from "./mediaPath";

/** A browser has no pins to protect, so it streams from the file's own address. */
export async function fetchLocalCopy(file, { size } = {}) {
  const url = getMediaPath(file.id, size);
  await checkDownload(url);
  return url;
}
