import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import { CODEC, createDecoderConfiguration, encodeKeyFrame } from "./h264.js";

const AAC_CONFIG = {
  codec: "mp4a.40.2",
  sampleRate: 48_000,
  numberOfChannels: 2,
  description: Uint8Array.of(0x11, 0x90),
};
const SILENT_AAC_FRAME = Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c);
const AAC_FRAME_SECONDS = 1024 / AAC_CONFIG.sampleRate;

function renderGradient({ width, height, frameIndex }) {
  const row = Array.from({ length: width }, (_, x) => [(x + frameIndex * 8) % 256, 110, 60]);
  return Buffer.alloc(width * height * 3, Buffer.from(row.flat()));
}

async function addSilence(source, durationSeconds) {
  for (let index = 0; index < Math.floor(durationSeconds / AAC_FRAME_SECONDS); index += 1) {
    const timestamp = index * AAC_FRAME_SECONDS;
    const packet = new EncodedPacket(SILENT_AAC_FRAME, "key", timestamp, AAC_FRAME_SECONDS);
    await source.add(packet, { decoderConfig: AAC_CONFIG });
  }
}

/**
 * A playable H.264 clip with a silent AAC track. `width` and `height` are multiples of 16,
 * `container` is "mp4" or "mov", and `renderFrame({ width, height, frameIndex })` gives RGB bytes.
 */
export async function createVideo({
  durationSeconds = 2,
  width = 128,
  height = 80,
  frameRate = 2,
  rotation = 0,
  container = "mp4",
  renderFrame = renderGradient,
} = {}) {
  const format = container === "mov" ? new MovOutputFormat() : new Mp4OutputFormat();
  const output = new Output({ format, target: new BufferTarget() });
  const videoSource = new EncodedVideoPacketSource("avc");
  const audioSource = new EncodedAudioPacketSource("aac");
  output.addVideoTrack(videoSource, { rotation });
  output.addAudioTrack(audioSource);
  await output.start();

  const description = createDecoderConfiguration({ width, height });
  const decoderConfig = { codec: CODEC, codedWidth: width, codedHeight: height, description };
  for (let frameIndex = 0; frameIndex < durationSeconds * frameRate; frameIndex += 1) {
    const pixels = await renderFrame({ width, height, frameIndex });
    const data = encodeKeyFrame({ pixels, width, height }, frameIndex);
    const packet = new EncodedPacket(data, "key", frameIndex / frameRate, 1 / frameRate);
    await videoSource.add(packet, { decoderConfig });
  }
  await addSilence(audioSource, durationSeconds);
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
