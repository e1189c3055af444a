import * as z from "zod/mini";
import { getMediaKind, mediaFileSchema } from "../../common/media";
import { createFieldError } from "../../common/validation";
import { withStallTimeout } from "../libs/media/stallTimeout";
import { createVideoPoster } from "../libs/media/videoPoster";
import { sendRequest } from "./client";

const textPreviewSchema = z.looseObject({ text: z.string(), isTruncated: z.boolean() });

function appendFile(form, fieldName, file) {
  form.append(fieldName, file.blob ?? { uri: file.uri, name: fieldName, type: file.mimeType });
}

async function createUploadForm(file) {
  const form = new FormData();
  // React Native percent-encodes the file name of a part, so the name has a field of its own.
  form.append("name", file.name);
  appendFile(form, "file", file);
  // A video is still worth sending when its poster cannot be made.
  const poster =
    getMediaKind(file) === "video" && (await createVideoPoster(file).catch(() => null));
  if (poster) appendFile(form, "poster", poster);
  return form;
}

/** Uploads a local file under its own id. `onProgress` receives a fraction from 0 to 1. */
export async function uploadMedia(file, { signal, onProgress } = {}) {
  // The system has evicted the stored copy, so repeating the upload cannot succeed.
  if (!file.blob && !file.uri) throw createFieldError("file", { code: "file_unavailable" });
  const data = await createUploadForm(file);
  return withStallTimeout({ signal, onProgress }, (transfer) =>
    sendRequest(
      {
        method: "POST",
        url: "/media",
        params: { id: file.id },
        headers: { "Content-Type": "multipart/form-data" },
        data,
        timeout: 0,
        signal: transfer.signal,
        onUploadProgress: ({ progress = 0 }) => transfer.onProgress(progress),
      },
      mediaFileSchema,
    ),
  );
}

/** Requests the first byte at `url`, and throws the ApiError that a download of it would meet. */
export async function checkDownload(url) {
  await sendRequest({ url, headers: { Range: "bytes=0-0" } });
}

export function fetchTextPreview(mediaId) {
  return sendRequest({ url: `/media/${mediaId}/text` }, textPreviewSchema);
}
