/**
 * Indexes a flat list of `folders`. The id null stands for the top level, which also holds a
 * creator's folders whose parent they can no longer see.
 */
export function buildFolderTree(folders) {
  const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
  const childrenByParentId = new Map();
  for (const folder of foldersById.values()) {
    const parentId = foldersById.has(folder.parentId) ? folder.parentId : null;
    if (!childrenByParentId.has(parentId)) childrenByParentId.set(parentId, []);
    childrenByParentId.get(parentId).push(folder);
  }

  const getFolder = (id) => foldersById.get(id);
  const getChildren = (id) => childrenByParentId.get(id) ?? [];

  /** The folders from the top level down to `id`, inclusive. */
  function getPath(id) {
    const path = [];
    let folder = getFolder(id);
    // Pages that were fetched on either side of two moves can describe a cycle.
    while (folder && !path.includes(folder)) {
      path.unshift(folder);
      folder = getFolder(folder.parentId);
    }
    return path;
  }

  return { folders: [...foldersById.values()], getFolder, getChildren, getPath };
}

/** The `{ folder, depth, hasChildren, isExpanded }` rows of `tree`, without `excludedId`'s subtree. */
export function listTreeRows(tree, { expandedIds, excludedId }) {
  const getChildren = (id) => tree.getChildren(id).filter((folder) => folder.id !== excludedId);

  function listRows(parentId, depth) {
    return getChildren(parentId).flatMap((folder) => {
      const isExpanded = expandedIds.includes(folder.id);
      const row = { folder, depth, isExpanded, hasChildren: getChildren(folder.id).length > 0 };
      return isExpanded ? [row, ...listRows(folder.id, depth + 1)] : [row];
    });
  }

  return listRows(null, 0);
}
