import { FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM } from "mediabunny";

export async function probeVideo(videoPath) {
  const input = new Input({
    source: new FilePathSource(videoPath),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error("The container has no video track");

    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      // Computed from the samples, because the header's duration can be absent or wrong.
      durationSeconds: await input.computeDuration(),
    };
  } finally {
    input.dispose();
  }
}
