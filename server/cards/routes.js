import * as z from "zod/mini";
import { CARD_BOXES, cardChangeSchema, cardInputSchema } from "../../common/cards.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { emitCardChange, removeCard, sendCard } from "./changes.js";
import { findCard, listCards, setCardVisibility } from "./queries.js";

const listQuerySchema = z.object({ box: z._default(z.enum(CARD_BOXES), "wall") });

export function registerCards(app, { database, realtime }) {
  async function requireCard(user, cardId) {
    return requireFound(await findCard(database, user.id, cardId));
  }

  app.get("/cards", async (request, response) => {
    const { box } = parseInput(listQuerySchema, request.query);
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const cards = await listCards(database, request.user.id, { box, page });
    response.json(buildPage(cards, page, (card) => [card.createdAt, card.id]));
  });

  app.post("/cards", async (request, response) => {
    const input = parseInput(cardInputSchema, request.body);
    const senderId = request.user.id;
    const language = detectLanguage(input.message, request.user.language);
    const cardId = await createOnce(
      database,
      { id: input.id, type: "card", userId: senderId },
      (transaction, id) => sendCard(transaction, realtime, { ...input, id, senderId, language }),
    );
    response.status(201).json(await requireCard(request.user, cardId));
  });

  app.get("/cards/:id", async (request, response) => {
    response.json(await requireCard(request.user, request.params.id));
  });

  app.patch("/cards/:id", async (request, response) => {
    const card = await requireCard(request.user, request.params.id);
    if (card.recipientId !== request.user.id) throw new ApiError(ERRORS.forbidden);
    const { visibility } = parseInput(cardChangeSchema, request.body);
    await database.runTransaction(async (transaction) => {
      await setCardVisibility(transaction, card.id, visibility);
      await emitCardChange(transaction, realtime, card);
    });
    response.json({ ...card, visibility });
  });

  app.delete("/cards/:id", async (request, response) => {
    const card = await requireCard(request.user, request.params.id);
    if (card.senderId !== request.user.id) throw new ApiError(ERRORS.forbidden);
    await database.runTransaction((transaction) => removeCard(transaction, realtime, card.id));
    response.sendStatus(204);
  });
}
