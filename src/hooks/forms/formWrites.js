import { formatAnswerLines } from "../../helpers/answerText";
import { ENTRIES_KEY } from "./useEntries";
import { FORMS_KEY } from "./useForms";

export const FORM_CHANGE_KIND = "formChange";
export const ENTRY_KIND = "formEntry";
export const ENTRY_CHANGE_KIND = "formEntryChange";

/** An outbox write of `request` for `form`, a `{ id, title }`. */
export function createFormWrite(form, request, editRoute) {
  return {
    kind: FORM_CHANGE_KIND,
    orderKey: `form:${form.id}`,
    request,
    invalidates: [FORMS_KEY],
    summary: form.title,
    editRoute,
    context: { formId: form.id },
  };
}

/** Sends entry `id` for the version of `form` that the user saw. `files` are its photos. */
export function createEntryWrite(form, { id, answers, files }) {
  const data = { id, formVersion: form.version, answers };
  return {
    kind: ENTRY_KIND,
    orderKey: `form:${form.id}`,
    request: { method: "POST", url: `/forms/${form.id}/entries`, data },
    files,
    invalidates: [ENTRIES_KEY],
    // With the answers, so that they can be copied even if the form has been deleted since.
    summary: [form.title, ...formatAnswerLines(form.fields, answers)].join("\n"),
    editRoute: { name: "Form", params: { id: form.id } },
  };
}

export function createEntryChangeWrite(entry, data) {
  return {
    kind: ENTRY_CHANGE_KIND,
    orderKey: `formEntry:${entry.id}`,
    request: { method: "PATCH", url: `/forms/${entry.formId}/entries/${entry.id}`, data },
    invalidates: [ENTRIES_KEY],
    summary: data.reply || entry.formTitle,
    editRoute: { name: "FormEntry", params: { id: entry.id } },
    context: { entryId: entry.id },
  };
}
