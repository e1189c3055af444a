import { useInfiniteQuery } from "@tanstack/react-query";

const selectItems = (data) => data.pages.flatMap((page) => page.items);

/** Runs the options of `createPagedQuery`. The result's `data` is the flat list of items. */
export default function usePagedQuery(options) {
  return useInfiniteQuery({ ...options, select: selectItems });
}
