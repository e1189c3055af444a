import { useQuery } from "@tanstack/react-query";
import { fetchAcknowledgements, fetchReach } from "../../api/news";
import { createId } from "../../helpers/ids";
import { submitWrite } from "../../libs/outbox";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";
import { getReachKey } from "./newsQueries";

export function useReach(postId) {
  return useQuery({
    queryKey: getReachKey(postId),
    queryFn: () => fetchReach(postId),
    staleTime: 0,
  });
}

/** `state` is "acknowledged" or "pending". */
export function useAcknowledgements(postId, state) {
  const fetchPage = (page) => fetchAcknowledgements(postId, { state, ...page });
  return usePagedQuery(
    createPagedQuery([...getReachKey(postId), state], fetchPage, EPHEMERAL_QUERY),
  );
}

export function sendReminder(post) {
  return submitWrite({
    kind: "postReminder",
    orderKey: `postReminder:${post.id}`,
    request: { method: "POST", url: `/news/${post.id}/reminders`, data: { id: createId() } },
    summary: post.title,
    invalidates: [getReachKey(post.id)],
  });
}
