import * as z from "zod/mini";
import { createCheck, createTextSchema, languageSchema } from "./validation.js";

export function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const companyInputSchema = z.object({
  name: createTextSchema(100),
  defaultLanguage: languageSchema,
  timeZone: z.string().check(createCheck(isTimeZone, { code: "invalid" })),
});

export const companySchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  defaultLanguage: z.string(),
  timeZone: z.string(),
});
