import * as z from "zod/mini";
import {
  DOCUMENT_KINDS,
  documentChangesSchema,
  documentInputSchema,
  versionInputSchema,
} from "../../common/documents.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { INDEX_FILE_JOB } from "../search/fileIndex.js";
import { moveDocumentToBin, purgeDocuments, restoreDocument } from "./binQueries.js";
import { createChangeEmitter } from "./changeEvents.js";
import {
  addVersion,
  changeDocument,
  createDocument,
  deleteVersion,
  requireWritableDocument,
} from "./documents.js";
import { findFolder } from "./folderQueries.js";
import { buildSortedPage, listQuerySchema, requireListAccess } from "./lists.js";
import { findDocument, findVersion, listDocuments, listVersions } from "./queries.js";

const documentQuerySchema = z.extend(listQuerySchema, {
  kind: z.optional(z.enum(DOCUMENT_KINDS)),
  sort: z.optional(z.enum(["title", "updated"])),
});
const deletionQuerySchema = z.object({ permanent: z._default(z.stringbool(), false) });

function getListOrder({ state, sort, folderId }) {
  if (state === "deleted") return "deleted";
  return sort ?? (folderId ? "title" : "updated");
}

export function registerDocumentRoutes(app, { database, jobs, realtime }) {
  const requireEditor = requireRole("editor");
  const emitChange = createChangeEmitter(realtime, ["documents", "files"]);
  const emitTreeChange = createChangeEmitter(realtime, ["documents", "folders"]);

  /** Runs `write(transaction, document)` on the locked document that `request` names. */
  function writeDocument({ user, params }, options, write) {
    return database.runTransaction(async (transaction) => {
      const document = await requireWritableDocument(transaction, user.id, params.id, options);
      await emitChange(transaction, document.folderId);
      await write(transaction, document);
    });
  }

  function enqueueIndexing(transaction, mediaId) {
    return jobs.enqueue(transaction, INDEX_FILE_JOB, { mediaId });
  }

  async function requireDocument({ user, params }) {
    return requireFound(await findDocument(database, user.id, params.id));
  }

  app.get("/documents", async (request, response) => {
    const { user } = request;
    const query = parseInput(documentQuerySchema, request.query);
    const order = getListOrder(query);
    const sortKeySchema = order === "title" ? z.string() : timestampSchema;
    const page = parsePage(request.query, [sortKeySchema, idSchema]);
    requireListAccess(user, query);
    if (query.folderId) requireFound(await findFolder(database, user.id, query.folderId));
    const options = { order, folderId: query.folderId, kind: query.kind, search: query.q, page };
    response.json(buildSortedPage(await listDocuments(database, user.id, options), page));
  });

  app.get("/documents/:id", async (request, response) => {
    response.json(await requireDocument(request));
  });

  app.post("/documents", requireEditor, async (request, response) => {
    const input = parseInput(documentInputSchema, request.body);
    const userId = request.user.id;
    const claim = { id: input.id, type: "document", userId };
    const documentId = await createOnce(database, claim, async (transaction, id) => {
      await createDocument(transaction, userId, { ...input, id });
      await enqueueIndexing(transaction, input.mediaId);
      await emitChange(transaction, input.folderId);
    });
    response.status(201).json(requireFound(await findDocument(database, userId, documentId)));
  });

  app.patch("/documents/:id", requireEditor, async (request, response) => {
    const changes = parseInput(documentChangesSchema, request.body);
    await writeDocument(request, {}, async (transaction, document) => {
      await changeDocument(transaction, request.user.id, document, changes);
      if (changes.mediaId) await enqueueIndexing(transaction, changes.mediaId);
      if (changes.folderId) await emitChange(transaction, changes.folderId);
    });
    response.json(await requireDocument(request));
  });

  app.delete("/documents/:id", requireEditor, async (request, response) => {
    const { permanent } = parseInput(deletionQuerySchema, request.query);
    await writeDocument(request, { includesBin: permanent }, async (transaction, document) => {
      if (permanent) await purgeDocuments(transaction, [document.id]);
      else await moveDocumentToBin(transaction, document.id);
    });
    response.sendStatus(204);
  });

  app.post("/documents/:id/restore", requireEditor, async (request, response) => {
    await writeDocument(request, { includesBin: true }, async (transaction, document) => {
      await restoreDocument(transaction, document);
      await emitTreeChange(transaction, document.folderId);
    });
    response.json(await requireDocument(request));
  });

  app.get("/documents/:id/versions", async (request, response) => {
    const page = parsePage(request.query, [z.int32()]);
    const document = await requireDocument(request);
    const versions = await listVersions(database, document.id, page);
    response.json(buildPage(versions, page, ({ version }) => [version]));
  });

  app.post("/documents/:id/versions", requireEditor, async (request, response) => {
    const input = parseInput(versionInputSchema, request.body);
    const userId = request.user.id;
    const claim = { id: input.id, type: "documentVersion", userId };
    const versionId = await createOnce(database, claim, async (transaction, id) => {
      const document = await requireWritableDocument(transaction, userId, request.params.id);
      await addVersion(transaction, userId, document, { ...input, id });
      await enqueueIndexing(transaction, input.mediaId);
      await emitChange(transaction, document.folderId);
    });
    const document = await requireDocument(request);
    response.status(201).json(requireFound(await findVersion(database, document.id, versionId)));
  });

  app.delete("/documents/:id/versions/:versionId", requireEditor, async (request, response) => {
    await writeDocument(request, {}, (transaction, document) =>
      deleteVersion(transaction, document, request.params.versionId),
    );
    response.sendStatus(204);
  });
}
