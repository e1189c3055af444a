import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { createIdListSchema, createTextSchema, idSchema, languageSchema } from "./validation.js";

/** In ascending order of rights. */
export const ROLES = ["employee", "editor", "admin"];
export const MAX_MENTIONS = 100;
const MAX_EMAIL_LENGTH = 254;

export const PEOPLE_ERRORS = defineErrors({
  mention_not_allowed: [400, "Only people who can see this may be tagged"],
});

export function hasRole(user, minimumRole) {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}

export const displayNameSchema = createTextSchema(100);
export const emailSchema = z
  .string()
  .check(z.trim(), z.minLength(1), z.maxLength(MAX_EMAIL_LENGTH), z.regex(z.regexes.email));
export const mentionsSchema = createIdListSchema(MAX_MENTIONS);

/** What any colleague may know of a user. The SQL function `person_json` builds it. */
export const personSchema = z.looseObject({
  id: z.string(),
  displayName: z.string(),
  photoId: z.nullable(z.string()),
});

export const groupSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  isEveryone: z.boolean(),
});

export const currentUserSchema = z.extend(personSchema, {
  username: z.string(),
  role: z.enum(ROLES),
  groupIds: z.array(z.string()),
  preferredLanguage: z.nullable(z.string()),
  mustChangePassword: z.boolean(),
  company: z.looseObject({ name: z.string(), defaultLanguage: z.string(), timeZone: z.string() }),
});

export const profileInputSchema = z.partial(
  z.object({
    displayName: displayNameSchema,
    photoId: z.nullable(idSchema),
    preferredLanguage: z.nullable(languageSchema),
    alwaysTranslate: z.boolean(),
  }),
);
