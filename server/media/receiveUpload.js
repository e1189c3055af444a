import path from "node:path";
import { promisify } from "node:util";
import multer from "multer";
import * as z from "zod/mini";
import { ApiError } from "../../common/errors.js";
import { MAX_FILE_BYTES, MAX_FILE_NAME_LENGTH, MEDIA_ERRORS } from "../../common/media.js";
import {
  createFieldError,
  createTextSchema,
  idSchema,
  parseInput,
} from "../../common/validation.js";
import { ORIGINAL_FILE_NAME } from "./storage.js";
import { createUploadEngine } from "./uploadEngine.js";

const IDLE_TIMEOUT_MS = 5 * 60_000;
const LIMITS = {
  fileSize: MAX_FILE_BYTES,
  files: 2,
  fields: 10,
  fieldSize: 8192,
  fieldNestingDepth: 0,
};
const FILE_FIELDS = [
  { name: "file", maxCount: 1 },
  { name: "poster", maxCount: 1 },
];
// Path separators, control characters, and the direction overrides that disguise an extension.
const UNSAFE_NAME_CHARACTERS = /[/\\\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
// Windows drops these when saving, which would turn "run.bat." into "run.bat".
const TRAILING_DOTS_AND_SPACES = /(?<![.\s])[.\s]+$/;

const fieldsSchema = z.object({
  id: z.optional(idSchema),
  name: createTextSchema(MAX_FILE_NAME_LENGTH),
});

function sanitizeFileName(name) {
  return String(name)
    .normalize("NFC")
    .replace(UNSAFE_NAME_CHARACTERS, "_")
    .replace(TRAILING_DOTS_AND_SPACES, "");
}

async function parseMultipartBody(request, directory) {
  const storage = createUploadEngine((fieldName) =>
    path.join(directory, fieldName === "file" ? ORIGINAL_FILE_NAME : "poster"),
  );
  const middleware = multer({ storage, limits: LIMITS, defParamCharset: "utf8" });
  try {
    await promisify(middleware.fields(FILE_FIELDS))(request, request.res);
  } catch (error) {
    if (error.code === "LIMIT_FILE_SIZE") throw new ApiError(MEDIA_ERRORS.file_too_large);
    // Any error but the file system's means a malformed or interrupted body.
    throw error.syscall ? error : createFieldError("file");
  }
}

/** Streams the body into `directory`. Returns `{ id, name, directory, filePath, posterPath }`. */
export async function receiveUpload(request, directory) {
  // multer waits for ever on a request that was aborted before it started to listen.
  if (request.readableAborted) throw createFieldError("file");
  request.setTimeout(IDLE_TIMEOUT_MS);
  await parseMultipartBody(request, directory);
  const file = request.files?.file?.[0];
  if (!file) throw createFieldError("file", { code: "required" });
  if (file.size === 0) throw new ApiError(MEDIA_ERRORS.file_empty);
  const { id, name = file.originalname } = request.body;
  return {
    ...parseInput(fieldsSchema, { id, name: sanitizeFileName(name) }),
    directory,
    filePath: file.path,
    posterPath: request.files.poster?.[0].path,
  };
}
