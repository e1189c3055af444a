import { useQuery } from "@tanstack/react-query";
import { fetchEntries, fetchEntry, fetchInboxSummary } from "../../api/forms";
import { cachePageItems, createPagedQuery } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";

export const ENTRIES_KEY = ["forms", "entries"];

const getEntryKey = (id) => [...ENTRIES_KEY, "detail", id];

/** `filter` is `{ box, state?, formId? }`, with `box` "sent" or "received". */
export function createEntriesQuery(filter) {
  return createPagedQuery([...ENTRIES_KEY, "list", filter], async (page) =>
    cachePageItems(await fetchEntries({ ...filter, ...page }), getEntryKey),
  );
}

export function useEntries(filter) {
  return usePagedQuery(createEntriesQuery(filter));
}

export function useEntry(id) {
  return useQuery({ queryKey: getEntryKey(id), queryFn: () => fetchEntry(id) });
}

/** The user's own forms, each as `{ id, title, unhandledCount }`. */
export function useOwnedForms() {
  const { data } = useQuery({ queryKey: [...ENTRIES_KEY, "summary"], queryFn: fetchInboxSummary });
  return data?.forms ?? [];
}
