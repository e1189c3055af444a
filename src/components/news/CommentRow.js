import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatPersonName, formatTimestamp } from "../../helpers/format";
import { deleteComment } from "../../hooks/news/useComments";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import useReportAction from "../../hooks/trust/useReportAction";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import { confirmAction } from "../../libs/confirmation";
import { showErrorToast } from "../../libs/toast";
import AppText from "../AppText";
import Avatar from "../Avatar";
import MenuButton from "../MenuButton";
import WriteStatus from "../outbox/WriteStatus";
import TranslateButton from "../translation/TranslateButton";
import UserText from "../UserText";

function CommentMenu({ post, comment, onEdit }) {
  const { t } = useTranslation();
  const isOwn = comment.author.id === useCurrentUser().id;
  const reportAction = useReportAction({ type: "comment", id: comment.id });

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t("news.deleteCommentTitle"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteComment(post.id, comment.id).catch(showErrorToast);
  }

  const editAction = {
    label: t("common.edit"),
    icon: Pencil,
    isDeferred: true,
    onPress: () => onEdit(comment),
  };
  const deleteAction = {
    label: t("common.delete"),
    icon: Trash,
    isDestructive: true,
    onPress: confirmDelete,
  };
  return (
    <MenuButton
      tone="muted"
      label={t("news.commentActions")}
      actions={[
        isOwn && onEdit && editAction,
        !isOwn && reportAction,
        (isOwn || post.canEdit) && deleteAction,
      ]}
    />
  );
}

/** `onEdit` is undefined while the post takes no comments. */
export default function CommentRow({ ref, post, comment, isHighlighted, onEdit }) {
  const { t } = useTranslation();
  const today = useToday();
  const { author, text, mentions, language, write } = comment;
  const translation = useTranslatedContent({ language, texts: [text], mentions });
  const time = formatTimestamp(comment.createdAt, today);
  return (
    <View ref={ref} collapsable={false} className="flex-row items-start gap-2">
      <Avatar person={author} size={32} />
      <View className="flex-1 gap-2">
        <View
          className={joinClasses(
            "flex-row items-start rounded-2xl",
            isHighlighted ? "bg-tint" : "bg-field",
          )}
        >
          <View className="flex-1 px-3 py-2">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText variant="label" className="shrink">
                {formatPersonName(author)}
              </AppText>
              <AppText variant="caption" tone="muted">
                {comment.editedAt ? `${time} · ${t("news.edited")}` : time}
              </AppText>
            </View>
            <UserText selectable text={translation.getText(text)} mentions={mentions} />
            <TranslateButton translation={translation} className="-mb-2" />
          </View>
          {!write && <CommentMenu post={post} comment={comment} onEdit={onEdit} />}
        </View>
        <WriteStatus write={write} />
      </View>
    </View>
  );
}
