import { createId } from "../../helpers/ids";
import { submitWrite } from "../../libs/outbox";

export const SEND_KIND = "cardSend";

export const getCardOrderKey = (cardId) => `card:${cardId}`;

function submitCardWrite(card, write, options) {
  return submitWrite(
    {
      ...write,
      orderKey: getCardOrderKey(card.id),
      summary: card.message,
      invalidates: [["cards"]],
    },
    options,
  );
}

export function sendCard(values, { recipient, replacesId }) {
  const card = { ...values, id: createId() };
  const write = {
    kind: SEND_KIND,
    request: { method: "POST", url: "/cards", data: card },
    context: { recipient },
    editRoute: { name: "NewCard" },
  };
  return submitCardWrite(card, write, { replacesId });
}

export function hideCard(card) {
  const request = { method: "PATCH", url: `/cards/${card.id}`, data: { visibility: "private" } };
  return submitCardWrite(card, { kind: "cardHide", request });
}

export function deleteCard(card) {
  return submitCardWrite(card, {
    kind: "cardDelete",
    request: { method: "DELETE", url: `/cards/${card.id}` },
  });
}
