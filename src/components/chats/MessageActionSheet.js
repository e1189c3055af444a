import { setStringAsync } from "expo-clipboard";
import CheckCheck from "lucide-react-native/icons/check-check";
import Copy from "lucide-react-native/icons/copy";
import Languages from "lucide-react-native/icons/languages";
import Pencil from "lucide-react-native/icons/pencil";
import Reply from "lucide-react-native/icons/reply";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";
import { REACTIONS } from "../../../common/chats";
import { joinClasses } from "../../helpers/classNames";
import { formatPersonName } from "../../helpers/format";
import { toggleReaction, withdrawMessage } from "../../hooks/chats/messageWrites";
import useMessageTranslation from "../../hooks/chats/useMessageTranslation";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useReportAction from "../../hooks/trust/useReportAction";
import useTranslation from "../../hooks/useTranslation";
import { confirmAction } from "../../libs/confirmation";
import { showErrorToast, showToast } from "../../libs/toast";
import ActionSheet from "../ActionSheet";
import AppText from "../AppText";
import Touchable from "../Touchable";
import createTranslateAction from "../translation/createTranslateAction";

function ReactionPicker({ selectedEmoji, onSelect }) {
  return (
    <View className="mb-2 flex-row justify-between rounded-full bg-field p-1">
      {REACTIONS.map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === selectedEmoji}
          onPress={() => onSelect(emoji)}
          className={joinClasses(
            "h-11 w-11 items-center justify-center rounded-full border",
            emoji === selectedEmoji ? "border-brand bg-tint" : "border-transparent",
          )}
        >
          <AppText variant="title" allowFontScaling={false}>
            {emoji}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export default function MessageActionSheet({ message, onReply, onEdit, onShowReaders, onClose }) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === message.sender.id;
  const translation = useMessageTranslation(message);
  const reportAction = useReportAction({ type: "message", id: message.id });

  function selectReaction(emoji) {
    onClose();
    toggleReaction(message, emoji).catch(showErrorToast);
  }

  async function copyText() {
    if (await setStringAsync(translation.getText(message.text))) showToast(t("common.copied"));
  }

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t("chats.withdrawTitle"),
      message: t("chats.withdrawMessage"),
      confirmLabel: t("chats.withdraw"),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawMessage(message).catch(showErrorToast);
  }

  const translateAction = createTranslateAction(translation) ?? {
    label: t("translation.translate"),
    icon: Languages,
    onPress: () => showToast(t("chats.ownLanguage")),
  };
  const actions = [
    { label: t("chats.reply"), icon: Reply, isDeferred: true, onPress: () => onReply(message) },
    message.text !== "" && translateAction,
    message.text !== "" && { label: t("common.copy"), icon: Copy, onPress: copyText },
    isOwn && {
      label: t("common.edit"),
      icon: Pencil,
      isDeferred: true,
      onPress: () => onEdit(message),
    },
    onShowReaders && {
      label: t("chats.seenBy"),
      icon: CheckCheck,
      isDeferred: true,
      onPress: () => onShowReaders(message),
    },
    isOwn && {
      label: t("chats.withdraw"),
      icon: Undo2,
      isDestructive: true,
      onPress: confirmWithdrawal,
    },
    !isOwn && reportAction,
  ];
  return (
    <ActionSheet title={formatPersonName(message.sender)} actions={actions} onClose={onClose}>
      <ReactionPicker selectedEmoji={message.ownReaction} onSelect={selectReaction} />
    </ActionSheet>
  );
}
