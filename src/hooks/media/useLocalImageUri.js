import { useEffect, useEffectEvent, useState } from "react";
import { useSelector } from "react-redux";
import { getMediaKind } from "../../../common/media";
import { getFileStore } from "../../libs/media/fileStore";
import { openFileUri } from "../../libs/media/fileUri";
import { createVideoPoster } from "../../libs/media/videoPoster";

/** The URI of a chosen or queued image, or of a video's poster; undefined until there is one. */
export default function useLocalImageUri(file) {
  const session = useSelector((state) => state.session);
  const [image, setImage] = useState(null);

  const openImage = useEffectEvent(async () => {
    const content = file.uri || file.blob ? file : await getFileStore("outbox", session).load(file);
    return openFileUri(getMediaKind(file) === "video" ? await createVideoPoster(content) : content);
  });

  useEffect(() => {
    let isCurrent = true;
    // A file that this device cannot decode keeps its icon.
    const opening = openImage().catch(() => null);
    opening.then((opened) => isCurrent && setImage({ fileId: file.id, uri: opened?.uri }));
    return () => {
      isCurrent = false;
      opening.then((opened) => opened?.release());
    };
  }, [file.id]);

  return image?.fileId === file.id ? image.uri : undefined;
}
