import { formEntrySchema, formSchema, inboxSummarySchema } from "../../common/forms";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

const formPageSchema = createPageSchema(formSchema);
const entryPageSchema = createPageSchema(formEntrySchema);

export function fetchForms(params) {
  return sendRequest({ url: "/forms", params }, formPageSchema);
}

export function fetchForm(id) {
  return sendRequest({ url: `/forms/${id}` }, formSchema);
}

export function fetchEntries(params) {
  return sendRequest({ url: "/form-entries", params }, entryPageSchema);
}

export function fetchEntry(id) {
  return sendRequest({ url: `/form-entries/${id}` }, formEntrySchema);
}

export function fetchInboxSummary() {
  return sendRequest({ url: "/form-entries/summary" }, inboxSummarySchema);
}
