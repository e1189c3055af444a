import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { mediaFileSchema } from "./media.js";
import { personSchema } from "./people.js";
import { createTextSchema, idSchema } from "./validation.js";

export const MAX_REPORT_REASON_LENGTH = 1000;
export const EXPORT_FILE_NAME = "everyhand-data.zip";

export const TRUST_ERRORS = defineErrors({
  user_not_deactivated: [409, "Deactivate this person first"],
});

const reportTargetSchema = z.object({ type: z.enum(["comment", "message", "card"]), id: idSchema });

export const reportInputSchema = z.object({
  id: z.optional(idSchema),
  target: reportTargetSchema,
  reason: z._default(createTextSchema(MAX_REPORT_REASON_LENGTH, { allowEmpty: true }), ""),
});

export const reportChangeSchema = z.object({ state: z.enum(["removed", "dismissed"]) });

export const reportSchema = z.looseObject({
  id: z.string(),
  target: reportTargetSchema,
  reason: z.string(),
  createdAt: z.string(),
  author: personSchema,
  writtenAt: z.string(),
  text: z.string(),
  language: z.nullable(z.string()),
  mentions: z.array(personSchema),
  attachments: z.array(mediaFileSchema),
});
