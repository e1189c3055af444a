import { eventAnswerSchema, eventChangesSchema, eventInputSchema } from "../../common/planner.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireRole, requireVisible } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { sendCalendarFile } from "./calendarFile.js";
import { findEvent, listEvents, listRespondents, upsertAnswer } from "./eventQueries.js";
import { changeEvent, createEvent, removeEvent } from "./events.js";
import { buildItemPage, parseItem, parseRangeQuery } from "./items.js";

export function registerEventRoutes(app, { database, realtime }) {
  const requireEditor = requireRole("editor");

  async function requireEvent(user, eventId) {
    return requireFound(await findEvent(database, user.id, eventId));
  }

  app.get("/events", async (request, response) => {
    const range = parseRangeQuery(request.query);
    response.json(buildItemPage(await listEvents(database, request.user.id, range), range.page));
  });

  app.post("/events", requireEditor, async (request, response) => {
    const input = parseItem(eventInputSchema, request.body);
    const { user } = request;
    const eventId = await createOnce(
      database,
      { id: input.id, type: "event", userId: user.id },
      (transaction, id) => createEvent(transaction, realtime, { user, input: { ...input, id } }),
    );
    response.status(201).json(await requireEvent(user, eventId));
  });

  app.get("/events/:id", async (request, response) => {
    response.json(await requireEvent(request.user, request.params.id));
  });

  app.patch("/events/:id", requireEditor, async (request, response) => {
    const changes = parseInput(eventChangesSchema, request.body);
    const eventId = request.params.id;
    const event = await database.runTransaction((transaction) =>
      changeEvent(transaction, realtime, { user: request.user, eventId, changes }),
    );
    response.json(event);
  });

  app.delete("/events/:id", requireEditor, async (request, response) => {
    await database.runTransaction((transaction) =>
      removeEvent(transaction, realtime, { user: request.user, eventId: request.params.id }),
    );
    response.sendStatus(204);
  });

  app.put("/events/:id/answer", async (request, response) => {
    const { answer } = parseInput(eventAnswerSchema, request.body);
    const userId = request.user.id;
    await upsertAnswer(database, { userId, eventId: request.params.id, answer });
    const event = await requireEvent(request.user, request.params.id);
    // Emitting each answer to the whole audience would cost the square of its size.
    realtime.emitChange({ userIds: [userId] }, ["planner", "events"]);
    realtime.emitChange({ userIds: [event.authorId] }, ["planner", "events", "detail", event.id]);
    response.json(event);
  });

  app.get("/events/:id/answers", async (request, response) => {
    const { answer } = parseInput(eventAnswerSchema, request.query);
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const eventId = request.params.id;
    await requireVisible(database, request.user.id, { type: "event", id: eventId });
    const people = await listRespondents(database, { eventId, answer, page });
    response.json(buildPage(people, page, (person) => [person.answeredAt, person.id]));
  });

  app.get("/events/:id/calendar.ics", async (request, response) => {
    sendCalendarFile(response, await requireEvent(request.user, request.params.id));
  });
}
