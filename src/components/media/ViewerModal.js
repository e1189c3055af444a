import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ModalToastHost from "../ModalToastHost";
import ViewerHeader from "./ViewerHeader";

/** A full-screen view of `file`, open while mounted. */
export default function ViewerModal({ file, subtitle, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      aria-label={file.name}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim" style={{ paddingBottom: insets.bottom }}>
        <ViewerHeader file={file} subtitle={subtitle} onClose={onClose} />
        {children}
        <ModalToastHost />
      </View>
    </Modal>
  );
}
