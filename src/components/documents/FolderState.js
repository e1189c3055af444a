import { ERRORS } from "../../../common/errors";
import QueryState from "../QueryState";

/**
 * Renders `children(folder)` once `folderTree`, the result of `useFolderTree`, holds `folderId`, and
 * otherwise says why it does not. Without a `folderId`, it only waits for the tree.
 */
export default function FolderState({ folderTree: { query, tree }, folderId, children }) {
  const folder = tree.getFolder(folderId);
  if (!folderId || folder) return <QueryState query={query}>{() => children(folder)}</QueryState>;
  // The cached tree may be older than the folder, so only a finished fetch proves that it is gone.
  const isMissing = query.isSuccess && query.fetchStatus === "idle";
  return (
    <QueryState
      query={{ ...query, data: undefined, error: isMissing ? ERRORS.not_found : query.error }}
    />
  );
}
