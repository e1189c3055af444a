import { View } from "react-native";
import LocalFileList from "../media/LocalFileList";
import WriteStatus from "../outbox/WriteStatus";

/** The file of a queued `write`, with its progress and status. */
export default function UploadRow({ write }) {
  return (
    <View className="mx-4 mt-2 gap-2 rounded-xl bg-surface p-2">
      <LocalFileList files={write.files} />
      <WriteStatus write={write} canDiscardPending />
    </View>
  );
}
