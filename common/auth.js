import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { currentUserSchema } from "./people.js";
import { createTextSchema } from "./validation.js";

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
/** Without `keepSignedIn`, the app signs out after this long without user input. */
export const IDLE_TIMEOUT_MINUTES = 15;

export const AUTH_ERRORS = defineErrors({
  invalid_credentials: [401, "Username or password incorrect"],
  temporary_password_expired: [401, "This temporary password has expired, ask your admin"],
  password_change_required: [403, "Set a new password first"],
  account_locked: [423, "Account locked after too many attempts, try again later"],
});

export const usernameSchema = createTextSchema(100).check(z.normalize("NFC"));

export const passwordSchema = z.string().check(z.minLength(1), z.maxLength(MAX_PASSWORD_LENGTH));

export const newPasswordSchema = z
  .string()
  .check(z.minLength(MIN_PASSWORD_LENGTH), z.maxLength(MAX_PASSWORD_LENGTH));

export const loginInputSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
  keepSignedIn: z._default(z.boolean(), true),
  deviceName: z.optional(createTextSchema(100)),
});

export const passwordInputSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const serverConfigSchema = z.looseObject({
  isMailAvailable: z.boolean(),
  crashReports: z.nullable(z.object({ apiKey: z.string(), endpoint: z.string() })),
});

export const sessionSchema = z.looseObject({
  token: z.string(),
  keepSignedIn: z.boolean(),
  user: currentUserSchema,
});
