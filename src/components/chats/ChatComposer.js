import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { Platform, ScrollView, View } from "react-native";
import { MAX_MESSAGE_LENGTH } from "../../../common/chats";
import useChatDraft from "../../hooks/chats/useChatDraft";
import { useTypingReporter } from "../../hooks/chats/useTyping";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import IconButton from "../IconButton";
import AttachButton from "../media/AttachButton";
import LocalFileList from "../media/LocalFileList";
import Composer from "../people/Composer";
import MessageQuote from "./MessageQuote";

function ComposerBanner({ onCancel, children }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pe-2 ps-4 pt-2">
      <View className="flex-1">{children}</View>
      <IconButton icon={X} tone="muted" label={t("common.cancel")} onPress={onCancel} />
    </View>
  );
}

/** `ref` has `startReply`, `startEdit` and `addFiles`. `writeId` is a refused write to correct. */
export default function ChatComposer({ ref, chatId, writeId, onSend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const inputRef = useRef(null);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const draft = useChatDraft(chatId);
  const reportTyping = useTypingReporter(chatId);
  const refusedWrite = useQueuedWrite(writeId);
  const { value, files, isEditing } = draft;

  const loadRefusedWrite = useEffectEvent(() => {
    if (refusedWrite) draft.startCorrection(refusedWrite);
    // A reload must not replace the corrected text with the refused one.
    navigation.setParams({ writeId: undefined });
  });
  useEffect(() => {
    if (writeId) loadRefusedWrite();
  }, [writeId]);
  // An effect runs after the action sheet has closed, which returns the focus to its opener.
  useEffect(() => {
    if (focusRequestCount > 0) inputRef.current.focus();
  }, [focusRequestCount]);

  useImperativeHandle(ref, () => ({
    addFiles: draft.addFiles,
    startReply(message) {
      draft.startReply(message);
      setFocusRequestCount(focusRequestCount + 1);
    },
    startEdit(message) {
      draft.startEdit(message);
      setFocusRequestCount(focusRequestCount + 1);
    },
  }));

  function changeContent(content) {
    draft.updateValue(content);
    if (content.text !== "" && !isEditing) reportTyping();
  }

  function sendContent(content) {
    draft.submitContent(content);
    reportTyping.cancel();
    if (!value.messageId) onSend();
  }

  return (
    <View className="border-t border-border bg-surface">
      <View className="w-full max-w-reading self-center">
        {isEditing && (
          <ComposerBanner onCancel={draft.cancelEdit}>
            <AppText variant="label" tone="brand">
              {t("chats.editMessage")}
            </AppText>
          </ComposerBanner>
        )}
        {value.replyTo && (
          <ComposerBanner onCancel={() => draft.updateValue({ replyTo: null })}>
            <MessageQuote message={value.replyTo} />
          </ComposerBanner>
        )}
        {files.length > 0 && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="max-h-40"
            contentContainerClassName="px-3 pt-2"
          >
            <LocalFileList files={files} onRemove={draft.removeFile} />
          </ScrollView>
        )}
        <Composer
          inputRef={inputRef}
          autoFocus={isWide && Platform.OS === "web"}
          label={t("chats.message")}
          value={value}
          scope={{ chatId }}
          maxLength={MAX_MESSAGE_LENGTH}
          allowsEmpty={files.length > 0 || value.allowsEmpty}
          startControl={
            !isEditing && <AttachButton isIconOnly isMultiple onFiles={draft.addFiles} />
          }
          onChange={changeContent}
          onSend={sendContent}
        />
      </View>
    </View>
  );
}
