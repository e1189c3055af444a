import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { mkdir, rm, utimes } from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { MAX_FILE_BYTES } from "../../../common/media.js";
import { createApiClient, createFileForm } from "../../../dev/apiClient.js";
import { createSession } from "../../../server/auth/sessions.js";
import { cleanUpMedia } from "../../../server/media/cleanup.js";
import { createMediaStorage } from "../../../server/media/storage.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createConversation, getMessagePath, sendMessage } from "../chats/fixtures.js";
import { createPdf, createExecutable, uploadImage, uploadPdf, uploadVideo } from "./fixtures.js";
import { startPartialUpload } from "./partialUpload.js";

const server = await startTestServer();
after(() => server.stop());
const user = await server.createUser();
const storage = createMediaStorage(server.settings.mediaDirectory);
const incomingDirectory = path.join(server.settings.mediaDirectory, "incoming");
await mkdir(incomingDirectory, { recursive: true });

const listMediaDirectory = () => readdirSync(server.settings.mediaDirectory, { recursive: true });
const postText = (client, id, text) =>
  client.post(`/media?id=${id}`, createFileForm("notes.txt", text));

async function sendFileInChat() {
  const { sender, recipient, chat } = await createConversation(server);
  const file = await uploadPdf(sender);
  const message = await sendMessage(sender, chat, "Plan", { attachmentIds: [file.id] });
  return { sender, recipient, message, filePath: `/media/${file.id}` };
}

async function runCleanupAfter(dayCount, file) {
  await server.database.queryRows(
    "UPDATE media_files SET released_at = released_at - make_interval(days => $2) WHERE id = $1",
    [file.id, dayCount],
  );
  await cleanUpMedia(server.database, storage);
}

const isStored = (file) => existsSync(storage.getDirectory(file.storageKey));

test("a file of several megabytes downloads unchanged", async () => {
  const content = Buffer.concat([createPdf(), randomBytes(8_000_000)]);
  const file = await user.uploadFile("scan.pdf", content);
  assert.ok((await user.get(`/media/${file.id}`)).body.equals(content));
});

test("a file of 100 MB and one byte gets 413 and leaves nothing", async () => {
  const expectedEntries = listMediaDirectory();
  const form = createFileForm("notes.txt", Buffer.alloc(MAX_FILE_BYTES + 1, "a"));
  assert.equal((await user.post("/media", form)).status, 413);
  assert.deepEqual(listMediaDirectory(), expectedEntries);
});

test("a refused type leaves nothing", async () => {
  const expectedEntries = listMediaDirectory();
  await user.post("/media", createFileForm("plan.pdf", createExecutable()));
  assert.deepEqual(listMediaDirectory(), expectedEntries);
});

test("an interrupted upload leaves nothing", async () => {
  const expectedEntries = listMediaDirectory();
  const request = startPartialUpload(server, user);
  request.on("error", () => {});
  await waitUntil(() => listMediaDirectory().some((entry) => /^incoming.+original$/.test(entry)));
  request.destroy();
  await waitUntil(() => readdirSync(incomingDirectory).length === 0);
  assert.deepEqual(listMediaDirectory(), expectedEntries);
});

function createFormWithTwoFiles() {
  const form = createFileForm("first.txt", "First");
  form.append("file", new Blob(["Second"]), "second.txt");
  return form;
}

for (const [description, body, headers] of [
  ["no body", undefined],
  ["a JSON body", { file: "plan.pdf" }],
  ["an empty file", createFileForm("notes.txt", "")],
  ["two files", createFormWithTwoFiles()],
  ["a name of 256 characters", createFileForm(`${"a".repeat(252)}.txt`, "Notes")],
  ["a malformed body", "text", { "Content-Type": "multipart/form-data; boundary=part" }],
]) {
  test(`an upload with ${description} gets 400`, async () => {
    assert.equal((await user.request("POST", "/media", body, headers)).status, 400);
  });
}

test("a repeated id keeps the first file", async () => {
  const id = randomUUID();
  const first = await postText(user, id, "First");
  assert.deepEqual((await postText(user, id, "Second version")).body, first.body);
  assert.equal((await user.get(`/media/${id}`)).body.toString(), "First");
});

test("simultaneous uploads with one id all succeed", async () => {
  const id = randomUUID();
  const responses = await Promise.all([1, 2, 3].map(() => postText(user, id, "Notes")));
  assert.deepEqual(
    responses.map(({ body }) => body.id),
    [id, id, id],
  );
});

test("another person's id gets 409", async () => {
  const file = await uploadPdf(user);
  assert.equal((await postText(await server.createUser(), file.id, "Notes")).status, 409);
});

test("a name outside ASCII is the same in the response and the download", async () => {
  const file = await uploadPdf(user, "Prüfplan Łódź.pdf");
  const { headers } = await user.get(`/media/${file.id}`);
  const [, encodedName] = headers.get("Content-Disposition").split("filename*=UTF-8''");
  assert.equal(file.name, "Prüfplan Łódź.pdf");
  assert.equal(decodeURIComponent(encodedName), "Prüfplan Łódź.pdf");
});

