import { useState } from "react";
import useLocalImageUri from "../../hooks/media/useLocalImageUri";
import FillImage from "./FillImage";

/** A chosen or queued image, or a video's poster, that fills its parent. */
export default function LocalImage({ file, alt = "", contentFit = "cover" }) {
  const uri = useLocalImageUri(file);
  const [failedUri, setFailedUri] = useState(null);
  if (!uri || uri === failedUri) return null;
  return (
    <FillImage
      source={{ uri }}
      cachePolicy="none"
      contentFit={contentFit}
      alt={alt}
      onError={() => setFailedUri(uri)}
    />
  );
}
