const FORM_FIELDS = [
  { id: "summary", kind: "text", text: "What is damaged?", required: true },
  { id: "area", kind: "single", text: "Where?", options: ["Hall 1", "Yard"] },
  { id: "day", kind: "date", text: "When?" },
  { id: "cost", kind: "number", text: "Estimated cost" },
  { id: "photos", kind: "photo", text: "Photos of the damage" },
];

/** The body of a form for Everyone. */
export function buildFormInput(overrides) {
  return { title: "Damage report", fields: FORM_FIELDS, ...overrides };
}

export function createForm(editor, overrides) {
  return editor.create("/forms", buildFormInput(overrides));
}

export function createEntry(user, form, answers) {
  return user.create(`/forms/${form.id}/entries`, { answers: { summary: "Gate 3", ...answers } });
}
