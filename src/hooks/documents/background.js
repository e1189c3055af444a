import { fetchFolderContents } from "../../api/documents";
import { queryClient } from "../../libs/queryClient";
import { createFileListQuery, FILE_LISTS_KEY, folderTreeQuery } from "./queries";

// Weak Wi-Fi reconnects often, and the folder contents can be large.
const CONTENTS_SYNC_INTERVAL_MS = 10 * 60_000;

async function cacheFolderContents() {
  const { folders } = await fetchFolderContents();
  for (const { id, items, next } of folders) {
    const { queryKey } = createFileListQuery(id);
    // An open list fetches its own pages, and must not shrink to the first one.
    const isOpen = queryClient.getQueryCache().find({ queryKey })?.isActive();
    if (!isOpen)
      queryClient.setQueryData(queryKey, { pages: [{ items, next }], pageParams: [null] });
  }
  return folders.length;
}

function removeUnavailableLists(folders) {
  const availableIds = new Set([null, ...folders.map((folder) => folder.id)]);
  queryClient.removeQueries({
    queryKey: FILE_LISTS_KEY,
    type: "inactive",
    predicate: ({ queryKey }) => !availableIds.has(queryKey.at(-1)),
  });
}

export default {
  async sync() {
    removeUnavailableLists(await queryClient.fetchQuery(folderTreeQuery));
    await queryClient.prefetchInfiniteQuery(createFileListQuery(null));
    await queryClient.prefetchQuery({
      queryKey: ["documents", "contents"],
      queryFn: cacheFolderContents,
      staleTime: CONTENTS_SYNC_INTERVAL_MS,
      meta: { isEphemeral: true, hasOwnCatchUp: true },
    });
  },
};
