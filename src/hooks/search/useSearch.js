import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchSearchOverview, fetchSearchResults } from "../../api/search";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";

// No socket event invalidates results, so a repeated search always asks the server.
const SEARCH_OPTIONS = { ...EPHEMERAL_QUERY, staleTime: 0, placeholderData: keepPreviousData };

export function useSearchOverview(search) {
  return useQuery({
    queryKey: ["search", "overview", search],
    queryFn: () => fetchSearchOverview({ q: search }),
    ...SEARCH_OPTIONS,
  });
}

export function useSearchResults(search, type) {
  const fetchPage = (page) => fetchSearchResults({ q: search, type, ...page });
  return usePagedQuery(createPagedQuery(["search", type, search], fetchPage, SEARCH_OPTIONS));
}
