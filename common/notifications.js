import * as z from "zod/mini";
import { personSchema } from "./people.js";

const entitySchema = z.object({ type: z.string(), id: z.string() });

export const notificationSchema = z.looseObject({
  id: z.string(),
  kind: z.string(),
  target: entitySchema,
  source: entitySchema,
  actor: z.nullable(personSchema),
  title: z.nullable(z.string()),
  createdAt: z.string(),
  readAt: z.nullable(z.string()),
});

// A notice is a notification that the operating system shows. The inbox ignores these settings.
export const NOTICE_CATEGORIES = ["mentions", "messages", "news", "planner", "forms", "cards"];
export const DEFAULT_NOTICE_SETTINGS = { isEnabled: true, mutedCategories: [], quietHours: null };

const CATEGORY_BY_TARGET_TYPE = {
  chat: "messages",
  post: "news",
  event: "planner",
  booking: "planner",
  survey: "forms",
  form: "forms",
  formEntry: "forms",
  card: "cards",
};

const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const noticeSettingsSchema = z.object({
  isEnabled: z.boolean(),
  mutedCategories: z.array(z.enum(NOTICE_CATEGORIES)).check(z.maxLength(NOTICE_CATEGORIES.length)),
  quietHours: z.nullable(z.object({ start: timeOfDaySchema, end: timeOfDaySchema })),
});

function isWithinQuietHours({ start, end }, localTime) {
  const spansMidnight = end < start;
  return spansMidnight
    ? localTime >= start || localTime < end
    : localTime >= start && localTime < end;
}

/** Whether `settings` allow a notice for `notification` at `localTime`, an "HH:mm" on the device. */
export function isNoticeAllowed(settings, { kind, target }, localTime) {
  const category = kind === "mention" ? "mentions" : CATEGORY_BY_TARGET_TYPE[target.type];
  const isQuiet =
    settings.quietHours !== null && isWithinQuietHours(settings.quietHours, localTime);
  return settings.isEnabled && !settings.mutedCategories.includes(category) && !isQuiet;
}
