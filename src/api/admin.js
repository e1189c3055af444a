import * as z from "zod/mini";
import {
  adoptionSchema,
  auditEntrySchema,
  temporaryPasswordSchema,
  userSchema,
} from "../../common/admin";
import { importResultSchema } from "../../common/adminImport";
import { companySchema } from "../../common/company";
import { channelSchema } from "../../common/news";
import { groupSchema } from "../../common/people";
import { resourceSchema } from "../../common/planner";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

// Issuing thousands of passwords takes minutes; the server reports progress over the socket.
const NO_TIMEOUT = 0;

/** The requests of the REST collection at `url`, whose items `schema` describes. */
function createCollectionApi(url, schema) {
  const pageSchema = createPageSchema(schema);
  return {
    fetchPage: (params) => sendRequest({ url, params }, pageSchema),
    fetchItem: (id) => sendRequest({ url: `${url}/${id}` }, schema),
    createItem: (data) => sendRequest({ method: "POST", url, data }, schema),
    updateItem: (id, data) => sendRequest({ method: "PATCH", url: `${url}/${id}`, data }, schema),
    deleteItem: (id, params) => sendRequest({ method: "DELETE", url: `${url}/${id}`, params }),
  };
}

export const usersApi = createCollectionApi("/users", userSchema);
export const groupsApi = createCollectionApi("/groups", groupSchema);
export const channelsApi = createCollectionApi("/channels", channelSchema);
export const resourcesApi = createCollectionApi("/resources", resourceSchema);

export const fetchUserIds = (params) =>
  sendRequest({ url: "/users/ids", params }, z.object({ userIds: z.array(z.string()) }));
export const updateUsers = (data) =>
  sendRequest({ method: "PATCH", url: "/users", data, timeout: NO_TIMEOUT });
export const resetPassword = (id) =>
  sendRequest({ method: "POST", url: `/users/${id}/password-reset` }, temporaryPasswordSchema);
export const issueWelcomeLetters = (data) =>
  sendRequest(
    { method: "POST", url: "/users/welcome-letters", data, timeout: NO_TIMEOUT },
    z.object({ letters: z.array(temporaryPasswordSchema) }),
  );

export const fetchAdoption = (params) =>
  sendRequest({ url: "/groups/adoption", params }, createPageSchema(adoptionSchema));
export const fetchAuditEntries = (params) =>
  sendRequest({ url: "/audit-entries", params }, createPageSchema(auditEntrySchema));

export const fetchCompany = () => sendRequest({ url: "/company" }, companySchema);
export const fetchTimeZones = () =>
  sendRequest({ url: "/company/time-zones" }, createPageSchema(z.string()));
export const updateCompany = (data) =>
  sendRequest({ method: "PATCH", url: "/company", data }, companySchema);

/** Sends a local `file` with the `params` of `importOptionsSchema`. */
export function sendStaffList(file, params, signal) {
  const data = new FormData();
  const part = file.blob ?? { uri: file.uri, name: file.name, type: file.mimeType };
  data.append("file", part, file.name);
  const headers = { "Content-Type": "multipart/form-data" };
  return sendRequest(
    { method: "POST", url: "/users/import", params, headers, data, signal, timeout: NO_TIMEOUT },
    importResultSchema,
  );
}
