import { useState } from "react";
import { View } from "react-native";
import { getFrameAspectRatio } from "../../helpers/media";
import useTranslation from "../../hooks/useTranslation";
import Touchable from "../Touchable";
import ImageViewer from "./ImageViewer";
import MediaImage from "./MediaImage";

function getColumnCount(imageCount) {
  return imageCount === 4 ? 2 : Math.min(imageCount, 3);
}

/** Thumbnails of the stored images `files`, which open the full-screen viewer. */
export default function ImageGrid({ files, onLongPress }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const isSingle = files.length === 1;
  const cellStyle = { width: `${Math.floor(1000 / getColumnCount(files.length)) / 10}%` };
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {files.map((file, index) => (
        <View key={file.id} className="p-0.5" style={cellStyle}>
          <Touchable
            aria-label={t("media.openNamed", { name: file.name })}
            className="overflow-hidden rounded-xl bg-border"
            style={{ aspectRatio: isSingle ? getFrameAspectRatio(file) : 1 }}
            onPress={() => setOpenIndex(index)}
            onLongPress={onLongPress}
          >
            <MediaImage mediaId={file.id} size={isSingle ? "medium" : "small"} />
          </Touchable>
        </View>
      ))}
      {openIndex !== null && (
        <ImageViewer files={files} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