for (const [name, expectedName] of [
  ["plan.html", "plan.html.pdf"],
  ["plan.bat.", "plan.bat.pdf"],
  ["plan\u202E.pdf", "plan_.pdf"],
  ['50% "final".pdf', '50% "final".pdf'],
]) {
  test(`a PDF named ${encodeURI(name)} is stored as ${expectedName}`, async () => {
    assert.equal((await uploadPdf(user, name)).name, expectedName);
  });
}

test("a download cannot run as a page", async () => {
  const { headers } = await user.get(`/media/${(await uploadPdf(user)).id}`);
  assert.match(headers.get("Content-Disposition"), /^attachment/);
  assert.match(headers.get("Content-Security-Policy"), /default-src 'none'/);
  assert.equal(headers.get("X-Content-Type-Options"), "nosniff");
});

test("only the two people of a direct chat read its file", async () => {
  const { sender, recipient, filePath } = await sendFileInChat();
  const admin = await server.createUser({ role: "admin" });
  const clients = [sender, recipient, user, admin, server.signedOut];
  const responses = await Promise.all(clients.map((client) => client.get(filePath)));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 404, 404, 401],
  );
});

test("the range bytes=0-1 of a video gives 206 and two bytes", async () => {
  const file = await uploadVideo(user);
  const { status, body } = await user.get(`/media/${file.id}`, { Range: "bytes=0-1" });
  assert.deepEqual([status, body.length], [206, 2]);
});

test("a range beyond the end gets 416", async () => {
  const file = await uploadPdf(user);
  assert.equal((await user.get(`/media/${file.id}`, { Range: "bytes=99999-" })).status, 416);
});

async function getRevalidationHeaders(client, filePath) {
  const { headers } = await client.get(filePath);
  // Without max-age, fetch adds "no-cache" to a conditional request, which forbids a 304.
  return { "If-None-Match": headers.get("ETag"), "Cache-Control": "max-age=0" };
}

test("a cached copy revalidates with 304", async () => {
  const { recipient, filePath } = await sendFileInChat();
  const headers = await getRevalidationHeaders(recipient, filePath);
  assert.equal((await recipient.get(filePath, headers)).status, 304);
});

test("a cached copy revalidates with 404 after access is lost", async () => {
  const { sender, recipient, message, filePath } = await sendFileInChat();
  const headers = await getRevalidationHeaders(recipient, filePath);
  await sender.delete(getMessagePath(message));
  assert.equal((await recipient.get(filePath, headers)).status, 404);
});

for (const [keepSignedIn, expectedHeader] of [
  [true, "private, no-cache"],
  [false, "no-store"],
]) {
  test(`with keepSignedIn ${keepSignedIn}, a file is "${expectedHeader}"`, async () => {
    const token = await createSession(server.database, { userId: user.id, keepSignedIn });
    const file = await uploadPdf(user);
    const { headers } = await createApiClient(server.url, token).get(`/media/${file.id}`);
    assert.equal(headers.get("Cache-Control"), expectedHeader);
  });
}

for (const encoding of ["utf8", "utf16le", "latin1"]) {
  test(`the text preview decodes ${encoding}`, async () => {
    const file = await user.uploadFile("notes.txt", Buffer.from("Grüße, René", encoding));
    const { body } = await user.get(`/media/${file.id}/text`);
    assert.deepEqual(body, { text: "Grüße, René", isTruncated: false });
  });
}

test("the text preview of a long file ends on a whole character", async () => {
  const file = await user.uploadFile("prices.txt", "€".repeat(50_000));
  const { body } = await user.get(`/media/${file.id}/text`);
  assert.deepEqual(body, { text: "€".repeat(34_133), isTruncated: true });
});

test("cleanup deletes a file that was unheld for 31 days", async () => {
  const file = await uploadPdf(user);
  await runCleanupAfter(31, file);
  assert.equal(isStored(file), false);
});

test("cleanup keeps a held file", async () => {
  const file = await uploadImage(user);
  await user.patch("/me", { photoId: file.id });
  await runCleanupAfter(31, file);
  assert.equal(isStored(file), true);
});

test("the 30 days start when the last holder releases the file", async () => {
  const file = await uploadImage(user);
  await user.patch("/me", { photoId: file.id });
  await runCleanupAfter(100, file);
  await user.patch("/me", { photoId: null });
  await runCleanupAfter(29, file);
  assert.equal(isStored(file), true);
});

test("an upload that expired unattached can be repeated under its id", async () => {
  const { body: file } = await postText(user, randomUUID(), "Notes");
  await runCleanupAfter(31, file);
  assert.equal((await postText(user, file.id, "Notes")).status, 201);
});

test("a repeated upload does not bring back a file that was attached and deleted", async () => {
  const file = await uploadImage(user);
  await user.patch("/me", { photoId: file.id });
  await user.patch("/me", { photoId: null });
  await runCleanupAfter(31, file);
  assert.equal((await postText(user, file.id, "Notes")).status, 404);
});

test("cleanup deletes a stale partial upload and keeps a running one", async (context) => {
  const staleDirectory = path.join(incomingDirectory, "upload-stale");
  const runningDirectory = path.join(incomingDirectory, "upload-running");
  await Promise.all([mkdir(staleDirectory), mkdir(runningDirectory)]);
  context.after(() => rm(runningDirectory, { recursive: true }));
  await utimes(staleDirectory, 0, 0);
  await cleanUpMedia(server.database, storage);
  assert.deepEqual(readdirSync(incomingDirectory), ["upload-running"]);
});
