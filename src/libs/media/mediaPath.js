/** The API path of a stored file. `size` is "small", "medium" or undefined for the original. */
export function getMediaPath(mediaId, size) {
  return `/media/${mediaId}${size ? `?size=${size}` : ""}`;
}
