import * as z from "zod/mini";
import { MAX_BULK_USERS } from "./admin.js";
import { defineErrors } from "./errors.js";

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_NEW_GROUPS = 2000;

/** What a column can hold. Only "groups" may be mapped to several columns. */
export const IMPORT_FIELDS = [
  "username",
  "displayName",
  "firstName",
  "lastName",
  "groups",
  "role",
  "preferredLanguage",
  "email",
];

export const IMPORT_ERRORS = defineErrors({
  import_empty: [400, "The file lists no people"],
  import_encoding: [
    400,
    "The file is not in UTF-8 or the named encoding; name its encoding, such as ?encoding=windows-1252",
  ],
  import_has_problems: [400, "Nothing was imported, because the file has problems"],
  import_outdated: [409, "Someone changed these people during the import; try again"],
  import_quotes: [400, "A quoted cell is not closed properly"],
  import_too_large: [
    413,
    `A staff list may have ${MAX_IMPORT_MEGABYTES} MB (${MAX_UNPACKED_MEGABYTES} MB unpacked), ${MAX_BULK_USERS} rows and ${MAX_IMPORT_COLUMNS} columns`,
  ],
  import_unreadable: [415, "The file is not a CSV file or an .xlsx workbook without a password"],
});

export const importOptionsSchema = z.object({
  apply: z._default(z.stringbool(), false),
  encoding: z._default(z.string(), "utf-8"),
  hasHeader: z._default(z.stringbool(), true),
  sheet: z.optional(z.string()),
  // One entry a column, separated by commas. An empty entry ignores its column.
  mapping: z.optional(
    z.pipe(
      z.pipe(
        z.string(),
        z.transform((mapping) => mapping.split(",").map((field) => field || null)),
      ),
      z.array(z.nullable(z.enum(IMPORT_FIELDS))).check(z.maxLength(MAX_IMPORT_COLUMNS)),
    ),
  ),
});

const rowsSchema = z.array(z.looseObject({ row: z.nullable(z.number()) }));

export const importResultSchema = z.looseObject({
  columns: z.array(z.looseObject({ header: z.string(), field: z.nullable(z.string()) })),
  sheetNames: z.array(z.string()),
  newGroupNames: z.array(z.string()),
  created: rowsSchema,
  updated: rowsSchema,
  unchanged: rowsSchema,
  problems: rowsSchema,
});
