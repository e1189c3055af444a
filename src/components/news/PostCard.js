import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import Touchable from "../Touchable";
import TranslateButton from "../translation/TranslateButton";
import PostActionBar from "./PostActionBar";
import PostByline from "./PostByline";
import PostLabels from "./PostLabels";
import PostText from "./PostText";
import PreviewThumbnail from "./PreviewThumbnail";

function PostCard({ post }) {
  const navigation = useNavigation();
  const translation = useTranslatedContent({
    language: post.language,
    texts: [post.title, post.teaser],
  });
  const openPost = (params) => navigation.navigate("Post", { id: post.id, ...params });
  return (
    <View role="article" className="mt-2 overflow-hidden bg-surface md:mx-4 md:rounded-2xl">
      <Touchable role="link" onPress={() => openPost()}>
        <View className="px-4 py-3">
          <PostByline post={post} />
        </View>
        {post.preview && (
          <View className="mb-3">
            <PreviewThumbnail preview={post.preview} />
          </View>
        )}
        <View className="gap-1 px-4">
          <PostLabels post={post} />
          <PostText variant="heading" text={translation.getText(post.title)} />
          {post.teaser !== "" && (
            <PostText
              tone="muted"
              numberOfLines={post.preview ? 2 : 4}
              text={translation.getText(post.teaser)}
            />
          )}
        </View>
      </Touchable>
      <PostActionBar post={post} onComment={() => openPost({ section: "comments" })}>
        <TranslateButton translation={translation} className="shrink" />
      </PostActionBar>
    </View>
  );
}

export default memo(PostCard);
