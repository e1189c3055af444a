import { View } from "react-native";
import { joinClasses } from "../helpers/classNames";

/** A padded, rounded surface that groups content on the background. */
export default function Panel({ className, ...props }) {
  return <View className={joinClasses("gap-3 rounded-2xl bg-surface p-4", className)} {...props} />;
}
