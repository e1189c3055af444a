import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { after, test } from "node:test";
import { createFileForm } from "../../../dev/apiClient.js";
import {
  MAX_EDITOR_BYTES_PER_DAY,
  MAX_EMPLOYEE_BYTES_PER_DAY,
} from "../../../server/media/uploadLimit.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { CLOSING_BOUNDARY, startPartialUpload } from "./partialUpload.js";

const FILE_BYTES = 64 * 1024 ** 2;

const server = await startTestServer();
after(() => server.stop());

const postText = (user) => user.post("/media", createFileForm("notes.txt", "Hello"));

function insertUploads(user, { totalBytes, ageHours = 0 }) {
  return server.database.queryRows(
    `INSERT INTO media_files (id, name, mime_type, size_bytes, storage_key, uploaded_by, created_at)
     SELECT gen_random_uuid(), 'clip.mp4', 'video/mp4', $2, gen_random_uuid(), $1,
            now() - make_interval(hours => $4)
     FROM generate_series(1, $3)`,
    [user.id, FILE_BYTES, totalBytes / FILE_BYTES, ageHours],
  );
}

/** Sends an upload up to its closing boundary. Returns a function that sends the rest. */
async function startUpload(user) {
  const request = startPartialUpload(server, user);
  await waitUntil(() =>
    readdirSync(server.settings.mediaDirectory, { recursive: true }).some((entry) =>
      entry.startsWith("incoming/"),
    ),
  );
  return async function finishUpload() {
    const [response] = await once(request.end(CLOSING_BOUNDARY), "response");
    return response.resume();
  };
}

test("an employee who has reached the daily limit gets 413", async () => {
  const user = await server.createUser();
  await insertUploads(user, { totalBytes: MAX_EMPLOYEE_BYTES_PER_DAY });
  const { status, body } = await postText(user);
  assert.deepEqual([status, body.code], [413, "upload_limit_reached"]);
});

test("one user's uploads do not count for another", async () => {
  await insertUploads(await server.createUser(), { totalBytes: MAX_EMPLOYEE_BYTES_PER_DAY });
  assert.equal((await postText(await server.createUser())).status, 201);
});

test("uploads older than 24 hours do not count", async () => {
  const user = await server.createUser();
  await insertUploads(user, { totalBytes: MAX_EMPLOYEE_BYTES_PER_DAY, ageHours: 25 });
  assert.equal((await postText(user)).status, 201);
});

test("an editor can upload more than an employee", async () => {
  const editor = await server.createUser({ role: "editor" });
  await insertUploads(editor, { totalBytes: MAX_EMPLOYEE_BYTES_PER_DAY });
  assert.equal((await postText(editor)).status, 201);
});

test("an editor who has reached the editors' limit gets 413", async () => {
  const editor = await server.createUser({ role: "editor" });
  await insertUploads(editor, { totalBytes: MAX_EDITOR_BYTES_PER_DAY });
  assert.equal((await postText(editor)).status, 413);
});

test("an upload gets 413 if others reach the limit during its transfer", async () => {
  const user = await server.createUser();
  const finishUpload = await startUpload(user);
  await insertUploads(user, { totalBytes: MAX_EMPLOYEE_BYTES_PER_DAY });
  assert.equal((await finishUpload()).statusCode, 413);
});
