import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { useQueuedWrites } from "../../hooks/outbox/useQueuedWrites";
import WritePanel from "./WritePanel";

/** The outbox's writes that satisfy `isMatch`, each marked as pending or failed. */
export default function QueuedWriteList({ isMatch, className }) {
  const writes = useQueuedWrites(isMatch);
  if (writes.length === 0) return null;
  return (
    <View className={joinClasses("gap-3", className)}>
      {writes.map((write) => (
        <WritePanel key={write.id} write={write} />
      ))}
    </View>
  );
}
