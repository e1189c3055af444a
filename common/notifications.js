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
