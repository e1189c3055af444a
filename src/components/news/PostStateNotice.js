import { formatDate } from "../../helpers/format";
import { usePostWrites } from "../../hooks/news/usePostWrites";
import useTranslation from "../../hooks/useTranslation";
import Notice from "../Notice";
import WriteStatus from "../outbox/WriteStatus";

/** Tells an editor that readers do not see the post, or that a change of it is still queued. */
export default function PostStateNotice({ post }) {
  const { t } = useTranslation();
  const write = usePostWrites(post.id).at(-1);
  return (
    <>
      {post.state === "scheduled" && (
        <Notice
          message={t("news.scheduledFor", { time: formatDate(post.publishAt, "dateTime") })}
        />
      )}
      {(post.state === "draft" || post.state === "archived") && (
        <Notice message={t("news.editorsOnly")} />
      )}
      <WriteStatus write={write} />
    </>
  );
}
