import * as z from "zod/mini";
import { personSchema } from "./people.js";

export const POST_STATES = ["draft", "scheduled", "published", "archived"];

export const channelSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  audienceGroupIds: z.array(z.string()),
  editorIds: z.array(z.string()),
  canPublish: z.boolean(),
});

export const postSummarySchema = z.looseObject({
  id: z.string(),
  channelId: z.string(),
  channelName: z.string(),
  author: personSchema,
  title: z.string(),
  teaser: z.string(),
  preview: z.nullable(z.object({ kind: z.string(), mediaId: z.string() })),
  state: z.enum(POST_STATES),
  publishAt: z.nullable(z.string()),
  likeCount: z.number(),
  commentCount: z.number(),
});

export const postSchema = z.extend(postSummarySchema, {
  bodyHtml: z.string(),
  mentions: z.array(personSchema),
  version: z.number(),
});

export const commentSchema = z.looseObject({
  id: z.string(),
  author: personSchema,
  text: z.string(),
  mentions: z.array(personSchema),
  createdAt: z.string(),
});

const REACH_COUNTS = { audience: z.number(), opened: z.number(), acknowledged: z.number() };

export const reachSchema = z.looseObject({
  ...REACH_COUNTS,
  groups: z.array(z.looseObject({ name: z.string(), ...REACH_COUNTS })),
});
