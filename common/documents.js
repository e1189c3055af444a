import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { getMediaKind } from "./media.js";
import { audienceSchema, createTextSchema, idSchema } from "./validation.js";

export const MAX_FOLDER_DEPTH = 10;
export const MAX_FOLDER_COUNT = 2000;
export const BIN_RETENTION_DAYS = 30;

export const DOCUMENT_ERRORS = defineErrors({
  audience_widens: [409, "More people would see this in the new folder"],
  folder_cycle: [409, "A folder cannot be moved into itself"],
  folder_too_deep: [409, `Folders can be nested at most ${MAX_FOLDER_DEPTH} deep`],
  folder_limit_reached: [409, `A company can have at most ${MAX_FOLDER_COUNT} folders`],
  folder_has_hidden_content: [409, "This folder holds items that are not shared with you"],
  version_is_current: [409, "The current version cannot be deleted"],
});

export const DOCUMENT_KINDS = [
  "pdf",
  "document",
  "spreadsheet",
  "presentation",
  "image",
  "video",
  "text",
];

/** The value of DOCUMENT_KINDS for `file`. The filter does not distinguish video containers. */
export function getDocumentKind(file) {
  const kind = getMediaKind(file);
  return kind === "legacyVideo" ? "video" : kind;
}

const folderNameSchema = createTextSchema(100);
const documentTitleSchema = createTextSchema(255);

// In these schemas, a null audience means the same audience as the parent folder.
export const folderFormSchema = z.object({
  name: folderNameSchema,
  audienceGroupIds: z.nullable(audienceSchema.check(z.minLength(1))),
});

export const folderInputSchema = z.object({
  id: z.optional(idSchema),
  name: folderNameSchema,
  parentId: z.nullish(idSchema),
  audienceGroupIds: z.nullish(audienceSchema),
});

export const folderChangesSchema = z.partial(
  z.object({
    name: folderNameSchema,
    parentId: z.nullable(idSchema),
    audienceGroupIds: z.nullable(audienceSchema),
    allowWiderAudience: z.boolean(),
  }),
);

export const documentFormSchema = z.object({ title: documentTitleSchema });

export const documentInputSchema = z.object({
  id: z.optional(idSchema),
  folderId: idSchema,
  mediaId: idSchema,
  title: z.optional(documentTitleSchema),
});

export const documentChangesSchema = z.partial(
  z.object({
    title: documentTitleSchema,
    folderId: idSchema,
    mediaId: idSchema,
    allowWiderAudience: z.boolean(),
  }),
);

export const versionInputSchema = z.object({ id: z.optional(idSchema), mediaId: idSchema });
