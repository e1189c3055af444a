import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { EXPORT_STATEMENTS } from "../../../server/trust/exportStatements.js";
import { MAX_EXPORTS_PER_HOUR } from "../../../server/trust/routes.js";
import { getStatus } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createCard } from "../cards/fixtures.js";
import {
  createConversation,
  createDirectChat,
  insertHistory,
  sendMessage,
} from "../chats/fixtures.js";
import { createDocument, createFolder } from "../documents/fixtures.js";
import { createEntry, createForm } from "../forms/fixtures.js";
import { createNewsFixture } from "../news/fixtures.js";
import { createBooking, createEvent, createResource } from "../planner/fixtures.js";
import { answerSurvey, createSurvey } from "../surveys/fixtures.js";
import { createReport, readArchive } from "./fixtures.js";

const EXPORT_PATH = "/me/export.zip";
/** Tables that refer to users and hold only request ids. */
const UNEXPORTED_TABLES = ["claimed_ids"];

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

const fetchExport = async (user) => readArchive((await user.get(EXPORT_PATH)).body);
const fetchExportText = async (user) => Object.values(await fetchExport(user)).join();

test("the export reads every table that refers to users", async () => {
  const tables = await server.database.queryRows(
    "SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass",
  );
  const statements = Object.values(EXPORT_STATEMENTS).join();
  const missingTables = tables.filter(
    ({ name }) =>
      !UNEXPORTED_TABLES.includes(name) && !new RegExp(`(FROM|JOIN) ${name}\\b`).test(statements),
  );
  assert.deepEqual(missingTables, []);
});

test("the export holds what the user wrote in each area", async (context) => {
  const { editor, reader, group, createPost } = await createNewsFixture(server);
  const post = await createPost({ title: "Own post" });
  await editor.create(`/news/${post.id}/comments`, { text: "Own comment" });
  await sendMessage(editor, await createDirectChat(editor, reader), "Own message");
  await createCard(editor, reader, { message: "Own card" });
  await createEvent(editor, group.id, { title: "Own event" });
  await createBooking(editor, await createResource(admin), { title: "Own booking" });
  await createDocument(editor, await createFolder(editor, [group]), { name: "own.txt" });
  await answerSurvey(editor, await createSurvey(editor, server.everyoneGroupId));
  await createEntry(editor, await createForm(editor));

  const entries = await fetchExport(editor);
  const expectedFields = [
    ["account/profile", "username", editor.username],
    ["news/posts", "title", "Own post"],
    ["news/comments", "text", "Own comment"],
    ["chats/messages", "text", "Own message"],
    ["cards", "message", "Own card"],
    ["planner/events", "title", "Own event"],
    ["planner/bookings", "title", "Own booking"],
    ["documents/versions", "title", "own.txt"],
    ["surveys/answered", "answers", { shift: "Early" }],
    ["forms/entries", "answers", { summary: "Gate 3" }],
  ];
  for (const [fileName, field, expected] of expectedFields) {
    await context.test(fileName, () => {
      const [firstRow] = JSON.parse(entries[`${fileName}.json`]);
      assert.deepEqual(firstRow[field], expected);
    });
  }
});

test("the export holds each uploaded file", async () => {
  const user = await server.createUser();
  const file = await user.uploadFile("Größe.txt", "XL");
  assert.equal((await fetchExport(user))[`files/${file.id}/Größe.txt`], "XL");
});

test("the export holds all rows of a table that takes several fetches", async () => {
  const { sender, chat } = await createConversation(server);
  await insertHistory(server, { chat, sender, count: 1001 });
  assert.equal(JSON.parse((await fetchExport(sender))["chats/messages.json"]).length, 1001);
});

test("the export omits other people's messages", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  await sendMessage(sender, chat, "Written by a colleague");
  assert.doesNotMatch(await fetchExportText(recipient), /Written by a colleague/);
});

test("the export omits the title of a post that is no longer visible", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const post = await createPost();
  await reader.put(`/news/${post.id}/like`);
  await editor.patch(`/news/${post.id}`, { state: "draft", title: "Confidential" });
  assert.doesNotMatch(await fetchExportText(reader), /Confidential/);
});

test("the export lists an anonymous survey without answers or a time", async () => {
  const user = await server.createUser();
  const survey = await createSurvey(admin, server.everyoneGroupId, { anonymous: true });
  await answerSurvey(user, survey);
  const [row] = JSON.parse((await fetchExport(user))["surveys/answered.json"]);
  assert.deepEqual([row.survey_id, row.answers, row.answered_at], [survey.id, null, null]);
});

test("the author's export reveals no dismissed report", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const message = await sendMessage(sender, chat);
  const report = await createReport(recipient, "message", message, { reason: "Private reason" });
  await admin.patch(`/reports/${report.id}`, { state: "dismissed" });
  assert.doesNotMatch(await fetchExportText(sender), /reportDismissed|Private reason/);
});

test("the export holds no password or token hash", async () => {
  assert.doesNotMatch(await fetchExportText(await server.createUser()), /argon2|_hash/);
});

test("a cancelled download removes its temporary files", async () => {
  const user = await server.createUser();
  await user.uploadFile("large.txt", "line\n".repeat(6_000_000));
  const headers = { Authorization: `Bearer ${user.token}` };
  const response = await fetch(`${server.url}${EXPORT_PATH}`, { headers });
  const listTemporaryDirectories = () =>
    readdir(path.join(server.settings.mediaDirectory, "incoming"));
  assert.equal((await listTemporaryDirectories()).length, 1);
  await response.body.cancel();
  await waitUntil(async () => (await listTemporaryDirectories()).length === 0);
});

test("exports above the hourly limit get 429", async () => {
  const user = await server.createUser();
  for (let index = 0; index < MAX_EXPORTS_PER_HOUR; index += 1) await user.get(EXPORT_PATH);
  assert.equal(await getStatus(user, EXPORT_PATH), 429);
});
