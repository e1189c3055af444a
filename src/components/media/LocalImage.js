import { Image } from "expo-image";
import { useState } from "react";
import useLocalImageUri from "../../hooks/media/useLocalImageUri";
import { FILL_STYLE } from "./styles";

/** A chosen or queued image, or a video's poster, that fills its parent. */
export default function LocalImage({ file, alt = "", contentFit = "cover" }) {
  const uri = useLocalImageUri(file);
  const [failedUri, setFailedUri] = useState(null);
  if (!uri || uri === failedUri) return null;
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit={contentFit}
      accessibilityLabel={alt}
      style={FILL_STYLE}
      onError={() => setFailedUri(uri)}
    />
  );
}
