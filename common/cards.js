import * as z from "zod/mini";
import { personSchema } from "./people.js";
import { createTextSchema, idSchema } from "./validation.js";

export const CARD_DESIGNS = [1, 2, 3, 4, 5, 6];
export const CARD_BOXES = ["wall", "received", "sent"];
export const MAX_CARD_MESSAGE_LENGTH = 500;

const visibilitySchema = z.enum(["private", "public"]);

export const cardInputSchema = z.object({
  id: z.optional(idSchema),
  recipientId: idSchema,
  design: z.literal(CARD_DESIGNS),
  message: createTextSchema(MAX_CARD_MESSAGE_LENGTH),
  visibility: z._default(visibilitySchema, "private"),
});

/** A recipient can take a card off the wall, but never publish what was sent privately. */
export const cardChangeSchema = z.object({ visibility: z.literal("private") });

export const cardSchema = z.looseObject({
  id: z.string(),
  sender: personSchema,
  recipient: personSchema,
  design: z.literal(CARD_DESIGNS),
  message: z.string(),
  language: z.string(),
  visibility: visibilitySchema,
  createdAt: z.string(),
});
