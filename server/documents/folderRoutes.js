import * as z from "zod/mini";
import { DOCUMENT_ERRORS, folderChangesSchema, folderInputSchema } from "../../common/documents.js";
import { ApiError } from "../../common/errors.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { parsePage } from "../lib/paging.js";
import { moveFolderToBin, restoreFolder } from "./binQueries.js";
import { createChangeEmitter } from "./changeEvents.js";
import { listFolderContents } from "./folderContents.js";
import {
  findFolder,
  hasUnreadableSubfolder,
  listFolders,
  lockTreeExclusive,
  findChangedFolder,
} from "./folderQueries.js";
import { changeFolder, createFolder, requireWritableFolder } from "./folders.js";
import { buildSortedPage, listQuerySchema, requireListAccess } from "./lists.js";

const FOLDER_SORT_KEY = [z.string(), idSchema];

export function registerFolderRoutes(app, { database, realtime }) {
  const requireEditor = requireRole("editor");
  const emitChange = createChangeEmitter(realtime, ["documents"]);

  /** Runs `write(transaction, folder)` on the folder that `request` names, with the tree locked. */
  function writeFolder({ user, params }, options, write) {
    return database.runTransaction(async (transaction) => {
      await lockTreeExclusive(transaction);
      const folder = await requireWritableFolder(transaction, user.id, params.id, options);
      await emitChange(transaction, folder.id);
      return write(transaction, folder);
    });
  }

  app.get("/folders", async (request, response) => {
    const { user } = request;
    const query = parseInput(listQuerySchema, request.query);
    const page = parsePage(request.query, FOLDER_SORT_KEY);
    requireListAccess(user, query);
    if (query.folderId) requireFound(await findFolder(database, user.id, query.folderId));
    const folders = await listFolders(database, user.id, {
      parentId: query.folderId,
      search: query.q,
      isDeleted: query.state === "deleted",
      page,
    });
    response.json(buildSortedPage(folders, page));
  });

  app.get("/folder-contents", async (request, response) => {
    response.json({ folders: await listFolderContents(database, request.user.id) });
  });

  app.get("/folders/:id", async (request, response) => {
    response.json(requireFound(await findFolder(database, request.user.id, request.params.id)));
  });

  app.post("/folders", requireEditor, async (request, response) => {
    const input = parseInput(folderInputSchema, request.body);
    const userId = request.user.id;
    const claim = { id: input.id, type: "folder", userId };
    const folderId = await createOnce(database, claim, async (transaction, id) => {
      await lockTreeExclusive(transaction);
      await createFolder(transaction, userId, { ...input, id });
      await emitChange(transaction, id);
    });
    response.status(201).json(requireFound(await findFolder(database, userId, folderId)));
  });

  app.patch("/folders/:id", requireEditor, async (request, response) => {
    const changes = parseInput(folderChangesSchema, request.body);
    const changedFolder = await writeFolder(request, {}, async (transaction, folder) => {
      await changeFolder(transaction, request.user.id, folder, changes);
      // The change may have added readers, whom the first event does not reach.
      await emitChange(transaction, folder.id);
      return findChangedFolder(transaction, folder.id);
    });
    response.json(changedFolder);
  });

  app.delete("/folders/:id", requireEditor, async (request, response) => {
    await writeFolder(request, {}, async (transaction, folder) => {
      if (await hasUnreadableSubfolder(transaction, request.user.id, folder.id)) {
        throw new ApiError(DOCUMENT_ERRORS.folder_has_hidden_content);
      }
      await moveFolderToBin(transaction, folder.id);
    });
    response.sendStatus(204);
  });

  app.post("/folders/:id/restore", requireEditor, async (request, response) => {
    const options = { includesBin: true };
    const restoredFolder = await writeFolder(request, options, async (transaction, folder) => {
      await restoreFolder(transaction, folder);
      return findChangedFolder(transaction, folder.id);
    });
    response.json(restoredFolder);
  });
}
