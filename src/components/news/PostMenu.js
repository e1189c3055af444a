import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ChartBar from "lucide-react-native/icons/chart-bar";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import { getDefaultPinEnd } from "../../helpers/postForm";
import { createPostWrite, getEditSessionId, usePostWrites } from "../../hooks/news/usePostWrites";
import useTranslation from "../../hooks/useTranslation";
import { submitAction } from "../../libs/outbox/submitAction";
import MenuButton from "../MenuButton";

/** What a channel's editor can do with `post`. */
export default function PostMenu({ post, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queuedWrites = usePostWrites(post.id);

  function updatePost(changes) {
    const data = { ...changes, editSessionId: getEditSessionId(queuedWrites) };
    const write = { kind: "postUpdate", method: "PATCH", data, summary: post.title };
    submitAction(createPostWrite(post.id, write), t("common.saved"));
  }

  async function deletePost() {
    const question = {
      title: t("news.deletePostTitle"),
      message: t("news.deletePostMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    const write = { kind: "postDelete", method: "DELETE", summary: post.title };
    if (await submitAction(createPostWrite(post.id, write), t("common.deleted"), question)) {
      onDeleted?.();
    }
  }

  const openScreen = (name) => navigation.navigate(name, { id: post.id });
  const isPublished = post.state === "published";
  const pinAction = post.isPinned
    ? { label: t("news.unpin"), icon: PinOff, onPress: () => updatePost({ pinnedUntil: null }) }
    : {
        label: t("news.pinForWeek"),
        icon: Pin,
        onPress: () => updatePost({ pinnedUntil: getDefaultPinEnd() }),
      };
  const actions = [
    { label: t("common.edit"), icon: Pencil, onPress: () => openScreen("PostEditor") },
    isPublished && {
      label: t("news.reach.title"),
      icon: ChartBar,
      onPress: () => openScreen("PostReach"),
    },
    isPublished && pinAction,
    isPublished && {
      label: t("news.archive"),
      icon: Archive,
      onPress: () => updatePost({ state: "archived" }),
    },
    post.state === "archived" && {
      label: t("news.restore"),
      icon: ArchiveRestore,
      onPress: () => updatePost({ state: "published" }),
    },
    {
      label: t("common.delete"),
      icon: Trash,
      isDestructive: true,
      onPress: deletePost,
    },
  ];
  return <MenuButton title={post.title} actions={actions} />;
}
