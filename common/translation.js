import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { getBaseLanguage } from "./languages.js";
import { createCheck, languageSchema } from "./validation.js";

/** In UTF-16 code units, markup included, for all texts of one request. */
export const MAX_TRANSLATION_LENGTH = 500_000;
const MAX_BATCH_TEXTS = 10_000;
const MAX_MENTIONED_NAMES = 500;
const MAX_NAME_LENGTH = 400;

export const TRANSLATION_ERRORS = defineErrors({
  translation_unavailable: [503, "Translation unavailable, try again"],
});

const baseLanguageSchema = languageSchema.check(z.overwrite(getBaseLanguage));
// The text is not trimmed, because `deleteTranslations` finds it by the hash of its stored form.
const sourceTextSchema = z.string().check(
  z.minLength(1),
  z.maxLength(MAX_TRANSLATION_LENGTH),
  createCheck((text) => !text.includes("\0"), { code: "invalid" }),
);

const optionsShape = {
  targetLanguage: baseLanguageSchema,
  sourceLanguage: z.nullish(baseLanguageSchema),
  mentionedNames: z._default(
    z
      .array(z.string().check(z.minLength(1), z.maxLength(MAX_NAME_LENGTH)))
      .check(z.maxLength(MAX_MENTIONED_NAMES)),
    [],
  ),
};

export const translationInputSchema = z.object({
  ...optionsShape,
  text: sourceTextSchema,
  format: z._default(z.enum(["text", "html"]), "text"),
});

export const batchTranslationInputSchema = z.object({
  ...optionsShape,
  texts: z.array(sourceTextSchema).check(
    z.minLength(1),
    z.maxLength(MAX_BATCH_TEXTS),
    createCheck((texts) => texts.join("").length <= MAX_TRANSLATION_LENGTH, {
      code: "too_long",
      limit: MAX_TRANSLATION_LENGTH,
    }),
  ),
});

export const translationSchema = z.looseObject({ text: z.string(), sourceLanguage: z.string() });

export const batchTranslationSchema = z.looseObject({
  texts: z.array(z.string()),
  sourceLanguage: z.string(),
});

export const translationStatusSchema = z.looseObject({
  languages: z.array(
    z.looseObject({ code: z.string(), isSource: z.boolean(), isTarget: z.boolean() }),
  ),
});

export const hasLetters = (text) => /\p{L}/u.test(text);
