import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { FILL_STYLE } from "./styles";

/** Plays the video at `uri` from the moment it is mounted, with the system's controls. */
export default function VideoSurface({ uri, label, onError }) {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });
  return (
    <VideoView
      nativeControls
      player={player}
      // Android's default surface ignores the rounded corners of its parent.
      surfaceType="textureView"
      accessibilityLabel={label}
      style={FILL_STYLE}
    />
  );
}
