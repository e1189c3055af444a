import { useSelector } from "react-redux";
import { getMediaSource } from "../../libs/media/mediaSource";
import FillImage from "./FillImage";

/** A stored image, or a video's poster, that fills its parent. */
export default function MediaImage({ mediaId, size, alt = "", contentFit = "cover", ...props }) {
  const keepSignedIn = useSelector((state) => state.session.keepSignedIn);
  return (
    <FillImage
      source={getMediaSource(mediaId, size)}
      recyclingKey={mediaId}
      cachePolicy={keepSignedIn ? "memory-disk" : "memory"}
      contentFit={contentFit}
      alt={alt}
      {...props}
    />
  );
}
