import BellOff from "lucide-react-native/icons/bell-off";
import { memo } from "react";
import { View } from "react-native";
import { formatChatTitle, formatMessagePreview } from "../../helpers/chats/chatText";
import { getQueuedMessage } from "../../helpers/chats/messageRows";
import { joinClasses } from "../../helpers/classNames";
import { formatPersonName, formatTimestamp } from "../../helpers/format";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import CountBadge from "../CountBadge";
import Icon from "../Icon";
import Touchable from "../Touchable";
import UserText from "../UserText";
import ChatAvatar from "./ChatAvatar";
import DeliveryStatus from "./DeliveryStatus";

function LastMessage({ chat }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const message = chat.unsentWrite ? getQueuedMessage(chat.unsentWrite, user) : chat.lastMessage;
  const isOwn = message?.sender.id === user.id;
  const textProps =
    chat.unreadCount > 0
      ? { variant: "label", tone: "content" }
      : { variant: "small", tone: "muted" };
  return (
    <View className="flex-1 flex-row gap-1">
      {message && (isOwn || chat.kind === "group") && (
        <AppText {...textProps} numberOfLines={1} className="max-w-[45%] shrink-0">
          {isOwn ? t("chats.you") : formatPersonName(message.sender)}:
        </AppText>
      )}
      <UserText
        {...textProps}
        hasLinks={false}
        numberOfLines={1}
        className="shrink"
        text={message ? formatMessagePreview(message) : t("chats.noMessages")}
      />
    </View>
  );
}

function ChatRow({ chat, isSelected, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const unsentState = chat.unsentWrite?.state;
  return (
    <Touchable
      aria-current={isSelected}
      onPress={() => onSelect(chat)}
      className={joinClasses(
        "mx-3 mt-2 flex-row items-center gap-3 rounded-[20px] p-3",
        isSelected ? "bg-tint" : "bg-surface",
      )}
    >
      <ChatAvatar chat={chat} size={46} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" numberOfLines={1} className="flex-1">
            {formatChatTitle(chat)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatTimestamp(chat.unsentWrite?.queuedAt ?? chat.activeAt, today)}
          </AppText>
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <LastMessage chat={chat} />
          {unsentState && (
            <DeliveryStatus
              status={unsentState}
              tone={unsentState === "failed" ? "danger" : "muted"}
            />
          )}
          {chat.isMuted && (
            <View role="img" aria-label={t("chats.muted")}>
              <Icon icon={BellOff} tone="muted" size={16} />
            </View>
          )}
          <CountBadge count={chat.unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

export default memo(ChatRow);
