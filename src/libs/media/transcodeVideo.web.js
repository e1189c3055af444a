import {
  BlobSource,
  BufferTarget,
  canEncodeAudio,
  canEncodeVideo,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from "mediabunny";
import { getVideoTarget } from "./uploadTargets";

const SAMPLED_PACKET_COUNT = 300;
const MAX_FRAME_RATE = 30;

/** Empty options copy the track, which suits H.264 that is small or that cannot be re-encoded. */
async function getVideoOptions(track, target) {
  const { averageBitrate, averagePacketRate } =
    await track.computePacketStats(SAMPLED_PACKET_COUNT);
  const canTranscode = (await track.canDecode()) && (await canEncodeVideo("avc", target));
  const isH264 = (await track.getCodec()) === "avc";
  if (isH264 && (averageBitrate <= target.bitrate || !canTranscode)) return {};
  const frameRate = averagePacketRate > MAX_FRAME_RATE + 1 ? MAX_FRAME_RATE : undefined;
  return { ...target, codec: "avc", fit: "fill", frameRate };
}

/** AAC is copied. Other audio becomes Opus where the browser has no AAC encoder. */
async function getAudioOptions(track) {
  const canOutputAac = (await track.getCodec()) === "aac" || (await canEncodeAudio("aac"));
  return { codec: canOutputAac ? "aac" : "opus" };
}

async function convertInput(input, { signal, onProgress }) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error("The container has no video track");
  const target = getVideoTarget({
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: "in-memory" }),
    target: new BufferTarget(),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: "primary",
    video: await getVideoOptions(track, target),
    audio: getAudioOptions,
    // The input's tags include the recording location.
    tags: {},
    showWarnings: false,
  });
  const [discarded] = conversion.discardedTracks;
  if (discarded) throw new Error(`A track cannot be converted (${discarded.reason})`);

  signal.throwIfAborted();
  signal.addEventListener("abort", () => conversion.cancel());
  conversion.onProgress = (fraction) => onProgress(fraction);
  await conversion.execute();

  const blob = new Blob([output.target.buffer], { type: "video/mp4" });
  return {
    blob,
    sizeBytes: blob.size,
    width: target.width,
    height: target.height,
    durationSeconds: await input.computeDuration(),
  };
}

export async function transcodeVideo(blob, options) {
  const input = new Input({ source: new BlobSource(blob), formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    return await convertInput(input, options);
  } finally {
    input.dispose();
  }
}
