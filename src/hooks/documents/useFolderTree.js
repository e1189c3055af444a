import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { buildFolderTree } from "../../helpers/folderTree";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { folderTreeQuery } from "./queries";

/** The `tree` of all visible folders and its `query`. Folders in the outbox have `isQueued`. */
export default function useFolderTree() {
  const query = useQuery(folderTreeQuery);
  const writes = useQueuedWrites((write) => write.kind === "folderCreate");
  const tree = useMemo(() => {
    const storedFolders = query.data ?? [];
    const queuedFolders = writes
      .map((write) => ({ ...write.request.data, isQueued: true }))
      .filter(({ id }) => !storedFolders.some((folder) => folder.id === id));
    return buildFolderTree([...queuedFolders, ...storedFolders]);
  }, [query.data, writes]);
  return { query, tree };
}
