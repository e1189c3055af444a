import { useState } from "react";
import useLocalImageUri from "../../hooks/media/useLocalImageUri";
import FillImage from "./FillImage";

/** A chosen or queued image, or a video's poster, that fills its parent. */
export default function LocalImage({ file }) {
  const uri = useLocalImageUri(file);
  const [failedUri, setFailedUri] = useState(null);
  if (!uri || uri === failedUri) return null;
  return (
    <FillImage
      source={{ uri }}
      cachePolicy="none"
      contentFit="cover"
      alt=""
      onError={() => setFailedUri(uri)}
    />
  );
}
