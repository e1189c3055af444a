import { View } from "react-native";
import useIdleSignOut from "../../hooks/auth/useIdleSignOut";
import { USER_INPUT_HANDLERS } from "../../libs/userInput";

/** Watches for user input in `children`, and signs an idle user out of a shared device. */
export default function IdleSignOutArea({ children }) {
  useIdleSignOut();
  return (
    <View className="flex-1" {...USER_INPUT_HANDLERS}>
      {children}
    </View>
  );
}
