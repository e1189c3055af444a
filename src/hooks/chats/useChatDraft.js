import { useState } from "react";
import { messagePreviewSchema } from "../../../common/chatResponses";
import { MAX_MESSAGE_ATTACHMENTS } from "../../../common/chats";
import { createFieldError } from "../../../common/validation";
import { discardWrite } from "../../libs/outbox";
import { showErrorToast } from "../../libs/toast";
import useDraft from "../useDraft";
import useDraftFiles from "../useDraftFiles";
import { editMessage, sendMessage } from "./messageWrites";

const EMPTY_DRAFT = { text: "", mentions: [] };

/**
 * The composer's state for one chat. `value` is `{ text, mentions, replyTo? }`. While a sent message
 * or a refused write is being edited, the draft of the next message waits untouched.
 */
export default function useChatDraft(chatId) {
  const [draft, setDraft] = useDraft(`chat:${chatId}`, EMPTY_DRAFT);
  const [edit, setEdit] = useDraft(`chatEdit:${chatId}`, undefined);
  const draftFiles = useDraftFiles(`chatFiles:${chatId}`);
  // They leave the composer at once, but stay in the draft until the outbox has its own copies.
  const [submittedFiles, setSubmittedFiles] = useState([]);
  const files = draftFiles.files.filter((file) => !submittedFiles.includes(file));

  function addFiles(newFiles) {
    if (files.length + newFiles.length > MAX_MESSAGE_ATTACHMENTS) {
      showErrorToast(
        createFieldError("files", { code: "too_many_items", limit: MAX_MESSAGE_ATTACHMENTS }),
      );
    }
    draftFiles.addFiles(newFiles.slice(0, MAX_MESSAGE_ATTACHMENTS - files.length));
  }

  function removeFile(file) {
    if (edit) setEdit({ ...edit, files: edit.files.filter(({ id }) => id !== file.id) });
    else draftFiles.removeFiles([file]);
  }

  function startReply(message) {
    setEdit(undefined);
    setDraft({ ...draft, replyTo: messagePreviewSchema.parse(message) });
  }

  function startEdit({ id, text, mentions, attachmentIds }) {
    setEdit({ messageId: id, text, mentions, files: [], allowsEmpty: attachmentIds.length > 0 });
  }

  function startCorrection(write) {
    setEdit({ ...write.context, text: write.summary, files: write.files, writeId: write.id });
  }

  async function submitEdit(content) {
    setEdit(undefined);
    if (edit.messageId) await editMessage({ id: edit.messageId, chatId }, content);
    else await sendMessage({ ...content, chatId, files: edit.files, replyTo: edit.replyTo });
    if (edit.writeId) await discardWrite(edit.writeId);
  }

  async function submitDraft(content) {
    // Cleared before the write is stored, so that a second tap cannot send it twice.
    setDraft(undefined);
    const message = { ...content, chatId, files, replyTo: draft.replyTo };
    if (files.length === 0) return sendMessage(message);
    setSubmittedFiles((current) => [...current, ...files]);
    try {
      await sendMessage(message);
      draftFiles.removeFiles(files);
    } finally {
      setSubmittedFiles((current) => current.filter((file) => !files.includes(file)));
    }
  }

  /** Queues `content`, a `{ text, mentions }`, or restores the input if it cannot be stored. */
  async function submitContent(content) {
    try {
      await (edit ? submitEdit(content) : submitDraft(content));
    } catch (error) {
      setEdit(edit);
      setDraft(draft);
      showErrorToast(error);
    }
  }

  return {
    value: edit ?? draft,
    files: edit?.files ?? files,
    isEditing: Boolean(edit),
    updateValue: (changes) =>
      edit ? setEdit({ ...edit, ...changes }) : setDraft({ ...draft, ...changes }),
    cancelEdit: () => setEdit(undefined),
    addFiles,
    removeFile,
    startReply,
    startEdit,
    startCorrection,
    submitContent,
  };
}
