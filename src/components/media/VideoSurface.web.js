import { FILL_STYLE } from "./styles";

export default function VideoSurface({ uri, label, onError }) {
  return (
    <video
      autoPlay
      controls
      playsInline
      src={uri}
      aria-label={label}
      style={FILL_STYLE}
      onError={onError}
    />
  );
}
