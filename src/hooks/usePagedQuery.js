import { useInfiniteQuery } from "@tanstack/react-query";
import { flattenPages } from "../libs/queryClient";

/** Runs the options of `createPagedQuery`. The result's `data` is the flat list of items. */
export default function usePagedQuery(options) {
  return useInfiniteQuery({ ...options, select: flattenPages });
}
