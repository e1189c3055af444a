import { useQueries, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { fetchTextPreview } from "../../api/media";
import { getViewerSize } from "../../helpers/media";
import { fetchLocalCopy } from "../../libs/media/localCopy";
import { EPHEMERAL_QUERY } from "../../libs/queryClient";

// Content never changes, and each opening checks access again. Without a connection the query
// fails instead of pausing, so that the screen says that it needs one.
const CONTENT_QUERY = {
  ...EPHEMERAL_QUERY,
  gcTime: 0,
  staleTime: Infinity,
  networkMode: "always",
  refetchOnReconnect: true,
  retry: false,
};

function createLocalCopyQuery(file, { size, onProgress }) {
  return {
    ...CONTENT_QUERY,
    queryKey: ["media", file.id, size ?? "original"],
    queryFn: ({ signal }) => fetchLocalCopy(file, { size, signal, onProgress }),
  };
}

/** A `query` for the URI at which a player or viewer reads `file`, and the downloaded `fraction`. */
export function useLocalCopy(file) {
  const [fraction, setFraction] = useState(0);
  return { query: useQuery(createLocalCopyQuery(file, { onProgress: setFraction })), fraction };
}

/** One URI query for each image of `files`. Only `currentIndex` and its neighbours load. */
export function useLocalImageCopies(files, currentIndex) {
  return useQueries({
    queries: files.map((file, index) => ({
      ...createLocalCopyQuery(file, { size: getViewerSize(file) }),
      enabled: Math.abs(index - currentIndex) <= 1,
    })),
  });
}

export function useTextPreview(mediaId) {
  return useQuery({
    ...CONTENT_QUERY,
    queryKey: ["media", mediaId, "text"],
    queryFn: () => fetchTextPreview(mediaId),
  });
}
