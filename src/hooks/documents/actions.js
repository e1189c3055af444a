import { BIN_RETENTION_DAYS } from "../../../common/documents";
import { i18n } from "../../libs/i18n";
import { enqueueWrite } from "../../libs/outbox";
import { submitAction } from "../../libs/outbox/submitAction";
import { showErrorToast } from "../../libs/toast";
import { createItemWrite, createVersionWrite, confirmDeletion } from "./writes";

export function deleteFolder(folder) {
  return confirmDeletion(folder, {
    kind: "folderDelete",
    url: `/folders/${folder.id}`,
    message: i18n.t("documents.deleteFolderMessage", { days: BIN_RETENTION_DAYS }),
  });
}

export function deleteDocument(document) {
  return confirmDeletion(document, {
    kind: "documentDelete",
    url: `/documents/${document.id}`,
    message: i18n.t("documents.binHint", { days: BIN_RETENTION_DAYS }),
  });
}

export function purgeDocument(document) {
  return confirmDeletion(document, {
    kind: "documentDelete",
    url: `/documents/${document.id}?permanent=true`,
    message: i18n.t("documents.deleteForeverMessage"),
  });
}

export function deleteVersion(version) {
  const title = i18n.t("documents.version", { number: version.version });
  return confirmDeletion(
    { id: version.id, title },
    {
      kind: "documentDelete",
      url: `/documents/${version.documentId}/versions/${version.id}`,
      message: i18n.t("documents.deleteForeverMessage"),
    },
  );
}

function restoreItem(item, url) {
  const write = createItemWrite(item, {
    kind: "documentRestore",
    request: { method: "POST", url },
  });
  return submitAction(write, i18n.t("documents.restored"));
}

export const restoreFolder = (folder) => restoreItem(folder, `/folders/${folder.id}/restore`);
export const restoreDocument = (document) =>
  restoreItem(document, `/documents/${document.id}/restore`);

export function restoreVersion(document, version) {
  return submitAction(createVersionWrite(document, version.file.id), i18n.t("documents.restored"));
}

export function uploadVersion(document, file) {
  return enqueueWrite(createVersionWrite(document, file.id, [file])).catch(showErrorToast);
}
