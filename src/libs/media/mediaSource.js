import { Image } from "expo-image";
import { createAuthorizationHeader } from "../../api/client";
import { SERVER_URL } from "../../constants/serverUrl";
import { store } from "../../redux/store";
import { deleteCacheFiles } from "./cacheFiles";
import { getMediaPath } from "./mediaPath";

/** The image source of a stored file. `size` is "small", "medium" or undefined for the original. */
export function getMediaSource(mediaId, size) {
  return {
    uri: `${SERVER_URL}${getMediaPath(mediaId, size)}`,
    headers: createAuthorizationHeader(store.getState().session.token),
  };
}

export async function clearMediaCache() {
  deleteCacheFiles();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
