import { View } from "react-native";
import { formatPersonName, formatTimestamp, joinDetails } from "../../helpers/format";
import { useToday } from "../../hooks/useCurrentTime";
import Avatar from "../Avatar";
import LabelWithHint from "../LabelWithHint";

export default function PostByline({ post }) {
  const today = useToday();
  const timestamp = post.state === "published" ? post.publishAt : post.updatedAt;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={post.author} />
      <LabelWithHint
        label={formatPersonName(post.author)}
        hint={joinDetails(formatTimestamp(timestamp, today), post.channelName)}
        numberOfLines={2}
      />
    </View>
  );
}
