import { File } from "expo-file-system";
import { fetchImageDataUri } from "../media/localCopy";

/**
 * A data URL of a picture for a web view, or null when it cannot be loaded. `localFile` is the
 * picture's file if it was chosen on this device.
 */
export async function loadImageUrl(mediaId, localFile) {
  try {
    if (!localFile?.uri) return await fetchImageDataUri(mediaId);
    return `data:${localFile.mimeType};base64,${await new File(localFile.uri).base64()}`;
  } catch {
    return null;
  }
}
