import { createId } from "../../helpers/ids";
import { i18n } from "../../libs/i18n";
import { enqueueWrite } from "../../libs/outbox";
import { submitAction } from "../../libs/outbox/submitAction";
import { showErrorToast } from "../../libs/toast";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { FILES_KEY, FOLDERS_KEY } from "./queries";

// One key orders all changes, because any of them can depend on a folder that is still queued.
const CHANGE_ORDER_KEY = "documents";
const UPLOAD_ORDER_KEY = "documentUploads";

/** Completes `write`, a change of `item`, which is a folder or a document. */
export function createItemWrite(item, write) {
  return {
    orderKey: CHANGE_ORDER_KEY,
    invalidates: [FOLDERS_KEY, FILES_KEY],
    summary: item.title ?? item.name,
    context: { itemId: item.id },
    ...write,
  };
}

export function useItemWrites(itemId) {
  return useQueuedWrites((write) => write.context?.itemId === itemId && write.state !== "sent");
}

/** Asks with `message`, then deletes `url`. Resolves to whether the deletion was submitted. */
export function confirmDeletion(item, { kind, url, message }) {
  const write = createItemWrite(item, { kind, request: { method: "DELETE", url } });
  const question = {
    title: i18n.t("documents.deleteTitle", { name: write.summary }),
    message,
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  };
  return submitAction(write, i18n.t("common.deleted"), question);
}

export function createUploadWrite(folder, file) {
  return {
    kind: "documentUpload",
    // Uploads have their own key, so that a large file does not delay a rename.
    orderKey: folder.isQueued ? CHANGE_ORDER_KEY : UPLOAD_ORDER_KEY,
    request: {
      method: "POST",
      url: "/documents",
      data: { id: createId(), folderId: folder.id, mediaId: file.id },
    },
    files: [file],
    invalidates: [FILES_KEY],
    editRoute: { name: "MoveUpload", params: {} },
  };
}

/** Queues one write for each file, so that a refused file holds up no other. */
export async function uploadDocuments(folder, files) {
  await Promise.all(
    files.map((file) => enqueueWrite(createUploadWrite(folder, file)).catch(showErrorToast)),
  );
}

/** Makes `mediaId` the current version. `files` holds the local file if it must be uploaded first. */
export function createVersionWrite(document, mediaId, files = []) {
  return createItemWrite(document, {
    kind: "documentVersion",
    orderKey: UPLOAD_ORDER_KEY,
    request: {
      method: "POST",
      url: `/documents/${document.id}/versions`,
      data: { id: createId(), mediaId },
    },
    files,
  });
}
