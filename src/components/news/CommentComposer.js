import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { MAX_COMMENT_LENGTH } from "../../../common/newsInput";
import { saveComment } from "../../hooks/news/useComments";
import useDraft from "../../hooks/useDraft";
import useTranslation from "../../hooks/useTranslation";
import { discardWrite } from "../../libs/outbox";
import { showErrorToast } from "../../libs/toast";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Composer, { EMPTY_COMPOSER_VALUE } from "../people/Composer";

/**
 * Writes a new comment, or changes the one that `edit` describes: `{ commentId, value, storedId?,
 * writeId? }`, where `writeId` is a refused write being corrected. Give it a `key` for each `edit`.
 */
export default function CommentComposer({ postId, edit, inputRef, onEditEnd, onCreate }) {
  const { t } = useTranslation();
  const [value, setValue] = useDraft(
    `comment:${edit?.commentId ?? postId}`,
    edit?.value ?? EMPTY_COMPOSER_VALUE,
  );

  async function sendComment(sentValue) {
    setValue(undefined);
    if (!edit) onCreate();
    try {
      await saveComment(postId, sentValue, edit?.storedId);
    } catch (error) {
      setValue(sentValue);
      showErrorToast(error);
      return;
    }
    if (edit?.writeId) await discardWrite(edit.writeId);
    if (edit) onEditEnd();
  }

  function cancelEdit() {
    setValue(undefined);
    onEditEnd();
  }

  return (
    <View className="border-t border-border bg-surface">
      <View className="w-full max-w-reading self-center">
        {edit && (
          <View className="flex-row items-center pe-2 ps-4">
            <AppText variant="label" tone="brand" className="flex-1">
              {t("news.editComment")}
            </AppText>
            <IconButton icon={X} tone="muted" label={t("common.cancel")} onPress={cancelEdit} />
          </View>
        )}
        <Composer
          inputRef={inputRef}
          autoFocus={Boolean(edit)}
          label={t("news.writeComment")}
          scope={{ postId }}
          maxLength={MAX_COMMENT_LENGTH}
          value={value}
          onChange={setValue}
          onSend={sendComment}
        />
      </View>
    </View>
  );
}
