import { Image } from "expo-image";
import { useSelector } from "react-redux";
import { getMediaSource } from "../../libs/media/mediaSource";

const FILL_STYLE = { width: "100%", height: "100%" };

/** A stored image, or a video's poster, that fills its parent. */
export default function MediaImage({ mediaId, size, alt = "", contentFit = "cover" }) {
  const keepSignedIn = useSelector((state) => state.session.keepSignedIn);
  return (
    <Image
      source={getMediaSource(mediaId, size)}
      recyclingKey={mediaId}
      cachePolicy={keepSignedIn ? "memory-disk" : "memory"}
      contentFit={contentFit}
      accessibilityLabel={alt}
      style={FILL_STYLE}
    />
  );
}
