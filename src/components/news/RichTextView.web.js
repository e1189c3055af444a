import { useMemo } from "react";
import { IMAGE_SOURCE_PATTERN, replaceImageSources } from "../../../common/richText";
import useColors from "../../hooks/useColors";
import { getMediaPath } from "../../libs/media/mediaPath";
import createRichTextCss from "./richTextCss";

/** `html` must come from the server, which has sanitized it. */
export default function RichTextView({ html, onImagePress }) {
  const colors = useColors();
  const markup = useMemo(
    () => ({
      __html: replaceImageSources(html, (mediaId) => `src="${getMediaPath(mediaId, "medium")}"`),
    }),
    [html],
  );

  function handleClick({ target }) {
    const mediaId = IMAGE_SOURCE_PATTERN.exec(target.getAttribute("src") ?? "")?.[1];
    if (mediaId && !target.closest("a")) onImagePress(mediaId);
  }

  return (
    <>
      <style>{createRichTextCss(colors)}</style>
      <div
        className="rich-text"
        dir="auto"
        onClick={handleClick}
        dangerouslySetInnerHTML={markup}
      />
    </>
  );
}
