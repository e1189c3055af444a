import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { listNotifications } from "../notifications/fixtures.js";
import { createNewsFixture } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

async function createMustReadFixture() {
  const fixture = await createNewsFixture(server);
  const path = `/news/${(await fixture.createPost({ mustRead: true })).id}`;
  const getReach = async () => (await fixture.editor.get(`${path}/reach`)).body;
  return { ...fixture, path, getReach };
}

test("a reader who opens a post twice is counted once", async () => {
  const { reader, path, getReach } = await createMustReadFixture();
  await reader.get(path);
  await reader.put(`${path}/open`);
  assert.equal((await getReach()).opened, 1);
});

test("a prefetch is not counted as an open", async () => {
  const { reader, path, getReach } = await createMustReadFixture();
  await reader.get(`${path}?prefetch=true`);
  assert.equal((await getReach()).opened, 0);
});

test("an acknowledgement also counts as an open", async () => {
  const { reader, path, getReach } = await createMustReadFixture();
  await reader.put(`${path}/acknowledgement`);
  const { audience, opened, acknowledged } = await getReach();
  assert.deepEqual([audience, opened, acknowledged], [1, 1, 1]);
});

test("people outside the current audience are not counted", async () => {
  const { editor, reader, path, getReach } = await createMustReadFixture();
  await editor.put(`${path}/acknowledgement`);
  await reader.put(`${path}/acknowledgement`);
  await server.database.queryRows("UPDATE users SET deactivated_at = now() WHERE id = $1", [
    reader.id,
  ]);
  const { audience, opened, acknowledged } = await getReach();
  assert.deepEqual([audience, opened, acknowledged], [0, 0, 0]);
});

test("a group of five is reported and a group of four is not", async () => {
  const { group, getReach } = await createMustReadFixture();
  const smallGroup = await server.createGroup();
  for (let index = 0; index < 4; index += 1) {
    await server.createUser({ groupIds: [group.id, smallGroup.id] });
  }
  assert.deepEqual((await getReach()).groups, [
    { ...group, audience: 5, opened: 0, acknowledged: 0 },
  ]);
});

test("acknowledgements are listed by name, apart from those still pending", async () => {
  const { group, editor, reader, path } = await createMustReadFixture();
  await server.createUser({ groupIds: [group.id], displayName: "Paul Pending" });
  await reader.put(`${path}/acknowledgement`);
  async function listNames(state) {
    const { body } = await editor.get(`${path}/acknowledgements?state=${state}`);
    return body.items.map(({ displayName }) => displayName);
  }
  assert.deepEqual(
    [await listNames("acknowledged"), await listNames("pending")],
    [["Rita Reader"], ["Paul Pending"]],
  );
});

test("a post that is not must-read takes no acknowledgement", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const response = await reader.put(`/news/${(await createPost()).id}/acknowledgement`);
  assert.equal(response.body.code, "not_must_read");
});

test("a reminder reaches only those who have not acknowledged", async () => {
  const { group, editor, reader, path } = await createMustReadFixture();
  const pendingReader = await server.createUser({ groupIds: [group.id] });
  const { waitForEvent } = await pendingReader.connectSocket();
  await reader.put(`${path}/acknowledgement`);
  await editor.create(`${path}/reminders`);
  assert.equal((await waitForEvent("notification")).kind, "postReminder");
  assert.deepEqual(await listNotifications(reader), []);
});

test("a second reminder within an hour is refused", async () => {
  const { editor, path } = await createMustReadFixture();
  await editor.create(`${path}/reminders`);
  assert.equal((await editor.post(`${path}/reminders`)).body.code, "reminder_too_soon");
});
