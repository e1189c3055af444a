import path from "node:path";
import * as z from "zod/mini";
import { ApiError } from "../../common/errors.js";
import { getMediaKind, MEDIA_ERRORS, THUMBNAIL_EDGES } from "../../common/media.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { cleanUpMedia } from "./cleanup.js";
import { servePdfViewer } from "./pdfViewer.js";
import { processUpload } from "./processUpload.js";
import { findUploadedFile, findVisibleFile, insertMediaFile } from "./queries.js";
import { receiveUpload } from "./receiveUpload.js";
import { sendMedia } from "./sendMedia.js";
import { createMediaStorage, getStorageKey, ORIGINAL_FILE_NAME } from "./storage.js";
import { readTextPrefix } from "./text.js";
import { requireUploadCapacity } from "./uploadLimit.js";

const MAX_TEXT_PREVIEW_BYTES = 100 * 1024;

const uploadQuerySchema = z.object({ id: z.optional(idSchema) });
const downloadQuerySchema = z.object({ size: z.optional(z.enum(Object.keys(THUMBNAIL_EDGES))) });

export function registerMedia(app, { database, jobs, settings }) {
  const storage = createMediaStorage(settings.mediaDirectory);
  jobs.register("media.cleanup", () => cleanUpMedia(database, storage), { cron: "40 2 * * *" });
  servePdfViewer(app);

  async function requireVisibleFile(request) {
    return requireFound(await findVisibleFile(database, request.user.id, request.params.id));
  }

  app.post("/media", async (request, response) => {
    const query = parseInput(uploadQuerySchema, request.query);
    const userId = request.user.id;
    await requireUploadCapacity(database, request.user);
    const mediaId = await storage.withUploadDirectory(async (directory) => {
      const upload = await receiveUpload(request, directory);
      const file = await processUpload(upload);
      const claim = { id: query.id ?? upload.id, type: "media", userId };
      return createOnce(database, claim, async (transaction, id) => {
        // Uploads that ran in parallel with this one may have reached the limit by now.
        await requireUploadCapacity(transaction, request.user);
        const storageKey = getStorageKey(id);
        await insertMediaFile(transaction, { ...file, id, storageKey, uploadedBy: userId });
        await storage.storeUpload(directory, storageKey);
      });
    });
    response.status(201).json(requireFound(await findUploadedFile(database, userId, mediaId)));
  });

  app.get("/media/:id", async (request, response) => {
    const { size } = parseInput(downloadQuerySchema, request.query);
    const file = await requireVisibleFile(request);
    const directory = storage.getDirectory(file.storageKey);
    await sendMedia(response, { file, size, directory, isCacheable: request.user.keepSignedIn });
  });

  app.get("/media/:id/text", async (request, response) => {
    const file = await requireVisibleFile(request);
    if (getMediaKind(file) !== "text") throw new ApiError(MEDIA_ERRORS.file_type_not_supported);
    const filePath = path.join(storage.getDirectory(file.storageKey), ORIGINAL_FILE_NAME);
    response.json(await readTextPrefix(filePath, MAX_TEXT_PREVIEW_BYTES));
  });
}
