import { Image } from "expo-image";
import { useSelector } from "react-redux";
import { getMediaSource } from "../../libs/media/mediaSource";
import { FILL_STYLE } from "./styles";

/** A stored image, or a video's poster, that fills its parent. */
export default function MediaImage({ mediaId, size, alt = "", contentFit = "cover", ...props }) {
  const keepSignedIn = useSelector((state) => state.session.keepSignedIn);
  return (
    <Image
      source={getMediaSource(mediaId, size)}
      recyclingKey={mediaId}
      cachePolicy={keepSignedIn ? "memory-disk" : "memory"}
      contentFit={contentFit}
      accessibilityLabel={alt}
      style={FILL_STYLE}
      {...props}
    />
  );
}
