import { File } from "expo-file-system";
import { setExtension } from "../../../common/mediaTypes";
import { createAuthorizationHeader, getToken } from "../../api/client";
import { checkDownload } from "../../api/media";
import { SERVER_URL } from "../../constants/serverUrl";
import { createId } from "../../helpers/ids";
import { createCacheFile } from "./cacheFiles";
import { getMediaPath } from "./mediaPath";
import { withStallTimeout } from "./stallTimeout";

/**
 * Downloads the API path `url` to `destination`. expo-file-system uses URLSession and OkHttp, which
 * obey the pinned key; the networking of a video player, PDF view or web view may not.
 */
export async function downloadToFile(url, destination, options = {}) {
  // Android writes while it receives, so an interrupted download must not have the final name.
  const partialUri = new File(destination.parentDirectory, `${createId()}.partial`).uri;
  const headers = createAuthorizationHeader(await getToken());
  try {
    const downloadedFile = await withStallTimeout(options, ({ signal, onProgress }) =>
      File.downloadFileAsync(`${SERVER_URL}${url}`, new File(partialUri), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      }),
    );
    await downloadedFile.move(destination, { overwrite: true });
  } catch (error) {
    const partialFile = new File(partialUri);
    if (partialFile.exists) partialFile.delete();
    // The native error has no response body, so the API client determines the cause.
    if (!options.signal?.aborted) await checkDownload(url);
    throw error;
  }
}

/**
 * Resolves to the URI of a local copy of the stored `file`, which lasts until sign-out at most.
 * An original is reused only while the server still grants access; a thumbnail also offline.
 */
export async function fetchLocalCopy(file, { size, ...options } = {}) {
  const url = getMediaPath(file.id, size);
  const copy = size
    ? createCacheFile(`${file.id}-${size}`, "thumbnail.webp")
    : createCacheFile(`${file.id}-original`, setExtension(file.name, file.mimeType));
  if (!copy.exists) await downloadToFile(url, copy, options);
  else if (!size) await checkDownload(url);
  return copy.uri;
}

/** A stored image as a data URI, for a web view that must make no request of its own. */
export async function fetchImageDataUri(mediaId) {
  const uri = await fetchLocalCopy({ id: mediaId }, { size: "medium" });
  return `data:image/webp;base64,${await new File(uri).base64()}`;
}
