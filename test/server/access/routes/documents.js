import { createDocument, createFolder, createVersion } from "../../documents/fixtures.js";

const READ_STATUSES = [401, 404, 200, 200, 404];
const getWriteStatuses = (editorStatus) => [401, 403, 403, editorStatus, 404];

/** Returns a `prepare` function that passes a new folder to `buildRequest(folder, fixture)`. */
function prepareFolder(buildRequest) {
  return async (fixture) =>
    buildRequest(await createFolder(fixture.editor, [fixture.group]), fixture);
}

/** Returns a `prepare` function that passes a new document to `buildRequest(document, fixture)`. */
function prepareDocument(buildRequest) {
  return prepareFolder(async (folder, fixture) =>
    buildRequest(await createDocument(fixture.editor, folder), fixture),
  );
}

export default [
  { route: "GET /folder-contents", expected: [401, 200, 200, 200, 200] },
  { route: "GET /folders", expected: [401, 200, 200, 200, 200] },
  {
    route: "GET /folders/:id",
    expected: READ_STATUSES,
    prepare: prepareFolder(({ id }) => ({ path: `/folders/${id}` })),
  },
  {
    route: "POST /folders",
    expected: getWriteStatuses(201),
    prepare: prepareFolder(({ id, audienceGroupIds }) => ({
      body: { name: "Drills", parentId: id, audienceGroupIds },
    })),
  },
  {
    route: "PATCH /folders/:id",
    expected: getWriteStatuses(200),
    prepare: prepareFolder(({ id, audienceGroupIds }) => ({
      path: `/folders/${id}`,
      body: { name: "Rules", parentId: null, audienceGroupIds },
    })),
  },
  {
    route: "DELETE /folders/:id",
    expected: getWriteStatuses(204),
    prepare: prepareFolder(({ id }) => ({ path: `/folders/${id}` })),
  },
  {
    route: "POST /folders/:id/restore",
    expected: getWriteStatuses(200),
    prepare: prepareFolder(async ({ id }, { editor }) => {
      await editor.delete(`/folders/${id}`);
      return { path: `/folders/${id}/restore` };
    }),
  },
  {
    route: "GET /documents",
    expected: READ_STATUSES,
    prepare: prepareFolder(({ id }) => ({ path: `/documents?folderId=${id}` })),
  },
  {
    route: "GET /documents/:id",
    expected: READ_STATUSES,
    prepare: prepareDocument(({ id }) => ({ path: `/documents/${id}` })),
  },
  {
    route: "POST /documents",
    expected: getWriteStatuses(201),
    prepare: prepareDocument(({ folderId, mediaId }) => ({
      body: { folderId, mediaId, title: "Copy" },
    })),
  },
  {
    route: "PATCH /documents/:id",
    expected: getWriteStatuses(200),
    prepare: prepareDocument(({ id, folderId }) => ({
      path: `/documents/${id}`,
      body: { title: "Rules", folderId },
    })),
  },
  {
    route: "DELETE /documents/:id",
    expected: getWriteStatuses(204),
    prepare: prepareDocument(({ id }) => ({ path: `/documents/${id}` })),
  },
  {
    route: "POST /documents/:id/restore",
    expected: getWriteStatuses(200),
    prepare: prepareDocument(async ({ id }, { editor }) => {
      await editor.delete(`/documents/${id}`);
      return { path: `/documents/${id}/restore` };
    }),
  },
  {
    route: "GET /documents/:id/versions",
    expected: READ_STATUSES,
    prepare: prepareDocument(({ id }) => ({ path: `/documents/${id}/versions` })),
  },
  {
    route: "POST /documents/:id/versions",
    expected: getWriteStatuses(201),
    prepare: prepareDocument(({ id, mediaId }) => ({
      path: `/documents/${id}/versions`,
      body: { mediaId },
    })),
  },
  {
    route: "DELETE /documents/:id/versions/:versionId",
    expected: getWriteStatuses(204),
    prepare: prepareDocument(async (document, { editor }) => {
      await createVersion(editor, document);
      const [, firstVersion] = (await editor.get(`/documents/${document.id}/versions`)).body.items;
      return { path: `/documents/${document.id}/versions/${firstVersion.id}` };
    }),
  },
];
