import { queryClient } from "../../libs/queryClient";
import { INBOX_KEY, inboxQuery } from "./useNotifications";

const refreshInbox = () => queryClient.invalidateQueries({ queryKey: INBOX_KEY });

export default {
  socketEvents: { mention: refreshInbox, notification: refreshInbox },
  sync: () => queryClient.prefetchInfiniteQuery(inboxQuery),
};
