import assert from "node:assert/strict";
import { after, test } from "node:test";
import { PURGE_BIN_JOB } from "../../../server/documents/routes.js";
import { getStatus, listIds } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createDocument, createLibrary, createSubfolder } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

/** A library with one document in a subfolder. */
async function createFilledLibrary() {
  const library = await createLibrary(server);
  const subfolder = await createSubfolder(library.editor, library.folder);
  return { ...library, subfolder, document: await createDocument(library.editor, subfolder) };
}

/** A filled library whose top-level folder was deleted `dayCount` days ago. */
async function createDeletedLibrary(dayCount) {
  const library = await createFilledLibrary();
  await library.editor.delete(`/folders/${library.folder.id}`);
  await server.database.queryRows(
    `WITH aged_folders AS (
       UPDATE folders SET deleted_at = now() - make_interval(days => $2) WHERE created_by = $1)
     UPDATE documents SET deleted_at = now() - make_interval(days => $2) WHERE created_by = $1`,
    [library.editor.id, dayCount],
  );
  return library;
}

test("a deleted document is gone for employees", async () => {
  const { editor, employee, document } = await createFilledLibrary();
  await editor.delete(`/documents/${document.id}`);
  assert.deepEqual(await listIds(employee, "/documents"), []);
  assert.equal(await getStatus(employee, `/media/${document.mediaId}`), 404);
});

test("employees cannot list the bin", async () => {
  assert.equal(await getStatus(await server.createUser(), "/documents?state=deleted"), 403);
});

test("the bin keeps the audience of a deleted folder", async () => {
  const { editor, document } = await createDeletedLibrary(0);
  const admin = await server.createUser({ role: "admin" });
  assert.deepEqual(await listIds(editor, "/documents?state=deleted"), [document.id]);
  assert.deepEqual(await listIds(admin, "/documents?state=deleted"), []);
});

test("the bin lists a deleted folder without its subfolders", async () => {
  const { editor, folder } = await createDeletedLibrary(0);
  assert.deepEqual(await listIds(editor, "/folders?state=deleted"), [folder.id]);
});

test("a repeated create does not restore a deleted document", async () => {
  const { editor, document } = await createFilledLibrary();
  await editor.delete(`/documents/${document.id}`);
  await editor.post("/documents", document);
  assert.deepEqual(await listIds(editor, "/documents"), []);
});

test("restoring a document restores the folders above it", async () => {
  const { editor, employee, folder, subfolder, document } = await createDeletedLibrary(0);
  await editor.post(`/documents/${document.id}/restore`);
  assert.deepEqual(await listIds(employee, "/folders"), [subfolder.id, folder.id]);
});

test("restoring a folder restores only what was deleted with it", async () => {
  const { editor, employee, folder, document } = await createFilledLibrary();
  await editor.delete(`/documents/${(await createDocument(editor, folder)).id}`);
  await editor.delete(`/folders/${folder.id}`);
  await editor.post(`/folders/${folder.id}/restore`);
  assert.deepEqual(await listIds(employee, "/documents"), [document.id]);
});

test("a folder with a subfolder that the editor cannot see is not deleted", async () => {
  const { group, editor, folder } = await createLibrary(server);
  const otherEditor = await server.createUser({ role: "editor", groupIds: [group.id] });
  await createSubfolder(otherEditor, folder, { audienceGroupIds: [] });
  const { body } = await editor.delete(`/folders/${folder.id}`);
  assert.equal(body.code, "folder_has_hidden_content");
});

test("a deleted folder accepts no upload", async () => {
  const { editor, folder } = await createDeletedLibrary(0);
  const file = await editor.uploadFile("late.txt", "Late");
  const { status } = await editor.post("/documents", { folderId: folder.id, mediaId: file.id });
  assert.equal(status, 404);
});

test("a permanent deletion makes the file unreadable for its uploader too", async () => {
  const { editor, document } = await createDeletedLibrary(0);
  await editor.delete(`/documents/${document.id}?permanent=true`);
  assert.equal(await getStatus(editor, `/media/${document.mediaId}`), 404);
});

test("the purge job deletes exactly the items older than 30 days", async () => {
  const expired = await createDeletedLibrary(31);
  const retained = await createDeletedLibrary(29);
  await server.database.runTransaction((transaction) =>
    server.services.jobs.enqueue(transaction, PURGE_BIN_JOB, {}),
  );
  await waitUntil(
    async () => (await listIds(expired.editor, "/folders?state=deleted")).length === 0,
  );
  assert.equal(await getStatus(expired.editor, `/media/${expired.document.mediaId}`), 404);
  assert.equal(await getStatus(retained.editor, `/media/${retained.document.mediaId}`), 200);
});
