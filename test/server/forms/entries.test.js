import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { listIds } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { uploadImage } from "../media/fixtures.js";
import { listNotifications } from "../notifications/fixtures.js";
import { createEntry, createForm } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

/** A new owner's form with one entry of a new sender. */
async function createSubmission() {
  const owner = await server.createUser({ role: "editor" });
  const sender = await server.createUser();
  const form = await createForm(owner);
  const entry = await createEntry(sender, form);
  const patchEntry = (changes) => owner.patch(`/forms/${form.id}/entries/${entry.id}`, changes);
  return { owner, sender, form, entry, patchEntry };
}

async function listKindsAndTargetIds(user) {
  return (await listNotifications(user)).map(({ kind, target }) => [kind, target.id]);
}

describe("submitting", () => {
  test("an entry keeps the type of each answer", async () => {
    const { sender, form } = await createSubmission();
    const answers = { summary: "Gate 3", area: "Yard", day: "2027-02-28", cost: 0 };
    assert.deepEqual((await createEntry(sender, form, answers)).answers, answers);
  });

  test("answers that do not fit get a 400 that names each field", async () => {
    const { sender, form } = await createSubmission();
    const answers = { day: "2027-02-30", cost: "12" };
    const { status, body } = await sender.post(`/forms/${form.id}/entries`, { answers });
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.fields), ["answers.summary", "answers.day", "answers.cost"]);
  });

  test("a repeated id returns the stored entry, even after the form has closed", async () => {
    const { owner, sender, form } = await createSubmission();
    const body = { id: randomUUID(), answers: { summary: "Ramp" } };
    const entry = await sender.create(`/forms/${form.id}/entries`, body);
    await owner.patch(`/forms/${form.id}`, { state: "closed" });
    assert.deepEqual(await sender.create(`/forms/${form.id}/entries`, body), entry);
  });

  test("the owner is notified of an entry", async () => {
    const { owner, entry } = await createSubmission();
    assert.deepEqual(await listKindsAndTargetIds(owner), [["formEntrySubmitted", entry.id]]);
  });
});

describe("handling", () => {
  test("the sender sees the state, the reply and who handled the entry", async () => {
    const { owner, sender, entry, patchEntry } = await createSubmission();
    await patchEntry({ state: "handled", reply: "Repaired" });
    const { body } = await sender.get(`/form-entries/${entry.id}`);
    assert.deepEqual(
      [body.state, body.reply, body.handledBy.id],
      ["handled", "Repaired", owner.id],
    );
  });

  test("the sender is notified once, even if the request is repeated", async () => {
    const { sender, entry, patchEntry } = await createSubmission();
    await patchEntry({ state: "handled" });
    await patchEntry({ state: "handled" });
    assert.deepEqual(await listKindsAndTargetIds(sender), [["formEntryHandled", entry.id]]);
  });

  test("the answers and the reply each have their own language", async () => {
    const { owner, sender, form } = await createSubmission();
    const { id } = await createEntry(sender, form, {
      summary: "Brama numer trzy nie zamyka się do końca od wczoraj.",
    });
    const changes = {
      state: "handled",
      reply: "Das Tor wurde heute Morgen von der Werkstatt repariert.",
    };
    const { body } = await owner.patch(`/forms/${form.id}/entries/${id}`, changes);
    assert.deepEqual([body.language, body.replyLanguage], ["pl", "de"]);
  });

  test("reopening an entry withdraws the reply", async () => {
    const { patchEntry } = await createSubmission();
    await patchEntry({ state: "handled", reply: "Approved" });
    const { body } = await patchEntry({ state: "submitted" });
    assert.deepEqual([body.state, body.reply, body.handledAt], ["submitted", "", null]);
  });
});

describe("lists", () => {
  test("a colleague sees only their own entries to a form", async () => {
    const { form } = await createSubmission();
    const colleague = await server.createUser({ role: "admin" });
    const ownEntry = await createEntry(colleague, form);
    assert.deepEqual(await listIds(colleague, `/forms/${form.id}/entries`), [ownEntry.id]);
  });

  test("the inbox filters by state", async () => {
    const { owner, sender, form, entry, patchEntry } = await createSubmission();
    await createEntry(sender, form);
    await patchEntry({ state: "handled" });
    assert.deepEqual(await listIds(owner, "/form-entries?box=received&state=handled"), [entry.id]);
  });

  test("the inbox pages across forms and states, newest first", async () => {
    const { owner, sender, form, entry, patchEntry } = await createSubmission();
    const secondEntry = await createEntry(sender, await createForm(owner));
    await patchEntry({ state: "handled" });
    const thirdEntry = await createEntry(sender, form);
    const path = "/form-entries?box=received&limit=2";
    const { next } = (await owner.get(path)).body;
    assert.deepEqual(await listIds(owner, path), [thirdEntry.id, secondEntry.id]);
    assert.deepEqual(await listIds(owner, `${path}&after=${next}`), [entry.id]);
  });

  test("the summary counts the unhandled entries of each own form", async () => {
    const { owner, sender, form, patchEntry } = await createSubmission();
    await createEntry(sender, form);
    await patchEntry({ state: "handled" });
    const { body } = await owner.get("/form-entries/summary");
    assert.deepEqual(body.forms, [{ id: form.id, title: form.title, unhandledCount: 1 }]);
  });
});

describe("photos", () => {
  async function getPhotoErrorCode(user, form, mediaId) {
    const answers = { summary: "Gate 3", photos: [mediaId] };
    const { body } = await user.post(`/forms/${form.id}/entries`, { answers });
    return body.fields["answers.photos"].code;
  }

  test("only the sender and the owner can read a photo", async () => {
    const { owner, sender, form } = await createSubmission();
    const photo = await uploadImage(sender);
    await createEntry(sender, form, { photos: [photo.id] });
    const colleague = await server.createUser();
    const admin = await server.createUser({ role: "admin" });
    const responses = await Promise.all(
      [sender, owner, colleague, admin].map((user) => user.get(`/media/${photo.id}`)),
    );
    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 200, 404, 404],
    );
  });

  test("a file that is not an image is refused", async () => {
    const { sender, form } = await createSubmission();
    const file = await sender.uploadFile("note.txt", "Not a photo");
    assert.equal(await getPhotoErrorCode(sender, form, file.id), "image_required");
  });

  test("another person's upload is refused", async () => {
    const { owner, sender, form } = await createSubmission();
    const photo = await uploadImage(owner);
    assert.equal(await getPhotoErrorCode(sender, form, photo.id), "file_unavailable");
  });
});
