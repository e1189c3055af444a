import { buildFormInput, createEntry, createForm } from "../../forms/fixtures.js";

/** A row whose path names a new form of the editor, and the employee's entry if it has :entryId. */
function createRow(route, expected, body) {
  async function prepare({ editor, employee, group }) {
    const form = await createForm(editor, { audienceGroupIds: [group.id] });
    const path = route.split(" ")[1].replace(":id", form.id);
    if (!path.includes(":entryId")) return { path, body };
    const entry = await createEntry(employee, form);
    return { path: path.replace(":entryId", entry.id), body };
  }
  return { route, expected, prepare };
}

export default [
  { route: "GET /forms", expected: [401, 200, 200, 200, 200] },
  {
    route: "POST /forms",
    expected: [401, 403, 403, 201, 201],
    prepare: () => ({ body: buildFormInput() }),
  },
  createRow("GET /forms/:id", [401, 404, 200, 200, 404]),
  createRow("PATCH /forms/:id", [401, 404, 403, 200, 404], { title: "Repair request" }),
  createRow("DELETE /forms/:id", [401, 404, 403, 204, 404]),
  createRow("GET /forms/:id/entries", [401, 404, 200, 200, 404]),
  createRow("POST /forms/:id/entries", [401, 404, 201, 201, 404], { answers: { summary: "Gate" } }),
  createRow("GET /forms/:id/entries.csv", [401, 404, 403, 200, 404]),
  createRow("GET /forms/:id/entries/:entryId", [401, 404, 200, 200, 404]),
  createRow("PATCH /forms/:id/entries/:entryId", [401, 404, 403, 200, 404], { state: "handled" }),
  { route: "GET /form-entries", expected: [401, 200, 200, 200, 200] },
  { route: "GET /form-entries/summary", expected: [401, 200, 200, 200, 200] },
  createRow("GET /form-entries/:entryId", [401, 404, 200, 200, 404]),
];
