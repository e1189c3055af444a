import { getDocumentAsync } from "expo-document-picker";
import { MEDIA_TYPES } from "../../../common/mediaTypes";

function getPickerTypes(kind) {
  if (kind === "image" || kind === "video") return [`${kind}/*`];
  return MEDIA_TYPES.filter((type) => type.kind === kind).map((type) => type.mimeType);
}

/** Describes a browser's File as a picked file. */
export function toPickedFile(blob) {
  return { name: blob.name, mimeType: blob.type, sizeBytes: blob.size, blob };
}

function readAsset({ file, name, mimeType, size, uri }) {
  return file ? toPickedFile(file) : { name, mimeType, sizeBytes: size, uri };
}

/** Opens the system's file picker, which needs no permission. */
export async function pickDocuments({ accept, isMultiple }) {
  const { assets } = await getDocumentAsync({
    type: accept ? [accept].flat().flatMap(getPickerTypes) : "*/*",
    multiple: isMultiple,
    base64: false,
  });
  return assets?.map(readAsset) ?? [];
}
