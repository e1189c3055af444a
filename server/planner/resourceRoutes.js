import * as z from "zod/mini";
import { ApiError } from "../../common/errors.js";
import {
  PLANNER_ERRORS,
  resourceChangesSchema,
  resourceInputSchema,
} from "../../common/planner.js";
import { idSchema, parseInput, searchSchema } from "../../common/validation.js";
import { recordAuditEntry } from "../admin/audit.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { cancelUpcomingBookings } from "./bookingQueries.js";
import { emitChangesToEveryone, notifyBookingOwner } from "./bookings.js";
import {
  findResource,
  insertResource,
  listResources,
  markResourceRemoved,
  updateResource,
} from "./resourceQueries.js";

const listQuerySchema = z.object({ q: searchSchema });
const deleteQuerySchema = z.object({ cancelBookings: z._default(z.stringbool(), false) });

export function registerResourceRoutes(app, { database, realtime }) {
  const requireAdmin = requireRole("admin");

  async function recordChange(transaction, { actorId, action, resource }) {
    const target = { type: "resource", id: resource.id, name: resource.name };
    await recordAuditEntry(transaction, { actorId, action, target });
    await emitChangesToEveryone(transaction, realtime, [["planner"]]);
  }

  app.get("/resources", async (request, response) => {
    const { q: search } = parseInput(listQuerySchema, request.query);
    const page = parsePage(request.query, [z.string(), idSchema]);
    const resources = await listResources(database, search, page);
    response.json(buildPage(resources, page, (resource) => [resource.searchName, resource.id]));
  });

  app.post("/resources", requireAdmin, async (request, response) => {
    const input = parseInput(resourceInputSchema, request.body);
    const actorId = request.user.id;
    const claim = { id: input.id, type: "resource", userId: actorId };
    const resourceId = await createOnce(database, claim, async (transaction, id) => {
      const resource = { ...input, id };
      await insertResource(transaction, resource);
      await recordChange(transaction, { actorId, action: "resourceCreated", resource });
    });
    response.status(201).json(requireFound(await findResource(database, resourceId)));
  });

  app.get("/resources/:id", async (request, response) => {
    response.json(requireFound(await findResource(database, request.params.id)));
  });

  app.patch("/resources/:id", requireAdmin, async (request, response) => {
    const changes = parseInput(resourceChangesSchema, request.body);
    const actorId = request.user.id;
    const updatedResource = await database.runTransaction(async (transaction) => {
      const resource = requireFound(await updateResource(transaction, request.params.id, changes));
      await recordChange(transaction, { actorId, action: "resourceUpdated", resource });
      return resource;
    });
    response.json(updatedResource);
  });

  app.delete("/resources/:id", requireAdmin, async (request, response) => {
    const { cancelBookings } = parseInput(deleteQuerySchema, request.query);
    const actorId = request.user.id;
    await database.runTransaction(async (transaction) => {
      const resource = requireFound(await markResourceRemoved(transaction, request.params.id));
      const bookings = await cancelUpcomingBookings(transaction, resource.id);
      // Throwing rolls both updates back.
      if (bookings.length > 0 && !cancelBookings) {
        throw new ApiError(PLANNER_ERRORS.resource_has_bookings, { bookingCount: bookings.length });
      }
      for (const booking of bookings) {
        await notifyBookingOwner(transaction, realtime, { booking, actorId });
      }
      await recordChange(transaction, { actorId, action: "resourceDeleted", resource });
    });
    response.sendStatus(204);
  });
}
