import * as z from "zod/mini";
import { mediaFileSchema } from "../../common/media";
import { personSchema } from "../../common/people";
import { createPageSchema, MAX_PAGE_SIZE } from "../../common/validation";
import { sendRequest } from "./client";
import { fetchAllItems } from "./paging";

const folderSchema = z.looseObject({
  id: z.string(),
  parentId: z.nullable(z.string()),
  name: z.string(),
  audienceGroupIds: z.array(z.string()),
  groupNames: z.nullable(z.array(z.string())),
});
const documentSchema = z.looseObject({
  id: z.string(),
  folderId: z.string(),
  title: z.string(),
  kind: z.string(),
  version: z.number(),
  updatedAt: z.string(),
  file: mediaFileSchema,
});
const versionSchema = z.looseObject({
  id: z.string(),
  version: z.number(),
  createdAt: z.string(),
  author: personSchema,
  file: mediaFileSchema,
});

const folderPageSchema = createPageSchema(folderSchema);
const documentPageSchema = createPageSchema(documentSchema);
const versionPageSchema = createPageSchema(versionSchema);
const folderContentsSchema = z.looseObject({
  folders: z.array(z.extend(documentPageSchema, { id: z.string() })),
});

function fetchPage(url, params, schema) {
  return sendRequest({ url, params: { limit: MAX_PAGE_SIZE, ...params } }, schema);
}

const fetchFolders = (params) => fetchPage("/folders", params, folderPageSchema);
export const fetchDocuments = (params) => fetchPage("/documents", params, documentPageSchema);
export const fetchDocument = (id) => sendRequest({ url: `/documents/${id}` }, documentSchema);
export const fetchVersions = (id, params) =>
  fetchPage(`/documents/${id}/versions`, params, versionPageSchema);
export const fetchFolderContents = () =>
  sendRequest({ url: "/folder-contents" }, folderContentsSchema);

export function fetchAllFolders(params) {
  return fetchAllItems((page) => fetchFolders({ ...params, ...page }));
}
