import { View } from "react-native";
import { REACTIONS } from "../../../common/chats";
import { joinClasses } from "../../helpers/classNames";
import { formatNumber } from "../../helpers/format";
import { toggleReaction } from "../../hooks/chats/messageWrites";
import { showErrorToast } from "../../libs/toast";
import AppText from "../AppText";
import Touchable from "../Touchable";

function ReactionPill({ message, emoji }) {
  const isOwn = message.ownReaction === emoji;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOwn}
      className="min-h-11 min-w-11 justify-center rounded-full"
      onPress={() => toggleReaction(message, emoji).catch(showErrorToast)}
    >
      <View
        className={joinClasses(
          "rounded-full border px-2 py-0.5",
          isOwn ? "border-brand bg-tint" : "border-border bg-surface",
        )}
      >
        <AppText variant="label" tone={isOwn ? "brand" : "muted"}>
          {emoji} {formatNumber(message.reactionCounts[emoji])}
        </AppText>
      </View>
    </Touchable>
  );
}

export default function ReactionList({ message }) {
  const emojis = REACTIONS.filter((emoji) => message.reactionCounts[emoji] > 0);
  if (emojis.length === 0) return null;
  return (
    <View className="-mb-2 -mt-3.5 max-w-full flex-row flex-wrap gap-x-1 px-2">
      {emojis.map((emoji) => (
        <ReactionPill key={emoji} message={message} emoji={emoji} />
      ))}
    </View>
  );
}
