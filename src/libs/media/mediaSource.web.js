import { THUMBNAIL_CACHE_NAME } from "../../constants/caches";
import { getMediaPath } from "./mediaPath";

/** The browser authenticates with the session cookie. */
export function getMediaSource(mediaId, size) {
  return { uri: getMediaPath(mediaId, size) };
}

/** Clears the service worker's copies. The HTTP cache revalidates each use, so it needs no clearing. */
export async function clearMediaCache() {
  await caches.delete(THUMBNAIL_CACHE_NAME);
}
