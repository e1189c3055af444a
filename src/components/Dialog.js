import { Modal, ScrollView, View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import KeyboardArea from "./KeyboardArea";
import ModalToastHost from "./ModalToastHost";
import SheetHeader from "./SheetHeader";

/** A modal panel, open while mounted: centred, or along the bottom edge when `isDocked`. */
export default function Dialog({ title, onClose, isTall, isDocked, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardArea>
        <View
          className={joinClasses(
            "flex-1 items-center",
            isDocked ? "justify-end" : "justify-center px-6",
          )}
        >
          <View
            className="absolute inset-0 bg-scrim/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            className={joinClasses(
              "max-h-[88%] w-full overflow-hidden bg-surface",
              isDocked ? "rounded-t-3xl" : "max-w-lg rounded-3xl",
              isTall && "h-[640px]",
            )}
          >
            <SheetHeader title={title} onClose={onClose} />
            {isTall ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-5 pb-5">
                {children}
              </ScrollView>
            )}
          </View>
        </View>
      </KeyboardArea>
      <ModalToastHost />
    </Modal>
  );
}
