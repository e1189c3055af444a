import { createContext, use } from "react";
import ImageViewing from "react-native-image-viewing";
import { describeError } from "../../helpers/errorText";
import { useLocalImageCopies } from "../../hooks/media/useMediaContent";
import Notice from "../Notice";
import ToastHost from "../ToastHost";
import ViewerHeader from "./ViewerHeader";

// The library takes its header as a component type, which must stay the same to keep its state.
const HeaderContext = createContext(null);

function GalleryHeader() {
  const { error, ...headerProps } = use(HeaderContext);
  return (
    <>
      <ViewerHeader {...headerProps} />
      {error && <Notice tone="danger" message={describeError(error)} className="m-4" />}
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
      <ImageViewing
        visible
        images={queries.map((query) => ({ uri: query.data }))}
        keyExtractor={(source, imageIndex) => source.uri ?? String(imageIndex)}
        imageIndex={initialIndex}
        HeaderComponent={GalleryHeader}
        onImageIndexChange={onIndexChange}
        onRequestClose={onClose}
      />
    </HeaderContext>
  );
}
