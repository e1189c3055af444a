import { deleteTranslations } from "../translation/queries.js";

const SELECT_CARDS = `
  SELECT card.id, sender_id, recipient_id, design, message, language, visibility, card.created_at,
         person_json(sender) AS sender, person_json(recipient) AS recipient
  FROM visible_cards($1) card
  JOIN users sender ON sender.id = card.sender_id
  JOIN users recipient ON recipient.id = card.recipient_id`;

const CONDITION_BY_BOX = {
  wall: "visibility = 'public'",
  received: "recipient_id = $1",
  sent: "sender_id = $1",
};

export function listCards(database, userId, { box, page }) {
  return database.queryRows(
    `${SELECT_CARDS}
     WHERE ${CONDITION_BY_BOX[box]}
       AND ($2::timestamptz IS NULL OR (card.created_at, card.id) < ($2, $3))
     ORDER BY card.created_at DESC, card.id DESC LIMIT $4`,
    [userId, ...page.after, page.fetchCount],
  );
}

export function findCard(database, userId, cardId) {
  return database.queryRow(`${SELECT_CARDS} WHERE card.id = $2`, [userId, cardId]);
}

/** Returns undefined unless the recipient is an active user other than the sender. */
export function insertCard(transaction, card) {
  return transaction.queryRow(
    `INSERT INTO cards (id, sender_id, recipient_id, design, message, language, visibility)
     SELECT $1, $2, id, $4, $5, $6, $7 FROM users
     WHERE id = $3 AND id <> $2 AND deactivated_at IS NULL
     RETURNING id`,
    [
      card.id,
      card.senderId,
      card.recipientId,
      card.design,
      card.message,
      card.language,
      card.visibility,
    ],
  );
}

export async function setCardVisibility(database, cardId, visibility) {
  await database.queryRows("UPDATE cards SET visibility = $2 WHERE id = $1", [cardId, visibility]);
}

export async function deleteCard(transaction, cardId) {
  const card = await transaction.queryRow("DELETE FROM cards WHERE id = $1 RETURNING *", [cardId]);
  if (card) await deleteTranslations(transaction, [card.message]);
  return card;
}
