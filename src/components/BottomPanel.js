import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { Modal, Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useColors from "../hooks/useColors";
import ModalToastHost from "./ModalToastHost";
import SheetHeader from "./SheetHeader";
import { TextInputContext } from "./TextField";

const TALL_SNAP_POINTS = ["90%"];
const SHEET_INPUT = { Input: cssInterop(BottomSheetTextInput, { className: "style" }) };

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/**
 * On iOS the sheet moves with React Native's keyboard events. Android sends those for the main
 * window only, so there the sheet's container shrinks instead.
 */
function SheetContainer({ children }) {
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === "android"}
      behavior="padding"
      style={{ flex: 1 }}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
        <ModalToastHost />
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

export default function BottomPanel({ title, onClose, isTall, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const header = <SheetHeader title={title} onClose={onClose} />;
  // A Modal keeps the children in their React tree; BottomSheetModal's portal would lose contexts.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SheetContainer>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          android_keyboardInputMode="adjustResize"
          backdropComponent={Backdrop}
          backgroundStyle={{ backgroundColor: colors.surface, borderRadius: 24 }}
          handleIndicatorStyle={{ backgroundColor: colors.outline }}
          onClose={onClose}
        >
          {isTall ? (
            <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {header}
              <View className="px-5 pb-5" style={{ marginBottom: insets.bottom }}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </SheetContainer>
    </Modal>
  );
}
