import { fetchRespondents } from "../../api/planner";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";
import { getDetailKey } from "./queries";

/** The people who gave `answer` to the event. */
export default function useRespondents(eventId, answer) {
  return usePagedQuery(
    createPagedQuery(
      [...getDetailKey("event", eventId), "answers", answer],
      (page) => fetchRespondents(eventId, { answer, ...page }),
      { ...EPHEMERAL_QUERY, staleTime: 0 },
    ),
  );
}
