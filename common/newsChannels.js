import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { audienceSchema, createIdListSchema, createTextSchema } from "./validation.js";

const MAX_CHANNEL_EDITORS = 500;

export const CHANNEL_ERRORS = defineErrors({
  channel_has_posts: [409, "This channel has posts. Remove its audience to hide it instead."],
});

export const channelInputSchema = z.object({
  name: createTextSchema(100),
  audienceGroupIds: z.optional(audienceSchema),
  editorIds: z.optional(createIdListSchema(MAX_CHANNEL_EDITORS)),
});
