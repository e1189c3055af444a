import { encodeImage } from "./encodeImage.web";

// Browsers postpone media loading in a background tab.
const LOAD_TIMEOUT_MS = 10_000;
// The first frame of an edited video is often black.
const POSTER_TIME_SECONDS = 1;

function loadPosterFrame(url) {
  return new Promise((resolve, reject) => {
    const video = document.createElement("video");
    AbortSignal.timeout(LOAD_TIMEOUT_MS).addEventListener("abort", reject);
    video.onerror = () => reject(video.error);
    video.onseeked = () => resolve(video);
    video.onloadedmetadata = () => {
      video.currentTime = Math.min(POSTER_TIME_SECONDS, video.duration / 2);
    };
    video.src = url;
  });
}

export async function createVideoPoster(file) {
  const url = URL.createObjectURL(file.blob);
  try {
    const video = await loadPosterFrame(url);
    const poster = { width: video.videoWidth, height: video.videoHeight, mimeType: "image/jpeg" };
    return { ...poster, blob: await encodeImage(video, poster) };
  } finally {
    URL.revokeObjectURL(url);
  }
}
