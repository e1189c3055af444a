import { createId } from "../../helpers/ids";
import { submitWrite } from "../../libs/outbox";

export const SEND_KIND = "cardSend";

export const getCardOrderKey = (cardId) => `card:${cardId}`;

function createCardWrite(card, write) {
  return {
    ...write,
    orderKey: getCardOrderKey(card.id),
    summary: card.message,
    invalidates: [["cards"]],
  };
}

export function sendCard(values, { recipient, replacesId }) {
  const card = { ...values, id: createId() };
  const write = {
    kind: SEND_KIND,
    request: { method: "POST", url: "/cards", data: card },
    context: { recipient },
    editRoute: { name: "NewCard" },
  };
  return submitWrite(createCardWrite(card, write), { replacesId });
}

export function createHideWrite(card) {
  const request = { method: "PATCH", url: `/cards/${card.id}`, data: { visibility: "private" } };
  return createCardWrite(card, { kind: "cardHide", request });
}

export function createDeleteWrite(card) {
  return createCardWrite(card, {
    kind: "cardDelete",
    request: { method: "DELETE", url: `/cards/${card.id}` },
  });
}
