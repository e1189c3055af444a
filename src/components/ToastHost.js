import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import Notice from "./Notice";

const HEADER_CLEARANCE = 64;

function createRenderer(tone) {
  return function renderToast({ text1, isVisible }) {
    if (!isVisible) return null;
    return (
      <View className="mx-4 max-w-[90%] rounded-2xl bg-surface shadow-md shadow-scrim/30">
        <Notice tone={tone} message={text1} />
      </View>
    );
  };
}

const RENDERERS = {
  success: createRenderer("success"),
  error: createRenderer("danger"),
  info: createRenderer("info"),
};

export default function ToastHost() {
  return <Toast config={RENDERERS} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}
