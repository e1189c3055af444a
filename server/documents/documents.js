import { randomUUID } from "node:crypto";
import path from "node:path";
import { DOCUMENT_ERRORS, getDocumentKind } from "../../common/documents.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { requireFound } from "../lib/errors.js";
import { releaseHeldMedia, setHeldMedia } from "../media/holders.js";
import { findFolder, isFolderReadable, lockTreeShared } from "./folderQueries.js";
import { requireNoNewReaders, requireWritableFolder } from "./folders.js";
import {
  deleteVersionRow,
  findDocument,
  findVersion,
  insertDocument,
  insertVersion,
  listVersionMediaIds,
  lockDocument,
  updateDocument,
} from "./queries.js";

/**
 * Locks and returns the document, or throws 404. Throws 403 for an uploader who has lost access to
 * its folder: they still see the document, but no longer publish to that audience.
 */
export async function requireWritableDocument(transaction, userId, documentId, options) {
  await lockTreeShared(transaction);
  await lockDocument(transaction, documentId);
  const document = requireFound(await findDocument(transaction, userId, documentId, options));
  if (!(await isFolderReadable(transaction, userId, document.folderId))) {
    throw new ApiError(ERRORS.forbidden);
  }
  return document;
}

/** Adds `mediaId` to the files that the document's versions hold, and returns that file. */
async function attachFile(transaction, userId, documentId, mediaId) {
  const files = await setHeldMedia(transaction, {
    holder: { type: "document", id: documentId },
    mediaIds: [...(await listVersionMediaIds(transaction, documentId)), mediaId],
    userId,
    path: "mediaId",
  });
  return files.find((file) => file.id === mediaId);
}

export async function createDocument(transaction, userId, input) {
  await lockTreeShared(transaction);
  await requireWritableFolder(transaction, userId, input.folderId);
  const file = await attachFile(transaction, userId, input.id, input.mediaId);
  await insertDocument(transaction, {
    ...input,
    title: input.title ?? file.name,
    kind: getDocumentKind(file),
    userId,
  });
}

/** Replaces the extension in the title, so that "Plan.docx" does not name a PDF. */
function getTitleForFile(document, file) {
  const oldExtension = path.extname(document.file.name);
  if (oldExtension === "" || path.extname(document.title) !== oldExtension) return document.title;
  return document.title.slice(0, -oldExtension.length) + path.extname(file.name);
}

export async function addVersion(transaction, userId, document, { id = randomUUID(), mediaId }) {
  const file = await attachFile(transaction, userId, document.id, mediaId);
  await insertVersion(transaction, {
    id,
    documentId: document.id,
    mediaId,
    kind: getDocumentKind(file),
    title: getTitleForFile(document, file),
    userId,
  });
}

export async function deleteVersion(transaction, document, versionId) {
  const { version } = requireFound(await findVersion(transaction, document.id, versionId));
  if (version === document.version) throw new ApiError(DOCUMENT_ERRORS.version_is_current);
  await deleteVersionRow(transaction, versionId);
  const keptIds = await listVersionMediaIds(transaction, document.id);
  await releaseHeldMedia(transaction, { type: "document", ids: [document.id], keptIds });
}

async function requireAllowedMove(transaction, userId, document, changes) {
  const newFolder = await requireWritableFolder(transaction, userId, changes.folderId);
  if (changes.allowWiderAudience) return;
  const oldFolder = await findFolder(transaction, userId, document.folderId);
  await requireNoNewReaders(transaction, {
    oldPathIds: oldFolder.pathIds,
    newPathIds: newFolder.pathIds,
  });
}

export async function changeDocument(transaction, userId, document, changes) {
  if (changes.folderId) await requireAllowedMove(transaction, userId, document, changes);
  if (changes.mediaId && changes.mediaId !== document.mediaId) {
    await addVersion(transaction, userId, document, { mediaId: changes.mediaId });
  }
  await updateDocument(transaction, document.id, changes);
}
