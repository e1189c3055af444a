import { createContext, use } from "react";
import { View } from "react-native";
import ImageViewing from "react-native-image-viewing";
import { describeError } from "../../helpers/errorText";
import { useLocalImageCopies } from "../../hooks/media/useMediaContent";
import useTranslation from "../../hooks/useTranslation";
import Notice from "../Notice";
import ToastHost from "../ToastHost";
import ViewerHeader from "./ViewerHeader";

// The library takes its header as a component type, which must stay the same to keep its state.
const HeaderContext = createContext(null);

// The library computes the index from a left-to-right scroll offset, so its list must not mirror.
const HOST_STYLE = { position: "absolute", direction: "ltr" };

function GalleryHeader() {
  const { direction } = useTranslation();
  const { error, ...headerProps } = use(HeaderContext);
  return (
    <>
      <View style={{ direction }}>
        <ViewerHeader {...headerProps} />
        {error && <Notice tone="danger" message={describeError(error)} className="m-4" />}
      </View>
      <ToastHost />
    </>
  );
}

/** Pages through `files` by swiping, and zooms by pinching or a double tap. */
export default function ImageGallery({
  files,
  initialIndex,
  index,
  subtitle,
  onIndexChange,
  onClose,
}) {
  const queries = useLocalImageCopies(files, index);
  return (
    <HeaderContext value={{ file: files[index], error: queries[index].error, subtitle, onClose }}>
      <View style={HOST_STYLE}>
        <ImageViewing
          visible
          images={queries.map((query) => ({ uri: query.data }))}
          keyExtractor={(source, imageIndex) => source.uri ?? String(imageIndex)}
          imageIndex={initialIndex}
          HeaderComponent={GalleryHeader}
          onImageIndexChange={onIndexChange}
          onRequestClose={onClose}
        />
      </View>
    </HeaderContext>
  );
}
