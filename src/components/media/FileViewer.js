import { View } from "react-native";
import FilePreview from "./FilePreview";
import ViewerModal from "./ViewerModal";

/** The full-screen preview of a stored `file`, open while mounted. */
export default function FileViewer({ file, onClose }) {
  return (
    <ViewerModal file={file} onClose={onClose}>
      <View className="flex-1 bg-background">
        <FilePreview file={file} />
      </View>
    </ViewerModal>
  );
}
