import { shareAsync } from "expo-sharing";
import { findMediaTypeByName } from "../../../common/mediaTypes";
import { createCacheFile } from "./cacheFiles";
import { downloadToFile, fetchLocalCopy } from "./localCopy";

export async function saveMediaFile(file, options) {
  const uri = await fetchLocalCopy(file, options);
  await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

export async function saveApiResponse({ url, fileName }) {
  const destination = createCacheFile("exports", fileName);
  await downloadToFile(url, destination);
  const mimeType = findMediaTypeByName(fileName)?.mimeType;
  await shareAsync(destination.uri, { mimeType, dialogTitle: fileName });
}
