import { createVideoThumbnail } from "react-native-compressor";

/** A frame from the start of a local video, as a local JPEG file. */
export async function createVideoPoster(file) {
  const { path } = await createVideoThumbnail(file.uri);
  // iOS returns a path, and Android a URI.
  return { uri: path.startsWith("file://") ? path : `file://${path}`, mimeType: "image/jpeg" };
}
