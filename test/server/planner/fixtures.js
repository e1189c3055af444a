// Far enough ahead that its bookings always count as upcoming.
export const FUTURE_DAY = "2099-05-04";

/** A period between two "HH:mm" times of FUTURE_DAY, in UTC. */
export function buildPeriod(startTime, endTime) {
  return { start: `${FUTURE_DAY}T${startTime}:00.000Z`, end: `${FUTURE_DAY}T${endTime}:00.000Z` };
}

export function createResource(admin, overrides) {
  return admin.create("/resources", { name: "Room 1", capacity: 8, ...overrides });
}

export function buildBooking(resource, overrides) {
  return {
    resourceId: resource.id,
    title: "Shift handover",
    ...buildPeriod("10:00", "11:00"),
    ...overrides,
  };
}

export function createBooking(user, resource, overrides) {
  return user.create("/bookings", buildBooking(resource, overrides));
}

export function buildEvent(groupId, overrides) {
  return {
    title: "Safety briefing",
    audienceGroupIds: [groupId],
    ...buildPeriod("10:00", "11:00"),
    ...overrides,
  };
}

export function createEvent(editor, groupId, overrides) {
  return editor.create("/events", buildEvent(groupId, overrides));
}

/** Inserts 2,000 bookings: 8 a day on each of 10 resources, on the 25 days from `firstDay`. */
export async function insertDenseMonth(server, user, firstDay) {
  await server.database.queryRows(
    `WITH resource AS (
       INSERT INTO resources (name) SELECT 'Dock ' || generate_series(1, 10) RETURNING id, name)
     INSERT INTO bookings (resource_id, user_id, title, starts_at, ends_at)
     SELECT resource.id, $1, name || ' slot ' || slot, starts_at, starts_at + interval '1 hour'
     FROM resource, generate_series(0, 24) day_index, generate_series(1, 8) slot,
          LATERAL (SELECT ($2::date + day_index + make_interval(hours => 6 + slot))
                          AT TIME ZONE 'UTC' AS starts_at) slot_start`,
    [user.id, firstDay],
  );
}
