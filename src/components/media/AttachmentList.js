import { View } from "react-native";
import { getMediaKind, isImage } from "../../../common/media";
import { joinClasses } from "../../helpers/classNames";
import AttachmentRow from "./AttachmentRow";
import ImageGrid from "./ImageGrid";
import VideoPlayer from "./VideoPlayer";

const isVideo = (file) => getMediaKind(file) === "video";

/** Stored `files` across the parent's width: a grid of images, then videos, then rows. */
export default function AttachmentList({ files, onLongPress, className }) {
  if (files.length === 0) return null;
  const images = files.filter(isImage);
  const otherFiles = files.filter((file) => !isImage(file) && !isVideo(file));
  return (
    <View className={joinClasses("gap-2", className)}>
      {images.length > 0 && <ImageGrid files={images} onLongPress={onLongPress} />}
      {files.filter(isVideo).map((file) => (
        <VideoPlayer key={file.id} file={file} className="rounded-xl" onLongPress={onLongPress} />
      ))}
      {otherFiles.map((file) => (
        <AttachmentRow key={file.id} file={file} onLongPress={onLongPress} />
      ))}
    </View>
  );
}
