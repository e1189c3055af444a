import { DOCUMENT_ERRORS, MAX_FOLDER_COUNT, MAX_FOLDER_DEPTH } from "../../common/documents.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { findEveryoneGroupId, requireGroups } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import {
  countFolders,
  countNewReaders,
  findFolder,
  insertFolder,
  isFolderReadable,
  measureSubtreeHeight,
  updateFolder,
  updateFolderParent,
} from "./folderQueries.js";

const TREE_ROOT = { id: null, pathIds: [] };

/**
 * Returns the folder, or throws 404. Throws 403 for a creator who has lost access to an ancestor:
 * they still see the folder, but must not reach the files of others by moving it.
 */
export async function requireWritableFolder(database, userId, folderId, options) {
  const folder = requireFound(await findFolder(database, userId, folderId, options));
  if (!(await isFolderReadable(database, userId, folderId))) throw new ApiError(ERRORS.forbidden);
  return folder;
}

function requireParent(database, userId, parentId) {
  return parentId ? requireWritableFolder(database, userId, parentId) : TREE_ROOT;
}

function requireDepthWithinLimit(depth) {
  if (depth > MAX_FOLDER_DEPTH) {
    throw new ApiError(DOCUMENT_ERRORS.folder_too_deep, { limit: MAX_FOLDER_DEPTH });
  }
}

/** Throws 409, with the `count` of new readers, if a move between the paths would add any. */
export async function requireNoNewReaders(database, paths) {
  const count = await countNewReaders(database, paths);
  if (count > 0) throw new ApiError(DOCUMENT_ERRORS.audience_widens, { count });
}

/** Without `groupIds`, a subfolder adds no restriction and a top-level folder admits nobody. */
async function resolveAudience(database, groupIds, parentId) {
  if (!groupIds) return parentId ? [await findEveryoneGroupId(database)] : [];
  await requireGroups(database, groupIds);
  return groupIds;
}

export async function createFolder(transaction, userId, input) {
  const parent = await requireParent(transaction, userId, input.parentId);
  requireDepthWithinLimit(parent.pathIds.length + 1);
  if ((await countFolders(transaction)) >= MAX_FOLDER_COUNT) {
    throw new ApiError(DOCUMENT_ERRORS.folder_limit_reached, { limit: MAX_FOLDER_COUNT });
  }
  const audienceGroupIds = await resolveAudience(transaction, input.audienceGroupIds, parent.id);
  await insertFolder(transaction, { ...input, parent, audienceGroupIds, userId });
}

async function moveFolder(transaction, userId, folder, { parentId, allowWiderAudience }) {
  const parent = await requireParent(transaction, userId, parentId);
  if (parent.pathIds.includes(folder.id)) throw new ApiError(DOCUMENT_ERRORS.folder_cycle);
  const subtreeHeight = await measureSubtreeHeight(transaction, folder.id);
  requireDepthWithinLimit(parent.pathIds.length + subtreeHeight);
  if (!allowWiderAudience) {
    await requireNoNewReaders(transaction, {
      oldPathIds: folder.pathIds,
      newPathIds: [...parent.pathIds, folder.id],
    });
  }
  await updateFolderParent(transaction, folder.id, parent);
}

export async function changeFolder(transaction, userId, folder, changes) {
  const audienceGroupIds =
    changes.audienceGroupIds === undefined
      ? folder.audienceGroupIds
      : await resolveAudience(transaction, changes.audienceGroupIds, folder.parentId);
  await updateFolder(transaction, folder.id, {
    name: changes.name ?? folder.name,
    audienceGroupIds,
  });
  if (changes.parentId !== undefined && changes.parentId !== folder.parentId) {
    await moveFolder(transaction, userId, folder, changes);
  }
}
