import { sendRequest } from "./client";

/** Uploads a local file under its own id. `onProgress` receives a fraction from 0 to 1. */
export function uploadMedia(file, { signal, onProgress }) {
  const data = new FormData();
  data.append(
    "file",
    file.blob ?? { uri: file.uri, name: file.name, type: file.mimeType },
    file.name,
  );
  return sendRequest({
    method: "POST",
    url: "/media",
    params: { id: file.id },
    headers: { "Content-Type": "multipart/form-data" },
    data,
    signal,
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
