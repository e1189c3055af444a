import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { replaceReservedCharacters } from "./fileNames.js";
import { hasRole, personSchema } from "./people.js";
import { getDurationMs, normalizePeriod } from "./plannerPeriods.js";
import { DAY_MS } from "./time.js";
import {
  audienceSchema,
  createCheck,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "./validation.js";

const MAX_DURATION_DAYS = 366;
const MAX_RESOURCE_CAPACITY = 100_000;
export const EVENT_ANSWERS = ["going", "maybe", "notGoing"];
const BOOKING_STATES = ["active", "cancelled"];
const MAX_FILE_NAME_CHARACTERS = 60;

export const PLANNER_ERRORS = defineErrors({
  booking_conflict: [409, "Resource already booked for this time"],
  resource_has_bookings: [409, "This resource has upcoming bookings"],
});

export function canManageEvent(user, event) {
  return hasRole(user, event.authorId === user.id ? "editor" : "admin");
}

export function canManageBooking(user, booking) {
  return booking.userId === user.id || hasRole(user, "admin");
}

export function getCalendarFileName({ title }) {
  const characters = [...replaceReservedCharacters(title)];
  return `${characters.slice(0, MAX_FILE_NAME_CHARACTERS).join("")}.ics`;
}

/** A timestamp in the years 1900 to 2999. */
const plannerTimeSchema = timestampSchema.check(z.regex(/^(19|2\d)/));

/** A check of `end` that runs `isValid(durationMs)` once both timestamps are well-formed. */
function createDurationCheck(isValid, fieldError) {
  const isTimestamp = (value) => plannerTimeSchema.safeParse(value).success;
  return createCheck(
    (period) =>
      ![period.start, period.end].every(isTimestamp) ||
      isValid(getDurationMs(normalizePeriod(period))),
    fieldError,
    ["end"],
  );
}

const PERIOD_CHECKS = [
  createDurationCheck((durationMs) => durationMs > 0, {
    code: "end_before_start",
    message: "End must be after start",
  }),
  createDurationCheck((durationMs) => durationMs <= MAX_DURATION_DAYS * DAY_MS, {
    code: "duration_too_long",
    message: `End must be at most ${MAX_DURATION_DAYS} days after start`,
    limit: MAX_DURATION_DAYS,
  }),
];

const descriptionSchema = createTextSchema(10_000, { allowEmpty: true });
const locationSchema = createTextSchema(200, { allowEmpty: true });

const ITEM_FIELDS = {
  title: createTextSchema(150),
  description: descriptionSchema,
  start: plannerTimeSchema,
  end: plannerTimeSchema,
};
const EVENT_FIELDS = {
  ...ITEM_FIELDS,
  location: locationSchema,
  allDay: z.boolean(),
  audienceGroupIds: audienceSchema,
};
const BOOKING_FIELDS = { ...ITEM_FIELDS, resourceId: idSchema };
const CREATE_FIELDS = { id: z.optional(idSchema), description: z._default(descriptionSchema, "") };

export const eventInputSchema = z
  .object({
    ...EVENT_FIELDS,
    ...CREATE_FIELDS,
    location: z._default(locationSchema, ""),
    allDay: z._default(z.boolean(), false),
  })
  .check(...PERIOD_CHECKS);
export const eventChangesSchema = z.partial(z.object(EVENT_FIELDS));

/** The API accepts an empty audience, which is nobody; in the form it would be an oversight. */
export const eventFormSchema = z
  .object({ ...EVENT_FIELDS, audienceGroupIds: audienceSchema.check(z.minLength(1)) })
  .check(...PERIOD_CHECKS);

export const eventAnswerSchema = z.object({ answer: z.enum(EVENT_ANSWERS) });

export const bookingInputSchema = z
  .object({ ...BOOKING_FIELDS, ...CREATE_FIELDS })
  .check(...PERIOD_CHECKS);
export const bookingChangesSchema = z.partial(
  z.object({ ...BOOKING_FIELDS, state: z.enum(BOOKING_STATES) }),
);

const RESOURCE_FIELDS = {
  name: createTextSchema(100),
  capacity: z.nullish(z.int().check(z.gte(1), z.lte(MAX_RESOURCE_CAPACITY))),
};
export const resourceInputSchema = z.object({ id: z.optional(idSchema), ...RESOURCE_FIELDS });
export const resourceChangesSchema = z.partial(z.object(RESOURCE_FIELDS));

export const resourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  capacity: z.nullable(z.number()),
});

const itemSchema = z.looseObject({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  start: z.string(),
  end: z.string(),
});

export const eventSchema = z.extend(itemSchema, {
  author: personSchema,
  location: z.string(),
  allDay: z.boolean(),
  audienceGroupIds: z.array(z.string()),
  answer: z.nullable(z.enum(EVENT_ANSWERS)),
});

export const bookingSchema = z.extend(itemSchema, {
  resource: resourceSchema,
  user: personSchema,
  state: z.enum(BOOKING_STATES),
});
