import { useState } from "react";
import useTranslation from "../../hooks/useTranslation";
import ImageGallery from "./ImageGallery";

/**
 * Shows the stored images `files` full screen while mounted. An image from inside a post's body
 * needs only its `id`.
 */
export default function ImageViewer({ files, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const index = Math.min(requestedIndex, files.length - 1);
  const position = t("media.position", { number: index + 1, total: files.length });
  return (
    <ImageGallery
      files={files.map((file) => ({ name: t("media.picture"), mimeType: "image/jpeg", ...file }))}
      initialIndex={initialIndex}
      index={index}
      subtitle={files.length > 1 ? position : undefined}
      onIndexChange={setRequestedIndex}
      onClose={onClose}
    />
  );
}
