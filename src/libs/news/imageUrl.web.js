import { getMediaPath } from "../media/mediaPath";

/** A data URL, unlike an object URL, needs no revoking when the picture leaves the editor. */
function readAsDataUrl(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

export async function loadImageUrl(mediaId, localFile) {
  return localFile?.blob ? readAsDataUrl(localFile.blob) : getMediaPath(mediaId, "medium");
}
