import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MAX_OPEN_ELEMENTS } from "../../../server/lib/richText.js";
import { listIds } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { createDocument, createLibrary } from "../documents/fixtures.js";
import { createEvent } from "../planner/fixtures.js";
import { OVERSIZED_NAME } from "./values.js";

const server = await startTestServer();
const { group, editor, folder } = await createLibrary(server);
after(() => server.stop());

test("a name whose bytes do not fit into an index gets 413", async () => {
  assert.equal((await editor.patch("/me", { displayName: OVERSIZED_NAME })).status, 413);
});

test("a create with an id that the server generated gets 409", async () => {
  const { id, mediaId } = await createDocument(editor, folder);
  const path = `/documents/${id}/versions`;
  const [firstVersionId] = await listIds(editor, path);
  assert.equal((await editor.post(path, { id: firstVersionId, mediaId })).body.code, "id_taken");
});

test("translating HTML with unbounded nesting gets 413", async () => {
  const response = await editor.post("/translate", {
    text: "<b>".repeat(MAX_OPEN_ELEMENTS + 1),
    format: "html",
    sourceLanguage: "de",
    targetLanguage: "en",
  });
  assert.equal(response.status, 413);
});

test("a range within the hour that repeats when clocks go back lists its events", async () => {
  const [start, end] = ["2099-10-25T02:45:00+02:00", "2099-10-25T02:15:00+01:00"];
  const event = await createEvent(editor, group.id, { start, end });
  const query = new URLSearchParams({ from: start, to: end });
  assert.deepEqual(await listIds(editor, `/events?${query}`), [event.id]);
});
