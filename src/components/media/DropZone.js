import { View } from "react-native";

/** Phones have no drag and drop, so only the layout of the browser's version remains. */
export default function DropZone({ className = "flex-1", children }) {
  return <View className={className}>{children}</View>;
}
