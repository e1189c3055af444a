import { View } from "react-native";
import Spinner from "./Spinner";

export default function LoadingState() {
  return (
    <View className="grow items-center justify-center p-12">
      <Spinner size="large" />
    </View>
  );
}
