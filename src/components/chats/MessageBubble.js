import Ban from "lucide-react-native/icons/ban";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatDate, formatPersonName } from "../../helpers/format";
import useMessageTranslation from "../../hooks/chats/useMessageTranslation";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import AttachmentList from "../media/AttachmentList";
import LocalFileList from "../media/LocalFileList";
import Touchable from "../Touchable";
import TranslateButton from "../translation/TranslateButton";
import UserText from "../UserText";
import DeliveryStatus from "./DeliveryStatus";
import MessageQuote from "./MessageQuote";

/** The time and the status. It also offers the actions to a phone's screen reader. */
function MessageFooter({ message, status, isOwn, onOpenActions }) {
  const { t } = useTranslation();
  const tone = isOwn ? "on-bubble" : "muted";
  const time = formatDate(message.sentAt, "time");
  return (
    <View
      accessible
      accessibilityActions={
        onOpenActions && [{ name: "longpress", label: t("chats.messageActions") }]
      }
      onAccessibilityAction={onOpenActions}
      className="grow flex-row items-center justify-end gap-1.5"
    >
      <AppText variant="caption" tone={tone}>
        {message.editedAt && !message.isWithdrawn ? `${t("chats.edited")} · ${time}` : time}
      </AppText>
      {isOwn && status !== "failed" && <DeliveryStatus status={status} tone={tone} />}
    </View>
  );
}

function MessageFiles({ message, localFiles, onLongPress }) {
  if (message.attachmentIds.length === 0) return null;
  return (
    <View className="my-1 w-72 max-w-full">
      {message.seq ? (
        <AttachmentList key={message.id} files={message.attachments} onLongPress={onLongPress} />
      ) : (
        <LocalFileList files={localFiles} />
      )}
    </View>
  );
}

export default function MessageBubble({ localFiles, hasSenderName, onOpenQuote, ...footerProps }) {
  const { t } = useTranslation();
  const { message, isOwn, onOpenActions } = footerProps;
  const { isWithdrawn, replyTo } = message;
  const translation = useMessageTranslation(message);
  const ownTone = isOwn ? "on-bubble" : undefined;
  return (
    <View
      className={joinClasses(
        "max-w-[82%] shrink gap-0.5 rounded-[18px] border px-3 py-2",
        isOwn ? "rounded-ee border-bubble bg-bubble" : "rounded-es border-border bg-surface",
      )}
    >
      {hasSenderName && (
        <AppText variant="label" tone="brand" numberOfLines={1}>
          {formatPersonName(message.sender)}
        </AppText>
      )}
      {replyTo && !isWithdrawn && (
        <Touchable className="my-1 rounded-lg" onPress={() => onOpenQuote(replyTo)}>
          <MessageQuote message={replyTo} isOnBubble={isOwn} />
        </Touchable>
      )}
      {!isWithdrawn && (
        <MessageFiles message={message} localFiles={localFiles} onLongPress={onOpenActions} />
      )}
      <View className="flex-row flex-wrap items-end gap-x-3">
        {isWithdrawn && (
          <View className="shrink flex-row items-center gap-1.5">
            <Icon icon={Ban} tone={ownTone ?? "muted"} size={15} />
            <AppText tone={ownTone ?? "muted"} className="shrink">
              {t("chats.withdrawn")}
            </AppText>
          </View>
        )}
        {!isWithdrawn && message.text !== "" && (
          <UserText
            text={translation.getText(message.text)}
            mentions={message.mentions}
            tone={ownTone}
            linkTone={ownTone}
            className="max-w-full shrink"
          />
        )}
        <MessageFooter {...footerProps} />
      </View>
      {!isWithdrawn && (
        <TranslateButton isHiddenWhenIdle translation={translation} tone={ownTone} />
      )}
    </View>
  );
}
