import { View } from "react-native";
import { useQueuedWrites } from "../../hooks/outbox/useQueuedWrites";
import WritePanel from "../outbox/WritePanel";

/** The posts that wait in the outbox to be saved in `state`. */
export default function QueuedPosts({ state }) {
  const writes = useQueuedWrites(
    (write) =>
      write.kind === "postSave" && write.state !== "sent" && write.request.data.state === state,
  );
  return writes.map((write) => (
    <View key={write.id} className="mx-4 mt-2">
      <WritePanel write={write} />
    </View>
  ));
}
