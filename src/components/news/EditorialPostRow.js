import { useNavigation } from "@react-navigation/native";
import Newspaper from "lucide-react-native/icons/newspaper";
import { View } from "react-native";
import { formatDate, formatTimestamp, joinDetails } from "../../helpers/format";
import { usePostWrites } from "../../hooks/news/usePostWrites";
import { useToday } from "../../hooks/useCurrentTime";
import Icon from "../Icon";
import LabelWithHint from "../LabelWithHint";
import MediaImage from "../media/MediaImage";
import WriteStatus from "../outbox/WriteStatus";
import Touchable from "../Touchable";
import PostMenu from "./PostMenu";

export default function EditorialPostRow({ post }) {
  const today = useToday();
  const navigation = useNavigation();
  const write = usePostWrites(post.id).find(({ state }) => state !== "sent");
  const isDraft = post.state === "draft";
  const timestamp = isDraft ? post.updatedAt : (post.publishAt ?? post.updatedAt);
  const time =
    post.state === "scheduled"
      ? formatDate(timestamp, "dateTime")
      : formatTimestamp(timestamp, today);
  return (
    <View className="mx-4 mt-2 rounded-2xl bg-surface">
      <View className="flex-row items-center pe-1">
        <Touchable
          role="link"
          className="flex-1 flex-row items-center gap-3 rounded-2xl bg-surface p-3"
          onPress={() => navigation.navigate(isDraft ? "PostEditor" : "Post", { id: post.id })}
        >
          <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-xl bg-field">
            {post.preview ? (
              <MediaImage mediaId={post.preview.mediaId} size="small" />
            ) : (
              <Icon icon={Newspaper} tone="muted" />
            )}
          </View>
          <LabelWithHint
            label={post.title}
            hint={joinDetails(time, post.channelName)}
            numberOfLines={2}
          />
        </Touchable>
        <PostMenu key={post.id} post={post} />
      </View>
      {write && (
        <View className="px-3 pb-3">
          <WriteStatus write={write} />
        </View>
      )}
    </View>
  );
}
