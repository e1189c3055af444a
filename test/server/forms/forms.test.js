import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { parseCsv } from "../../support/parseCsv.js";
import { startTestServer } from "../../support/testServer.js";
import { createEntry, createForm } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

const owner = await server.createUser({ role: "editor" });
const admin = await server.createUser({ role: "admin" });
const sender = await server.createUser();
const successor = await server.createUser();

const REWORDED_FIELDS = [{ id: "summary", kind: "text", text: "Who caused it?" }];

const patchForm = (user, form, changes) => user.patch(`/forms/${form.id}`, changes);
const exportForm = (form, query = "") => owner.get(`/forms/${form.id}/entries.csv${query}`);

function deactivateUser(user) {
  return server.database.queryRows("UPDATE users SET deactivated_at = now() WHERE id = $1", [
    user.id,
  ]);
}

describe("closing and deleting", () => {
  test("a closed form refuses entries", async () => {
    const form = await createForm(owner);
    await patchForm(owner, form, { state: "closed" });
    const response = await sender.post(`/forms/${form.id}/entries`, { answers: { summary: "A" } });
    assert.deepEqual([response.status, response.body.code], [409, "form_closed"]);
  });

  test("a closed form is listed for its owner alone", async () => {
    const form = await createForm(owner);
    await patchForm(owner, form, { state: "closed" });
    const isListed = async (user) =>
      (await user.get("/forms?limit=100")).body.items.some(({ id }) => id === form.id);
    assert.deepEqual([await isListed(owner), await isListed(sender)], [true, false]);
  });

  test("a form with entries cannot be deleted", async () => {
    const form = await createForm(owner);
    await createEntry(sender, form);
    assert.equal((await owner.delete(`/forms/${form.id}`)).body.code, "form_has_entries");
  });
});

describe("versions", () => {
  test("an entry keeps the wording that its sender saw", async () => {
    const form = await createForm(owner);
    const entry = await createEntry(sender, form);
    await patchForm(owner, form, { title: "Incident", fields: REWORDED_FIELDS });
    const { body } = await owner.get(`/form-entries/${entry.id}`);
    assert.deepEqual([body.formTitle, body.fields], [form.title, form.fields]);
  });

  test("an entry for an earlier version is checked and stored against that version", async () => {
    const form = await createForm(owner);
    await patchForm(owner, form, { fields: REWORDED_FIELDS });
    const answers = { summary: "Gate 3", area: "Yard" };
    const entry = await sender.create(`/forms/${form.id}/entries`, { formVersion: 1, answers });
    assert.deepEqual([entry.answers, entry.fields], [answers, form.fields]);
  });

  test("an unknown version gets a 400 that names the field", async () => {
    const form = await createForm(owner);
    const { body } = await sender.post(`/forms/${form.id}/entries`, {
      formVersion: 2,
      answers: {},
    });
    assert.deepEqual(Object.keys(body.fields), ["formVersion"]);
  });

  test("repeating an edit adds no version", async () => {
    const form = await createForm(owner);
    await patchForm(owner, form, { fields: REWORDED_FIELDS });
    assert.equal((await patchForm(owner, form, { fields: REWORDED_FIELDS })).body.version, 2);
  });
});

