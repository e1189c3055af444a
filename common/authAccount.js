import * as z from "zod/mini";
import { newPasswordSchema, passwordSchema, usernameSchema } from "./auth.js";
import { defineErrors } from "./errors.js";
import { emailSchema } from "./people.js";
import { convertArabicDigits } from "./text.js";
import { createCheck, languageSchema } from "./validation.js";

export const CODE_LENGTH = 8;
export const CODE_INCORRECT = {
  code: "code_incorrect",
  message: "This code is wrong or no longer valid",
};

export const MAIL_ERRORS = defineErrors({
  mail_not_configured: [409, "This server sends no e-mail"],
  too_many_codes: [429, "Too many codes were requested, try again tomorrow"],
});

const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

/** Removes spaces and hyphens, and converts the digits of an Arabic keypad. */
function normalizeCode(code) {
  return convertArabicDigits(code).replace(/[\s-]/g, "");
}

const codeSchema = z.string().check(
  z.overwrite(normalizeCode),
  z.minLength(1),
  createCheck((code) => CODE_PATTERN.test(code), CODE_INCORRECT),
);

export const emailInputSchema = z.object({
  email: emailSchema,
  currentPassword: passwordSchema,
  language: z.optional(languageSchema),
});

export const emailConfirmationInputSchema = z.object({ code: codeSchema });

export const resetRequestInputSchema = z.object({
  username: usernameSchema,
  language: z.optional(languageSchema),
});

export const resetInputSchema = z.object({
  username: usernameSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export const emailStatusSchema = z.looseObject({
  email: z.nullable(z.string()),
  isEmailConfirmed: z.boolean(),
  pendingEmail: z.nullable(z.string()),
  isMailAvailable: z.boolean(),
});

export const deviceSchema = z.looseObject({
  id: z.string(),
  name: z.nullable(z.string()),
  isMobile: z.boolean(),
  isCurrent: z.boolean(),
  lastUsedAt: z.string(),
});
