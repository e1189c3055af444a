import { memo } from "react";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatDay } from "../../helpers/format";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Avatar from "../Avatar";
import WriteStatus from "../outbox/WriteStatus";
import MessageBubble from "./MessageBubble";
import MessageControls from "./MessageControls";
import ReactionList from "./ReactionList";

function DatePill({ timestamp }) {
  const today = useToday();
  return (
    <View className="mb-1 mt-3 self-center rounded-full border border-border bg-surface px-3 py-1.5">
      <AppText variant="tag" tone="muted">
        {formatDay(timestamp, today)}
      </AppText>
    </View>
  );
}

function UnreadLine() {
  const { t } = useTranslation();
  return (
    <View className="mx-3 mt-3 flex-row items-center gap-3">
      <View className="h-px flex-1 bg-accent" />
      <AppText variant="tag" tone="brand">
        {t("chats.unreadMessages")}
      </AppText>
      <View className="h-px flex-1 bg-accent" />
    </View>
  );
}

function MessageRow({
  message,
  write,
  isOwn,
  isInGroup,
  isSeen,
  isHighlighted,
  isFirstOfDay,
  isFirstUnread,
  isFirstOfSender,
  onOpenActions,
  onOpenQuote,
  onReply,
}) {
  const hasAvatarColumn = isInGroup && !isOwn;
  const hasActions = Boolean(message.seq) && !message.isWithdrawn;
  const openActions = hasActions ? () => onOpenActions(message) : undefined;
  const detailClasses = joinClasses(isOwn ? "items-end" : "items-start", hasAvatarColumn && "ps-9");
  return (
    <View testID="message" className="w-full max-w-reading self-center">
      {isFirstOfDay && <DatePill timestamp={message.sentAt} />}
      {isFirstUnread && <UnreadLine />}
      <View
        className={joinClasses(
          "rounded-2xl px-3 py-0.5",
          isFirstOfSender && "mt-2",
          isHighlighted && "bg-tint",
        )}
      >
        <MessageControls
          isOwn={isOwn}
          isEnabled={hasActions}
          onOpenActions={openActions}
          onReply={() => onReply(message)}
        >
          {hasAvatarColumn && (
            <View className="w-9">
              {isFirstOfSender && <Avatar person={message.sender} size={30} />}
            </View>
          )}
          <MessageBubble
            message={message}
            localFiles={write?.files}
            status={write?.state ?? (isSeen ? "seen" : "sent")}
            isOwn={isOwn}
            hasSenderName={hasAvatarColumn && isFirstOfSender}
            onOpenActions={openActions}
            onOpenQuote={onOpenQuote}
          />
        </MessageControls>
        <View className={detailClasses}>
          {hasActions && <ReactionList message={message} />}
          {write?.state === "failed" && (
            <View className="max-w-full py-2">
              <WriteStatus write={write} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

export default memo(MessageRow);
