// Uses the production commands and the smallest documented bodies, as another program would.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { createApiClient } from "../../../dev/apiClient.js";
import { createTestDatabase } from "../../support/database.js";
import { spawnServer } from "../../support/serverProcess.js";
import { TEST_PASSWORD } from "../../support/testPassword.js";
import { uploadImage } from "../media/fixtures.js";

const database = await createTestDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), "everyhand-contract-"));
const environment = { DATABASE_URL: database.url, MEDIA_DIR: mediaDirectory, TRUST_PROXY: "1" };
const { stdout } = await promisify(execFile)(
  process.execPath,
  ["server/cli/createCompany.js", "--name", "Acme", "--admin", "a.admin"],
  { env: environment },
);
const server = await spawnServer(environment);
const serverUrl = `http://127.0.0.1:${server.port}`;

async function signInFirstTime(username, temporaryPassword) {
  const credentials = { username, password: temporaryPassword };
  const { token, user } = (await createApiClient(serverUrl).post("/auth/login", credentials)).body;
  const client = createApiClient(serverUrl, token);
  await client.post("/auth/password", {
    currentPassword: temporaryPassword,
    newPassword: TEST_PASSWORD,
  });
  return { ...client, id: user.id };
}

const admin = await signInFirstTime("a.admin", stdout.trimEnd().split("\n").at(-1));
const colleague = await admin.create("/users", { username: "ben", displayName: "Ben Roth" });
const audienceGroupIds = [(await admin.create("/groups", { name: "Plant" })).id];
const channel = await admin.create("/channels", {
  name: "News",
  audienceGroupIds,
  editorIds: [admin.id],
});
const postBody = {
  channelId: channel.id,
  title: "Hello",
  bodyHtml: "<p>Hi</p>",
  state: "published",
};
const post = await admin.create("/news", postBody);
const chat = await admin.create("/chats", { kind: "direct", memberIds: [colleague.id] });
const folder = await admin.create("/folders", { name: "Safety", audienceGroupIds });
const file = await admin.uploadFile("plan.txt", "Plan");
const questions = [{ id: "q1", kind: "text", text: "Why?" }];
const form = await admin.create("/forms", { title: "Repair", fields: questions });
const period = { start: "2099-05-04T10:00:00+02:00", end: "2099-05-04T11:00:00+02:00" };

after(async () => {
  await server.stop();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

/** For each entity of the data model: its collection, its fields, and a function for a new body. */
const ENTITIES = {
  user: [
    "/users",
    "companyId username displayName photoUrl role groupIds preferredLanguage status mustChangePassword failedLogins lockedUntil",
    () => ({ username: randomUUID(), displayName: "Ana Pop", role: "employee", groupIds: [] }),
  ],
  group: ["/groups", "name memberIds", () => ({ name: randomUUID() })],
  channel: [
    "/channels",
    "name audienceGroupIds editorIds",
    () => ({ name: "Plant", audienceGroupIds, editorIds: [admin.id] }),
  ],
  post: [
    "/news",
    "channelId authorId title bodyHtml preview attachmentIds mentionedUserIds state publishAt language likeUserIds",
    () => postBody,
  ],
  comment: [
    `/news/${post.id}/comments`,
    "postId authorId text mentionedUserIds createdAt",
    () => ({ text: "Thanks" }),
  ],
  chat: ["/chats", "kind memberIds title", () => ({ kind: "group", memberIds: [colleague.id] })],
  message: [
    `/chats/${chat.id}/messages`,
    "chatId senderId text attachmentIds mentionedUserIds sentAt state",
    () => ({ text: "Hello" }),
  ],
  folder: [
    "/folders",
    "parentId name audienceGroupIds",
    () => ({ name: "Rules", audienceGroupIds }),
  ],
  document: [
    "/documents",
    "folderId mediaId title updatedAt",
    () => ({ folderId: folder.id, mediaId: file.id }),
  ],
  survey: [
    "/surveys",
    "title questions audienceGroupIds closesAt anonymous showResults state",
    () => ({ title: "Canteen", questions, audienceGroupIds, closesAt: period.end, state: "open" }),
  ],
  form: ["/forms", "title fields ownerId", () => ({ title: "Leave", fields: questions })],
  "form entry": [
    `/forms/${form.id}/entries`,
    "formId userId answers state",
    () => ({ answers: { q1: "Gate" } }),
  ],
  card: [
    "/cards",
    "senderId recipientId design message visibility createdAt",
    () => ({ recipientId: colleague.id, design: 1, message: "Thanks", visibility: "public" }),
  ],
  event: [
    "/events",
    "title description start end audienceGroupIds",
    () => ({ title: "Briefing", audienceGroupIds, ...period }),
  ],
  resource: ["/resources", "name capacity", () => ({ name: "Room 1" })],
  booking: [
    "/bookings",
    "resourceId userId title description start end state",
    async () => {
      const resource = await admin.create("/resources", { name: "Room 2" });
      return { resourceId: resource.id, title: "Handover", ...period };
    },
  ],
};

for (const [name, [collectionPath, fieldNames, buildBody]] of Object.entries(ENTITIES)) {
  const createEntity = async () => admin.create(collectionPath, await buildBody());

  test(`${name}: GET returns every field of the data model`, async () => {
    const { body } = await admin.get(`${collectionPath}/${(await createEntity()).id}`);
    const missingNames = fieldNames.split(" ").filter((fieldName) => !(fieldName in body));
    assert.deepEqual(missingNames, []);
  });

  test(`${name}: a POST that is sent twice at once is listed once`, async () => {
    const body = { ...(await buildBody()), id: randomUUID() };
    await Promise.all([admin.create(collectionPath, body), admin.create(collectionPath, body)]);
    const { items } = (await admin.get(collectionPath)).body;
    assert.equal(items.filter(({ id }) => id === body.id).length, 1);
  });

  // Only its recipient can change a card.
  if (name === "card") continue;

  test(`${name}: PATCH accepts the entity as the server returned it`, async () => {
    const entity = await createEntity();
    const { status, body } = await admin.patch(`${collectionPath}/${entity.id}`, entity);
    assert.deepEqual([status, body.id], [200, entity.id], JSON.stringify(body));
  });
}

test("PATCH replaces a group chat's memberIds and keeps the caller", async () => {
  const newMember = await admin.create("/users", { username: "cem", displayName: "Cem Kaya" });
  const group = await admin.create("/chats", { kind: "group", memberIds: [colleague.id] });
  const { body } = await admin.patch(`/chats/${group.id}`, { memberIds: [newMember.id] });
  assert.deepEqual(body.memberIds.sort(), [admin.id, newMember.id].sort());
});

test("PATCH /me takes the photoUrl of an upload", async () => {
  const photoUrl = `/media/${(await uploadImage(admin)).id}`;
  assert.equal((await admin.patch("/me", { photoUrl })).body.photoUrl, photoUrl);
});

test("PATCH /me refuses a photoUrl on another host", async () => {
  const { body } = await admin.patch("/me", { photoUrl: "https://example.com/photo.jpg" });
  assert.equal(body.fields.photoUrl.code, "invalid");
});
