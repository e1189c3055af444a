import { useNavigation, useRoute } from "@react-navigation/native";
import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useOpenReport } from "../../hooks/news/useReadReceipts";
import useScrollTarget from "../../hooks/news/useScrollTarget";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import CommentComposer from "./CommentComposer";
import CommentList from "./CommentList";
import PostArticle from "./PostArticle";

/** A post with its comments and the input for a new one. */
export default function PostThread({ post }) {
  const navigation = useNavigation();
  const { sourceId, section, writeId } = useRoute().params;
  const inputRef = useRef(null);
  const { scrollProps, contentRef, targetRef, scrollToEndOnResize } = useScrollTarget();
  const [commentEdit, setCommentEdit] = useState(null);
  const refusedWrite = useQueuedWrite(writeId);
  useOpenReport(post);

  const edit = refusedWrite ? { ...refusedWrite.context, writeId } : commentEdit;
  const isPublished = post.state === "published";
  const canComment = isPublished && post.commentsEnabled;

  function startEdit({ id, text, mentions }) {
    setCommentEdit({ commentId: id, storedId: id, value: { text, mentions } });
  }

  function endEdit() {
    setCommentEdit(null);
    navigation.setParams({ writeId: undefined });
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...scrollProps}>
        <View
          ref={contentRef}
          collapsable={false}
          className="w-full max-w-reading self-center md:p-4"
        >
          <PostArticle post={post} onComment={() => inputRef.current.focus()} />
          {(isPublished || post.commentCount > 0) && (
            <CommentList
              ref={section === "comments" ? targetRef : undefined}
              post={post}
              targetId={sourceId}
              targetRef={targetRef}
              onEdit={canComment ? startEdit : undefined}
            />
          )}
        </View>
      </ScrollView>
      {canComment && (
        <CommentComposer
          key={edit?.commentId}
          postId={post.id}
          edit={edit}
          inputRef={inputRef}
          onEditEnd={endEdit}
          onCreate={scrollToEndOnResize}
        />
      )}
    </>
  );
}
