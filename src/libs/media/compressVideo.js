import { File } from "expo-file-system";
import { getVideoMetaData, Video } from "react-native-compressor";
import { createCacheFile } from "./cacheFiles";
import { MAX_VIDEO_EDGE } from "./uploadTargets";

/** Transcodes the local video `file` to H.264 in MP4, and resolves to the fields that change. */
export async function compressVideo(file, { signal, onProgress }) {
  let cancellationId;
  const cancelCompression = () => Video.cancelCompression(cancellationId);
  const options = {
    maxSize: MAX_VIDEO_EDGE,
    progressDivider: 1,
    getCancellationId: (id) => (cancellationId = id),
  };
  signal.addEventListener("abort", cancelCompression);
  const outputUri = await Video.compress(file.uri, options, onProgress).finally(() =>
    signal.removeEventListener("abort", cancelCompression),
  );
  // The library resolves to its input when the export fails or has nothing to gain.
  if (!outputUri.toLowerCase().endsWith(".mp4")) {
    throw new Error("Video.compress returned no MP4 file");
  }

  const output = createCacheFile(file.id, "compressed.mp4");
  await new File(outputUri).move(output);
  const { width, height, duration } = await getVideoMetaData(output.uri);
  return { uri: output.uri, sizeBytes: output.size, width, height, durationSeconds: duration };
}
