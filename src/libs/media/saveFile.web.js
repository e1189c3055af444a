import { sendRequest } from "../../api/client";
import { fetchLocalCopy } from "./localCopy";

// Safari reads a blob only after the user has confirmed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

function startDownload(url, fileName) {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

function parseErrorBody(data, headers, status) {
  const isApiError = status >= 400 && headers["content-type"]?.startsWith("application/json");
  return isApiError ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export async function saveMediaFile(file) {
  startDownload(await fetchLocalCopy(file), file.name);
}

export async function saveApiResponse({ url, fileName }) {
  const content = await sendRequest({
    url,
    timeout: 0,
    responseType: "arraybuffer",
    transformResponse: parseErrorBody,
  });
  const objectUrl = URL.createObjectURL(new Blob([content], { type: "application/octet-stream" }));
  startDownload(objectUrl, fileName);
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
}
