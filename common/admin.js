import * as z from "zod/mini";
import { usernameSchema } from "./auth.js";
import { defineErrors } from "./errors.js";
import { displayNameSchema, emailSchema, groupSchema, personSchema, ROLES } from "./people.js";
import {
  audienceSchema,
  createCheck,
  createIdListSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  searchSchema,
} from "./validation.js";

/** The most users that one import, bulk change or batch of welcome letters covers. */
export const MAX_BULK_USERS = 25_000;
export const USER_STATUS_FILTERS = ["active", "neverSignedIn", "locked", "deactivated"];
/** The socket event that reports `{ completedCount, totalCount }` while passwords are issued. */
export const PASSWORD_PROGRESS_EVENT = "passwords.progress";

export const ADMIN_ERRORS = defineErrors({
  everyone_group_fixed: [409, "The group Everyone cannot be changed"],
  group_name_taken: [409, "A group with this name already exists"],
  last_admin: [409, "The company needs at least one active admin"],
  own_password_reset: [409, "Use Change password for your own account"],
  too_many_users: [400, `Choose at most ${MAX_BULK_USERS} people at a time`],
  username_taken: [409, "This username is already in use"],
});

// Nobody could type a control or zero-width character from a welcome letter.
export const newUsernameSchema = usernameSchema.check(
  createCheck((username) => !/[\p{Cc}\p{Cf}]/u.test(username), { code: "invalid" }),
);
export const groupNameSchema = createTextSchema(100).check(z.normalize("NFC"));

const userIdsSchema = createIdListSchema(MAX_BULK_USERS);
const roleSchema = z.enum(ROLES);
// Only failed sign-ins lock an account. "active" lifts a lock and ends a deactivation.
const statusChangeSchema = z.enum(["active", "deactivated"]);

const userFieldsSchema = z.object({
  username: newUsernameSchema,
  displayName: displayNameSchema,
  role: z.optional(roleSchema),
  groupIds: z.optional(audienceSchema),
  preferredLanguage: z.nullish(languageSchema),
  email: z.optional(
    z.pipe(
      z.transform((email) => (email === "" ? null : email)),
      z.nullable(emailSchema),
    ),
  ),
});

export const userInputSchema = z.extend(userFieldsSchema, { id: z.optional(idSchema) });
export const userChangesSchema = z.partial(
  z.extend(userFieldsSchema, { status: statusChangeSchema }),
);

export const userFilterSchema = z.object({
  q: searchSchema,
  // One role, or several separated by commas.
  role: z.optional(
    z.pipe(
      z.transform((roles) => String(roles).split(",")),
      z.array(roleSchema),
    ),
  ),
  status: z.optional(z.enum(USER_STATUS_FILTERS)),
  groupId: z.optional(idSchema),
});

export const bulkChangesSchema = z.object({
  userIds: userIdsSchema.check(z.minLength(1)),
  role: z.optional(roleSchema),
  status: z.optional(statusChangeSchema),
  preferredLanguage: z.nullish(languageSchema),
  addedGroupIds: z._default(audienceSchema, []),
  removedGroupIds: z._default(audienceSchema, []),
});

export const welcomeLettersInputSchema = z.object({
  groupIds: z.optional(audienceSchema),
  userIds: z.optional(userIdsSchema),
});

export const groupInputSchema = z.object({
  id: z.optional(idSchema),
  name: groupNameSchema,
  memberIds: z.optional(userIdsSchema),
});
export const groupChangesSchema = z.partial(z.omit(groupInputSchema, { id: true }));

export const userSchema = z.extend(personSchema, {
  username: z.string(),
  role: roleSchema,
  status: z.enum(["active", "locked", "deactivated"]),
  groupIds: z.array(z.string()),
  // Like `groupNames`, this leaves out Everyone.
  assignedGroupIds: z.array(z.string()),
  groupNames: z.array(z.string()),
});

export const temporaryPasswordSchema = z.looseObject({
  temporaryPassword: z.string(),
  passwordExpiresAt: z.string(),
});

export const adoptionSchema = z.extend(groupSchema, {
  memberCount: z.number(),
  signedInCount: z.number(),
});

export const auditEntrySchema = z.looseObject({
  id: z.string(),
  action: z.string(),
  actor: personSchema,
  users: z.array(personSchema),
  userCount: z.number(),
  createdAt: z.string(),
});
