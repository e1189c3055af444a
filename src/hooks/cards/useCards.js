import { useQuery } from "@tanstack/react-query";
import { fetchCard, fetchCards } from "../../api/cards";
import { createPagedQuery } from "../../libs/queryClient";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { useCurrentUser } from "../people/useCurrentUser";
import usePagedQuery from "../usePagedQuery";
import { getCardOrderKey, SEND_KIND } from "./cardWrites";

export function useCard(id) {
  return useQuery({ queryKey: ["cards", "detail", id], queryFn: () => fetchCard(id) });
}

/** The cards of `box`. The sent box starts with those that are still in the outbox. */
export function useCards(box) {
  const sender = useCurrentUser();
  const query = usePagedQuery(
    createPagedQuery(["cards", "list", box], (page) => fetchCards({ box, ...page })),
  );
  const writes = useQueuedWrites((write) => box === "sent" && write.kind === SEND_KIND);
  const storedCards = query.data ?? [];
  const queuedCards = writes
    .map(({ request, context, queuedAt }) => ({
      ...request.data,
      ...context,
      sender,
      createdAt: queuedAt,
    }))
    .filter((card) => !storedCards.some(({ id }) => id === card.id));
  return { query, cards: [...queuedCards.reverse(), ...storedCards] };
}

/** The newest queued write to the card `cardId`, if any. */
export function useCardWrite(cardId) {
  return useQueuedWrites((write) => write.orderKey === getCardOrderKey(cardId)).at(-1);
}
