/** Creates a top-level folder for `groups`. */
export function createFolder(editor, groups, overrides) {
  const audienceGroupIds = groups.map((group) => group.id);
  return editor.create("/folders", { name: "Safety", audienceGroupIds, ...overrides });
}

export function createSubfolder(editor, parent, overrides) {
  return editor.create("/folders", { name: "Drills", parentId: parent.id, ...overrides });
}

export async function createDocument(editor, folder, { name = "plan.txt", content = "Plan" } = {}) {
  const file = await editor.uploadFile(name, content);
  return editor.create("/documents", { folderId: folder.id, mediaId: file.id });
}

export async function createVersion(editor, document, { name = "new.txt", content = "New" } = {}) {
  const file = await editor.uploadFile(name, content);
  return editor.create(`/documents/${document.id}/versions`, { mediaId: file.id });
}

/** A new group with an editor, an employee and a folder that is shared with the group. */
export async function createLibrary(server) {
  const group = await server.createGroup();
  const editor = await server.createUser({ role: "editor", groupIds: [group.id] });
  const employee = await server.createUser({ groupIds: [group.id] });
  return { group, editor, employee, folder: await createFolder(editor, [group]) };
}

/** Inserts copies of `document` titled "Report 1.txt" to "Report <count>.txt". */
export async function insertDocumentCopies(database, document, count) {
  await database.queryRows(
    `INSERT INTO documents (id, folder_id, media_id, kind, title, created_by)
     SELECT gen_random_uuid(), folder_id, media_id, kind, 'Report ' || number || '.txt', created_by
     FROM documents, generate_series(1, $2) number WHERE id = $1`,
    [document.id, count],
  );
}
