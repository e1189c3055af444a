import { createFieldError } from "../../common/validation.js";
import { findEveryoneGroupId } from "../lib/access.js";
import { notifyUsers } from "../notifications/notify.js";
import { deleteCard, insertCard } from "./queries.js";

/** On commit, makes the apps of those who could see `card` refetch their cards. */
export async function emitCardChange(transaction, realtime, card) {
  const groupIds = card.visibility === "public" ? [await findEveryoneGroupId(transaction)] : [];
  const userIds = [card.senderId, card.recipientId];
  transaction.afterCommit(() => realtime.emitChange({ userIds, groupIds }, ["cards"]));
}

export async function sendCard(transaction, realtime, card) {
  if (!(await insertCard(transaction, card))) {
    throw createFieldError("recipientId", {
      code: "recipient_unavailable",
      message: "Choose another active colleague",
    });
  }
  await notifyUsers(transaction, realtime, {
    userIds: [card.recipientId],
    kind: "card",
    target: { type: "card", id: card.id },
    actorId: card.senderId,
  });
  await emitCardChange(transaction, realtime, card);
}

export async function removeCard(transaction, realtime, cardId) {
  const card = await deleteCard(transaction, cardId);
  if (card) await emitCardChange(transaction, realtime, card);
}
