import { SAMPLE_FOLDERS } from "../documents/library.js";

const DAYS_BETWEEN_VERSIONS = 90;

async function backdateDocument(database, documentId, ageDays) {
  await database.queryRows(
    `WITH document AS (
       UPDATE documents SET updated_at = now() - make_interval(days => $2)
       WHERE id = $1 RETURNING updated_at, version)
     UPDATE document_versions
     SET created_at = document.updated_at
       - make_interval(days => $3 * (document.version - document_versions.version))
     FROM document WHERE document_id = $1`,
    [documentId, ageDays, DAYS_BETWEEN_VERSIONS],
  );
}

export default async function loadDocuments({ users, groupIds, database }) {
  async function loadFile(editor, folderId, { name, content, earlierContent, ageDays, isDeleted }) {
    const firstFile = await editor.uploadFile(name, earlierContent ?? (await content));
    const { id } = await editor.create("/documents", { folderId, mediaId: firstFile.id });
    if (earlierContent) {
      const currentFile = await editor.uploadFile(name, await content);
      await editor.create(`/documents/${id}/versions`, { mediaId: currentFile.id });
    }
    await backdateDocument(database, id, ageDays);
    if (isDeleted) await editor.delete(`/documents/${id}`);
  }

  async function loadFolder(editor, parentId, { name, audience, files, subfolders = [] }) {
    const audienceGroupIds = audience?.map((key) => groupIds[key]);
    const { id } = await editor.create("/folders", { name, parentId, audienceGroupIds });
    for (const file of files) await loadFile(editor, id, file);
    for (const subfolder of subfolders) await loadFolder(editor, id, subfolder);
  }

  for (const folder of SAMPLE_FOLDERS) await loadFolder(users[folder.editor], null, folder);
}
