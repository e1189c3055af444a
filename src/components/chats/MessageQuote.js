import { View } from "react-native";
import { formatMessagePreview } from "../../helpers/chats/chatText";
import { joinClasses } from "../../helpers/classNames";
import { formatPersonName } from "../../helpers/format";
import AppText from "../AppText";
import UserText from "../UserText";

export default function MessageQuote({ message, isOnBubble }) {
  return (
    <View
      className={joinClasses(
        "min-h-11 flex-row overflow-hidden rounded-lg",
        isOnBubble ? "bg-scrim/20" : "bg-field",
      )}
    >
      <View className={isOnBubble ? "w-1 bg-on-bubble" : "w-1 bg-accent"} />
      <View className="shrink px-2 py-1">
        <AppText variant="label" tone={isOnBubble ? "on-bubble" : "brand"} numberOfLines={1}>
          {formatPersonName(message.sender)}
        </AppText>
        <UserText
          text={formatMessagePreview(message)}
          hasLinks={false}
          variant="small"
          tone={isOnBubble ? "on-bubble" : "muted"}
          numberOfLines={2}
        />
      </View>
    </View>
  );
}
