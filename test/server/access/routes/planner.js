import {
  buildBooking,
  buildEvent,
  createBooking,
  createEvent,
  createResource,
} from "../../planner/fixtures.js";

const EVERYONE = [401, 200, 200, 200, 200];
const AUDIENCE = [401, 404, 200, 200, 404];

function prepareEvent(pathSuffix = "", body = undefined) {
  return async ({ editor, group }) => {
    const event = await createEvent(editor, group.id);
    return { path: `/events/${event.id}${pathSuffix}`, body };
  };
}

function prepareBooking(pathSuffix = "", body = undefined) {
  return async ({ admin, employee }) => {
    const booking = await createBooking(employee, await createResource(admin));
    return { path: `/bookings/${booking.id}${pathSuffix}`, body };
  };
}

function prepareResource(body) {
  return async ({ admin }) => ({ path: `/resources/${(await createResource(admin)).id}`, body });
}

export default [
  { route: "GET /events", expected: EVERYONE },
  {
    route: "POST /events",
    expected: [401, 403, 403, 201, 201],
    prepare: ({ group }) => ({ body: buildEvent(group.id) }),
  },
  { route: "GET /events/:id", expected: AUDIENCE, prepare: prepareEvent() },
  {
    route: "PATCH /events/:id",
    expected: [401, 403, 403, 200, 404],
    prepare: prepareEvent("", { title: "Renamed" }),
  },
  { route: "DELETE /events/:id", expected: [401, 403, 403, 204, 404], prepare: prepareEvent() },
  {
    route: "PUT /events/:id/answer",
    expected: AUDIENCE,
    prepare: prepareEvent("/answer", { answer: "going" }),
  },
  {
    route: "GET /events/:id/answers",
    expected: AUDIENCE,
    prepare: prepareEvent("/answers?answer=going"),
  },
  {
    route: "GET /events/:id/calendar.ics",
    expected: AUDIENCE,
    prepare: prepareEvent("/calendar.ics"),
  },

  { route: "GET /bookings", expected: EVERYONE },
  {
    route: "POST /bookings",
    expected: [401, 201, 201, 201, 201],
    prepare: async ({ admin }) => ({ body: buildBooking(await createResource(admin)) }),
  },
  { route: "GET /bookings/:id", expected: EVERYONE, prepare: prepareBooking() },
  {
    route: "PATCH /bookings/:id",
    expected: [401, 403, 200, 403, 200],
    prepare: prepareBooking("", { title: "Renamed" }),
  },
  { route: "DELETE /bookings/:id", expected: [401, 403, 204, 403, 204], prepare: prepareBooking() },
  {
    route: "GET /bookings/:id/calendar.ics",
    expected: EVERYONE,
    prepare: prepareBooking("/calendar.ics"),
  },

  { route: "GET /resources", expected: EVERYONE },
  {
    route: "POST /resources",
    expected: [401, 403, 403, 403, 201],
    prepare: () => ({ body: { name: "Room 1" } }),
  },
  { route: "GET /resources/:id", expected: EVERYONE, prepare: prepareResource() },
  {
    route: "PATCH /resources/:id",
    expected: [401, 403, 403, 403, 200],
    prepare: prepareResource({ capacity: 4 }),
  },
  {
    route: "DELETE /resources/:id",
    expected: [401, 403, 403, 403, 204],
    prepare: prepareResource(),
  },
];
