import { deduplicateById } from "../lists.js";

// The offline copy is bounded in size. Storing each owner and resource once per bucket halves what
// a busy month takes from news and chats.

/** Returns the distinct `entities` and a function from an entity to its index among them. */
function indexEntities(entities) {
  const values = deduplicateById(entities);
  const indexById = new Map(values.map((entity, index) => [entity.id, index]));
  return { values, getIndex: (entity) => indexById.get(entity.id) };
}

/** Converts active bookings to the form that the query cache stores. */
export function packBookings(bookings) {
  const users = indexEntities(bookings.map((booking) => booking.user));
  const resources = indexEntities(bookings.map((booking) => booking.resource));
  return {
    users: users.values,
    resources: resources.values,
    rows: bookings.map(({ id, title, description, start, end, user, resource }) => [
      id,
      title,
      description,
      start,
      end,
      users.getIndex(user),
      resources.getIndex(resource),
    ]),
  };
}

export function unpackBookings({ users, resources, rows }) {
  return rows.map(([id, title, description, start, end, userIndex, resourceIndex]) => ({
    id,
    title,
    description,
    start,
    end,
    state: "active",
    user: users[userIndex],
    userId: users[userIndex].id,
    resource: resources[resourceIndex],
    resourceId: resources[resourceIndex].id,
  }));
}
