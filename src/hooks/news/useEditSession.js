import { useEffect, useState } from "react";
import { createId } from "../../helpers/ids";
import { EMPTY_POST_VALUES, restorePostValues, toPostValues } from "../../helpers/postForm";
import { deletePostBackup, getPostBackup, loadBackupFiles } from "../../libs/news/postBackup";
import { discardWrite } from "../../libs/outbox";
import { usePost } from "./usePosts";
import { getEditSessionId, usePostWrites } from "./usePostWrites";

/** The files of the post's backup, or undefined while they load. */
function useBackupFiles(postId) {
  const [result, setResult] = useState(null);
  useEffect(() => {
    loadBackupFiles(postId)
      // Unreadable files must not keep the editor from opening with the text.
      .catch(() => [])
      .then((files) => setResult({ postId, files }));
  }, [postId]);
  return result && result.postId === postId ? result.files : undefined;
}

/** The session that the device's draft or the newest queued save continues, if there is either. */
function findUnsentSession(postId, queuedWrites) {
  const draft = getPostBackup(postId);
  if (draft) return { ...draft, hasUnsavedValues: true };
  const write = queuedWrites.filter(({ kind }) => kind === "postSave").at(-1);
  if (!write) return undefined;
  if (write.state === "failed") return write.context;
  const { state, publishAt } = write.request.data;
  return { ...write.context, state, publishAt };
}

function createSession(post, editSessionId) {
  if (!post) {
    return {
      postId: createId(),
      editSessionId,
      version: 0,
      state: "draft",
      values: EMPTY_POST_VALUES,
    };
  }
  const { id: postId, version, state, publishAt } = post;
  return { postId, editSessionId, version, state, publishAt, values: toPostValues(post) };
}

/**
 * What the editor starts from: `session`, a `{ postId, editSessionId, version, state, publishAt,
 * values }`. It is null while `query` loads the post, and ignores later changes of that post.
 */
export default function useEditSession(postId) {
  const query = usePost(postId);
  const queuedWrites = usePostWrites(postId);
  const backupFiles = useBackupFiles(postId);
  const [session, setSession] = useState(null);

  function loadSession() {
    const unsentSession = findUnsentSession(postId, queuedWrites);
    if (unsentSession) {
      return {
        ...unsentSession,
        values: restorePostValues(unsentSession.values, {
          storedPost: query.data,
          queuedWrites,
          backupFiles,
        }),
      };
    }
    if (postId && !query.data) return null;
    return createSession(query.data, getEditSessionId(queuedWrites));
  }

  const isCurrent = session !== null && (!postId || session.postId === postId);
  if (!isCurrent && !query.isFetching && backupFiles) {
    const loadedSession = loadSession();
    if (loadedSession) setSession(loadedSession);
  }

  /** Drops every unsent change and starts again from the stored post. */
  async function restartSession() {
    await Promise.all(queuedWrites.map((write) => discardWrite(write.id)));
    await query.refetch();
    await deletePostBackup(postId);
    setSession(null);
  }

  return { query, session: isCurrent ? session : null, restartSession };
}