describe("handover", () => {
  async function createFormOfDeactivatedOwner() {
    const formerOwner = await server.createUser({ role: "editor" });
    const form = await createForm(formerOwner, { audienceGroupIds: [] });
    const entry = await createEntry(formerOwner, form);
    await deactivateUser(formerOwner);
    return { form, entry };
  }

  test("the entries move from the previous owner to the new one", async () => {
    const form = await createForm(owner);
    const entry = await createEntry(sender, form);
    await patchForm(owner, form, { ownerId: successor.id });
    assert.equal((await successor.get(`/form-entries/${entry.id}`)).body.canHandle, true);
    assert.equal((await owner.get(`/form-entries/${entry.id}`)).status, 404);
  });

  test("the new owner is notified once, even if the request is repeated", async () => {
    const form = await createForm(owner);
    await patchForm(owner, form, { ownerId: successor.id });
    assert.equal((await patchForm(owner, form, { ownerId: successor.id })).status, 200);
    const { items } = (await successor.get("/notifications")).body;
    const kinds = items.filter(({ target }) => target.id === form.id).map(({ kind }) => kind);
    assert.deepEqual(kinds, ["formHandedOver"]);
  });

  test("a deactivated user cannot become the owner", async () => {
    const formerColleague = await server.createUser();
    await deactivateUser(formerColleague);
    const response = await patchForm(owner, await createForm(owner), {
      ownerId: formerColleague.id,
    });
    assert.deepEqual(Object.keys(response.body.fields), ["ownerId"]);
  });

  test("an owner who is not an editor cannot change the fields", async () => {
    const form = await createForm(owner, { ownerId: successor.id });
    assert.equal((await patchForm(successor, form, { fields: REWORDED_FIELDS })).status, 403);
  });

  test("an admin cannot hand over the form of an active owner", async () => {
    const response = await patchForm(admin, await createForm(owner), { ownerId: admin.id });
    assert.equal(response.status, 403);
  });

  test("an admin can hand over the form of a deactivated owner", async () => {
    const { form } = await createFormOfDeactivatedOwner();
    const { body } = await patchForm(admin, form, { ownerId: successor.id });
    assert.equal(body.ownerId, successor.id);
  });

  test("an admin's handover is in the audit log", async () => {
    const { form } = await createFormOfDeactivatedOwner();
    await patchForm(admin, form, { ownerId: successor.id });
    const auditEntries = await server.database.queryRows(
      "SELECT action, actor_id FROM audit_entries WHERE target_id = $1",
      [form.id],
    );
    assert.deepEqual(auditEntries, [{ action: "formHandedOver", actorId: admin.id }]);
  });

  test("an admin cannot read the entries of a deactivated owner", async () => {
    const { entry } = await createFormOfDeactivatedOwner();
    assert.equal((await admin.get(`/form-entries/${entry.id}`)).status, 404);
  });
});

describe("export", () => {
  /** The cell of the field `header` after exporting one entry with `answers` for German Excel. */
  async function exportCell(answers, header) {
    const form = await createForm(owner);
    await createEntry(sender, form, answers);
    const [headers, row] = parseCsv((await exportForm(form, "?language=de")).body, ";");
    return row[headers.indexOf(header)];
  }

  test("a text with the delimiter and quotes stays in one cell", async () => {
    assert.equal(await exportCell({ summary: 'Größe; "XL"' }, "What is damaged?"), 'Größe; "XL"');
  });

  for (const summary of ["=1+1", "+49 421 1234", "- a\n- b", "@SUM(A1)", "00417", "1-2"]) {
    test(`${JSON.stringify(summary)} is marked as text by a leading tab alone`, async () => {
      assert.equal(await exportCell({ summary }, "What is damaged?"), `\t${summary}`);
    });
  }

  test("a number has the decimal separator of the language", async () => {
    assert.equal(await exportCell({ cost: -1.5 }, "Estimated cost"), "-1,5");
  });

  test("the file starts with a byte-order mark", async () => {
    const { body } = await exportForm(await createForm(owner));
    assert.deepEqual([...body.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  });

  test("a slash in the title does not shorten the file name", async () => {
    const { headers } = await exportForm(await createForm(owner, { title: "Loss/damage" }));
    assert.match(headers.get("Content-Disposition"), /Loss_damage\.csv/);
  });

  test("a reworded field gets a column of its own", async () => {
    const form = await createForm(owner, {
      fields: [{ id: "summary", kind: "text", text: "What?" }],
    });
    await createEntry(sender, form, { summary: "Gate 3" });
    await patchForm(owner, form, { fields: REWORDED_FIELDS });
    await createEntry(sender, form, { summary: "A visitor" });
    const rows = parseCsv((await exportForm(form)).body);
    assert.deepEqual(
      rows.map((row) => row.slice(2, 4)),
      [
        ["Who caused it?", "What?"],
        ["", "Gate 3"],
        ["A visitor", ""],
      ],
    );
  });

  test("an export of several batches streams each entry once", async () => {
    const form = await createForm(owner);
    await server.database.queryRows(
      `INSERT INTO form_entries (id, form_id, form_version, user_id, answers, photo_ids)
       SELECT gen_random_uuid(), $1, 1, $2, jsonb_build_object('summary', 'Gate ' || number), '{}'
       FROM generate_series(1, 1200) number`,
      [form.id, sender.id],
    );
    const { body, headers } = await exportForm(form);
    const summaries = parseCsv(body)
      .slice(1)
      .map((row) => row[2]);
    assert.equal(headers.get("Transfer-Encoding"), "chunked");
    assert.deepEqual([summaries.length, new Set(summaries).size], [1200, 1200]);
  });
});
