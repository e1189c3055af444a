import Heart from "lucide-react-native/icons/heart";
import { useState } from "react";
import { usePostLikes } from "../../hooks/news/usePosts";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import EmptyState from "../EmptyState";
import PagedList from "../PagedList";
import PersonRow from "../people/PersonRow";
import Sheet from "../Sheet";

function LikeList({ postId }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePostLikes(postId)}
      empty={<EmptyState icon={Heart} title={t("news.likeCount", { count: 0 })} />}
      renderItem={(like) => <PersonRow person={like.person} />}
    />
  );
}

export default function LikesButton({ postId }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="text"
        className="-me-4"
        label={t("news.likedBy")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isTall title={t("news.likedBy")} onClose={() => setIsOpen(false)}>
          <LikeList postId={postId} />
        </Sheet>
      )}
    </>
  );
}
