import { getMediaPath } from "./mediaPath";

/** The browser authenticates with the session cookie. */
export function getMediaSource(mediaId, size) {
  return { uri: getMediaPath(mediaId, size) };
}

/** A page cannot clear the HTTP cache; the server's response headers govern it. */
export async function clearMediaCache() {}
