import MessageCircle from "lucide-react-native/icons/message-circle";
import { useCallback, useImperativeHandle, useMemo, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { buildMessageRows, findTargetIndex } from "../../helpers/chats/messageRows";
import { isMessageWrite } from "../../helpers/chats/messageWrite";
import useReadMarker from "../../hooks/chats/useReadMarker";
import useTimeline from "../../hooks/chats/useTimeline";
import { useQueuedWrites } from "../../hooks/outbox/useQueuedWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import QueryState from "../QueryState";
import MessageList from "./MessageList";
import MessageRow from "./MessageRow";

function getInitialTarget(chat, sourceId) {
  if (sourceId) return { aroundId: sourceId };
  return chat.unreadCount > 0 ? { aroundSeq: chat.readSeq + 1 } : null;
}

/** A chat's messages, opened at `sourceId`, else at the first unread one, else at the newest. */
export default function ChatHistory({ ref, chat, sourceId, handlers }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const listRef = useRef(null);
  // Fixed at opening, so that the unread line stays while the messages are being marked as read.
  const [readSeq] = useState(chat.unreadCount > 0 ? chat.readSeq : Infinity);
  const [target, setTarget] = useState(() => getInitialTarget(chat, sourceId));
  const { query, timeline, isWindow, olderPaging, newerPaging } = useTimeline(chat, target);
  const writes = useQueuedWrites(
    (write) => write.context?.chatId === chat.id && isMessageWrite(write),
  );
  const rows = useMemo(
    () => buildMessageRows({ timeline, writes, user, readSeq }),
    [timeline, writes, user, readSeq],
  );
  // An index, because the list reports no change when a catch-up puts another row at the same one.
  const [viewedIndex, setViewedIndex] = useState(-1);
  useReadMarker(chat, timeline.messages[Math.min(viewedIndex, timeline.messages.length - 1)]?.seq);

  function showNewest() {
    setTarget(null);
    if (!isWindow) listRef.current?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  const showMessage = useCallback((message) => setTarget({ aroundId: message.id }), []);
  const { kind, seenSeq } = chat;
  const renderRow = useCallback(
    ({ item: row }) => (
      <MessageRow
        {...row}
        {...handlers}
        isOwn={row.message.sender.id === user.id}
        isInGroup={kind === "group"}
        isSeen={row.message.seq <= seenSeq}
        isHighlighted={row.message.id === target?.aroundId}
        onOpenQuote={showMessage}
      />
    ),
    [handlers, user.id, kind, seenSeq, target, showMessage],
  );

  if (rows.length === 0) {
    const emptyState = (
      <EmptyState
        icon={MessageCircle}
        title={t("chats.noMessages")}
        hint={t("chats.noMessagesHint")}
      />
    );
    return (
      <ScrollView contentContainerClassName="grow">
        {chat.isQueued ? emptyState : <QueryState query={query}>{() => emptyState}</QueryState>}
      </ScrollView>
    );
  }
  return (
    <MessageList
      // A window shares no rows with the previous timeline, so there is no position to maintain.
      key={isWindow ? JSON.stringify(target) : "newest"}
      listRef={listRef}
      rows={rows}
      renderRow={renderRow}
      target={target}
      targetIndex={findTargetIndex(timeline.messages, target)}
      olderPaging={olderPaging}
      newerPaging={newerPaging}
      unreadCount={chat.unreadCount}
      onShowNewest={showNewest}
      onViewedIndexChange={setViewedIndex}
    />
  );
}
