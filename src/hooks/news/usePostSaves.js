import { useState } from "react";
import { NEWS_ERRORS } from "../../../common/newsInput";
import { listFilesToUpload, serializePostValues, toPostInput } from "../../helpers/postForm";
import { discardWrite, enqueueWrite, submitWrite } from "../../libs/outbox";
import { queryClient } from "../../libs/queryClient";
import useIsOnline from "../useIsOnline";
import { getPostKey } from "./newsQueries";
import { createPostWrite, usePostWrites } from "./usePostWrites";

const isConflict = (error) => error?.code === NEWS_ERRORS.post_version_conflict.code;

/** Sends the values of an edit `session` through the outbox, and tracks a version conflict. */
export default function usePostSaves({
  postId,
  editSessionId,
  version: initialVersion,
  state,
  publishAt,
}) {
  const isOnline = useIsOnline();
  const [version, setVersion] = useState(initialVersion);
  const [submitConflict, setSubmitConflict] = useState(null);
  const unsentWrites = usePostWrites(postId).filter(
    (write) => write.kind === "postSave" && write.state !== "sent",
  );
  const lastWrite = unsentWrites.at(-1);
  // Each save is complete, so it replaces the previous one unless that may be uploading.
  const replacesId = lastWrite?.state === "failed" || !isOnline ? lastWrite?.id : undefined;
  const conflict = [submitConflict, lastWrite?.error].find(
    (error) => isConflict(error) && error.version > version,
  );

  /** The session with `values`, as JSON from which `useEditSession` can continue. */
  function createSnapshot(values) {
    return {
      postId,
      editSessionId,
      version,
      state,
      publishAt,
      values: serializePostValues(values),
    };
  }

  function createSaveWrite(values, publication) {
    const keptWrites = unsentWrites.filter((write) => write.id !== replacesId);
    return createPostWrite(postId, {
      kind: "postSave",
      method: "PUT",
      data: { ...toPostInput(values), ...publication, version, editSessionId },
      files: listFilesToUpload(values, queryClient.getQueryData(getPostKey(postId)), keptWrites),
      summary: values.title,
      editRoute: { name: "PostEditor", params: { id: postId } },
      context: createSnapshot(values),
    });
  }

  /** A refusal stays in the outbox, since the editor may be closed by then. */
  async function enqueueDraft(values) {
    await enqueueWrite(createSaveWrite(values, { state: "draft" }));
    if (replacesId) await discardWrite(replacesId);
  }

  /** `publication` is `{ state, publishAt? }`. Resolves like `submitWrite`. */
  async function submitPost(values, publication) {
    try {
      return await submitWrite(createSaveWrite(values, publication), { replacesId });
    } catch (error) {
      if (isConflict(error)) setSubmitConflict(error.toJSON());
      throw error;
    }
  }

  return {
    createSnapshot,
    enqueueDraft,
    submitPost,
    isSending: isOnline && lastWrite?.state === "pending",
    isQueued: lastWrite !== undefined,
    refusal: isConflict(lastWrite?.error) ? null : lastWrite?.error,
    hasConflict: conflict !== undefined,
    overrideConflict: () => setVersion(conflict.version),
  };
}
