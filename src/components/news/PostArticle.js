import { useState } from "react";
import { View } from "react-native";
import { extractImageIds } from "../../../common/richText";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import useTranslation from "../../hooks/useTranslation";
import AttachmentList from "../media/AttachmentList";
import ImageViewer from "../media/ImageViewer";
import VideoPlayer from "../media/VideoPlayer";
import Touchable from "../Touchable";
import TranslateButton from "../translation/TranslateButton";
import AcknowledgementPanel from "./AcknowledgementPanel";
import LikesButton from "./LikesButton";
import PostActionBar from "./PostActionBar";
import PostByline from "./PostByline";
import PostLabels from "./PostLabels";
import PostStateNotice from "./PostStateNotice";
import PostText from "./PostText";
import PreviewThumbnail from "./PreviewThumbnail";
import RichTextView from "./RichTextView";
import TaggedPeople from "./TaggedPeople";

function listImages(post) {
  const bodyImages = extractImageIds(post.bodyHtml).map((id) => ({ id }));
  return post.preview?.kind === "image" ? [post.previewFile, ...bodyImages] : bodyImages;
}

export default function PostArticle({ post, onComment }) {
  const { t } = useTranslation();
  const { title, bodyHtml, language, mentions, preview } = post;
  const translation = useTranslatedContent({ language, texts: [title], html: bodyHtml, mentions });
  const [viewedImageId, setViewedImageId] = useState(null);
  const images = listImages(post);
  const viewedIndex = images.findIndex(({ id }) => id === viewedImageId);

  return (
    <View role="article" className="overflow-hidden bg-surface md:rounded-2xl">
      {preview?.kind === "video" && <VideoPlayer file={post.previewFile} />}
      {preview?.kind === "image" && (
        <Touchable
          aria-label={t("media.openNamed", { name: post.previewFile.name })}
          onPress={() => setViewedImageId(preview.mediaId)}
        >
          <PreviewThumbnail preview={preview} />
        </Touchable>
      )}
      <View className="gap-4 p-4">
        <PostStateNotice post={post} />
        <View className="gap-1">
          <PostLabels post={post} />
          <PostText
            selectable
            role="heading"
            aria-level={2}
            variant="title"
            className="mb-2"
            text={translation.getText(title)}
          />
          <PostByline post={post} />
          <TranslateButton translation={translation} className="-mb-3" />
        </View>
        {bodyHtml !== "" && (
          <RichTextView html={translation.html} onImagePress={setViewedImageId} />
        )}
        <AttachmentList files={post.attachments} />
        <TaggedPeople people={mentions} />
        {post.mustRead && <AcknowledgementPanel post={post} />}
      </View>
      {post.state === "published" && (
        <PostActionBar post={post} onComment={onComment}>
          {post.likeCount > 0 && <LikesButton postId={post.id} />}
        </PostActionBar>
      )}
      {viewedIndex >= 0 && (
        <ImageViewer
          files={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedImageId(null)}
        />
      )}
    </View>
  );
}
