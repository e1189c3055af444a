import { confirmAction } from "../../libs/confirmation";
import { i18n } from "../../libs/i18n";
import { submitWrite } from "../../libs/outbox";
import { createItemWrite, createUploadWrite } from "./writes";

// Each function resolves to the outcome of `submitWrite`, or to null when the editor declines.

async function submitMove(item, { kind, url, data, routeName, replacesId }) {
  function submitRequest(allowWiderAudience) {
    const write = createItemWrite(item, {
      kind,
      request: { method: "PATCH", url, data: { ...data, allowWiderAudience } },
      editRoute: { name: routeName, params: { id: item.id } },
    });
    return submitWrite(write, { replacesId });
  }

  try {
    return await submitRequest(false);
  } catch (error) {
    if (error.code !== "audience_widens") throw error;
    const isConfirmed = await confirmAction({
      title: i18n.t("documents.widenTitle"),
      message: i18n.t("documents.widenMessage", { count: error.details.count }),
      confirmLabel: i18n.t("documents.move"),
    });
    return isConfirmed ? submitRequest(true) : null;
  }
}

export function moveDocument(document, targetFolder, replacesId) {
  return submitMove(document, {
    kind: "documentMove",
    url: `/documents/${document.id}`,
    data: { folderId: targetFolder.id },
    routeName: "MoveDocument",
    replacesId,
  });
}

/** An undefined `targetFolder` is the top level. */
export function moveFolder(folder, targetFolder, replacesId) {
  return submitMove(folder, {
    kind: "folderMove",
    url: `/folders/${folder.id}`,
    data: { parentId: targetFolder?.id ?? null },
    routeName: "MoveFolder",
    replacesId,
  });
}

/** Sends the file of a refused upload to another folder. */
export function moveUpload(write, targetFolder) {
  return submitWrite(createUploadWrite(targetFolder, write.files[0]), { replacesId: write.id });
}
