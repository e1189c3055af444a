import { showErrorToast } from "../toast";
import { saveApiResponse, saveMediaFile } from "./saveFile";

// A browser saves the file, and a phone opens the share sheet. Failures show as a toast.

/** Downloads the stored `file`. `options` may hold `signal` and `onProgress`. */
export async function downloadMedia(file, options = {}) {
  try {
    await saveMediaFile(file, options);
  } catch (error) {
    if (!options.signal?.aborted) showErrorToast(error);
  }
}

/** Downloads the response to a GET of the API path `url`, such as a CSV export, as `fileName`. */
export function downloadFromApi({ url, fileName }) {
  return saveApiResponse({ url, fileName }).catch(showErrorToast);
}
