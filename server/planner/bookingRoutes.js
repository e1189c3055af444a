import * as z from "zod/mini";
import { bookingChangesSchema, bookingInputSchema } from "../../common/planner.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { findBooking, listBookings } from "./bookingQueries.js";
import { changeBooking, createBooking } from "./bookings.js";
import { sendCalendarFile } from "./calendarFile.js";
import { buildItemPage, parseItem, parseRangeQuery } from "./items.js";

const filterQuerySchema = z.partial(z.object({ resourceId: idSchema, userId: idSchema }));

export function registerBookingRoutes(app, { database, realtime }) {
  async function requireBooking(user, bookingId) {
    return requireFound(await findBooking(database, user.id, bookingId));
  }

  app.get("/bookings", async (request, response) => {
    const range = parseRangeQuery(request.query);
    const filters = parseInput(filterQuerySchema, request.query);
    const bookings = await listBookings(database, request.user.id, { ...range, ...filters });
    response.json(buildItemPage(bookings, range.page));
  });

  app.post("/bookings", async (request, response) => {
    const input = parseItem(bookingInputSchema, request.body);
    const userId = request.user.id;
    const bookingId = await createOnce(
      database,
      { id: input.id, type: "booking", userId },
      (transaction, id) => createBooking(transaction, realtime, { ...input, id, userId }),
    );
    response.status(201).json(await requireBooking(request.user, bookingId));
  });

  app.get("/bookings/:id", async (request, response) => {
    response.json(await requireBooking(request.user, request.params.id));
  });

  app.patch("/bookings/:id", async (request, response) => {
    const changes = parseInput(bookingChangesSchema, request.body);
    const bookingId = request.params.id;
    await database.runTransaction((transaction) =>
      changeBooking(transaction, realtime, { user: request.user, bookingId, changes }),
    );
    response.json(await requireBooking(request.user, bookingId));
  });

  app.delete("/bookings/:id", async (request, response) => {
    await database.runTransaction((transaction) =>
      changeBooking(transaction, realtime, {
        user: request.user,
        bookingId: request.params.id,
        changes: { state: "cancelled" },
      }),
    );
    response.sendStatus(204);
  });

  app.get("/bookings/:id/calendar.ics", async (request, response) => {
    const booking = await requireBooking(request.user, request.params.id);
    sendCalendarFile(response, { ...booking, location: booking.resource.name });
  });
}
