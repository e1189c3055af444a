import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import useColors from "../../hooks/useColors";

const SNAP_POINTS = ["100%"];

/** The member picker's sheet. It rises above the composer, so typing goes on while it is open. */
export default function MentionPanel({ onClose, children }) {
  const colors = useColors();
  return (
    <View className="h-48 overflow-hidden">
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={false}
        snapPoints={SNAP_POINTS}
        backgroundStyle={{ backgroundColor: colors.surface }}
        handleIndicatorStyle={{ backgroundColor: colors.outline }}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="always">{children}</BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
