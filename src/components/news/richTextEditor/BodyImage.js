import { NodeViewWrapper } from "@tiptap/react";
import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";
import { IMAGE_SOURCE_PATTERN } from "../../../../common/richText";

export const ImageLoaderContext = createContext(null);

/** Shows a picture through the app, since it may not be uploaded yet and a web view has no token. */
export default function BodyImage({ node }) {
  const loadImage = useEffectEvent(useContext(ImageLoaderContext));
  const mediaId = IMAGE_SOURCE_PATTERN.exec(node.attrs.src)?.[1];
  const [url, setUrl] = useState(null);
  useEffect(() => {
    if (mediaId) loadImage(mediaId).then(setUrl);
  }, [mediaId]);
  return (
    <NodeViewWrapper data-drag-handle>
      <img src={url} alt={node.attrs.alt ?? ""} />
    </NodeViewWrapper>
  );
}
