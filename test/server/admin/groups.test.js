import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { createAccount } from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

const createGroup = (overrides) => admin.create("/groups", { name: randomUUID(), ...overrides });

/** Whether `client` gets an event sent to `group`. A later event to its user ends the wait. */
async function receivesGroupEvents(client, user, group) {
  server.services.realtime.emit({ groupIds: [group.id] }, "groupEvent", {});
  server.services.realtime.emit({ userIds: [user.id] }, "userEvent", {});
  await client.waitForEvent("userEvent");
  return client.getEvents("groupEvent").length > 0;
}

test("pages list Everyone first, then by name without regard to case or accents", async () => {
  for (const name of ["Zone", "Ärztezone", "bone"]) await createGroup({ name });
  const firstPage = (await admin.get("/groups?q=one&limit=2")).body;
  const secondPage = (await admin.get(`/groups?q=one&after=${firstPage.next}`)).body;
  const names = [...firstPage.items, ...secondPage.items].map(({ name }) => name);
  assert.deepEqual(names, ["Everyone", "Ärztezone", "bone", "Zone"]);
});

test("a name that differs only in letter case gets 409", async () => {
  await createGroup({ name: "Night shift" });
  assert.equal(
    (await admin.post("/groups", { name: "NIGHT SHIFT" })).body.code,
    "group_name_taken",
  );
});

test("memberIds replaces the members", async () => {
  const [first, second] = [await server.createUser(), await server.createUser()];
  const group = await createGroup({ memberIds: [first.id] });
  const { body } = await admin.patch(`/groups/${group.id}`, { memberIds: [second.id] });
  assert.deepEqual(body.memberIds, [second.id]);
});

test("an unknown member is refused", async () => {
  const { body } = await admin.post("/groups", { name: "Ghosts", memberIds: [randomUUID()] });
  assert.deepEqual(Object.keys(body.fields), ["memberIds"]);
});

test("editors get a group's count but not its member ids", async () => {
  const editor = await server.createUser({ role: "editor" });
  const { id, name } = await createGroup({ memberIds: [editor.id] });
  assert.deepEqual((await editor.get(`/groups/${id}`)).body, {
    id,
    name,
    isEveryone: false,
    memberCount: 1,
  });
});

for (const method of ["PATCH", "DELETE"]) {
  test(`${method} on Everyone gets 409`, async () => {
    const { body } = await admin.request(method, `/groups/${server.everyoneGroupId}`, {
      memberIds: [],
    });
    assert.equal(body.code, "everyone_group_fixed");
  });
}

test("a user cannot be taken out of Everyone", async () => {
  const { body } = await admin.patch(`/users/${(await server.createUser()).id}`, { groupIds: [] });
  assert.deepEqual(body.groupIds, [server.everyoneGroupId]);
});

test("an added member's open socket gets the group's events", async () => {
  const [user, group] = [await server.createUser(), await createGroup()];
  const client = await user.connectSocket();
  await admin.patch(`/groups/${group.id}`, { memberIds: [user.id] });
  assert.equal(await receivesGroupEvents(client, user, group), true);
});

test("a removed member's open socket no longer gets the group's events", async () => {
  const user = await server.createUser();
  const group = await createGroup({ memberIds: [user.id] });
  const client = await user.connectSocket();
  await admin.patch(`/users/${user.id}`, { groupIds: [] });
  assert.equal(await receivesGroupEvents(client, user, group), false);
});

test("deleting a group ends the access that it gave", async () => {
  const user = await server.createUser();
  const group = await createGroup({ memberIds: [user.id] });
  const channel = await admin.create("/channels", { name: "Site", audienceGroupIds: [group.id] });
  await admin.delete(`/groups/${group.id}`);
  assert.equal((await user.get(`/channels/${channel.id}`)).status, 404);
});

test("adoption counts the active members and those of them who signed in", async () => {
  const group = await createGroup();
  const groupIds = [group.id];
  await server.createUser({ groupIds });
  await createAccount(admin, { groupIds });
  await admin.patch(`/users/${(await server.createUser({ groupIds })).id}`, {
    status: "deactivated",
  });
  const [{ memberCount, signedInCount }] = (await admin.get(`/groups/adoption?q=${group.name}`))
    .body.items;
  assert.deepEqual({ memberCount, signedInCount }, { memberCount: 2, signedInCount: 1 });
});

async function createGroupOfTwo() {
  const group = await createGroup();
  const createMember = () => server.createUser({ groupIds: [group.id] });
  const [member] = await Promise.all([createMember(), createMember()]);
  const getMemberCount = async () => (await admin.get(`/groups/${group.id}`)).body.memberCount;
  return { member, getMemberCount };
}

test("memberCount includes members who are added concurrently", async () => {
  const { getMemberCount } = await createGroupOfTwo();
  assert.equal(await getMemberCount(), 2);
});

test("memberCount excludes a removed member", async () => {
  const { member, getMemberCount } = await createGroupOfTwo();
  await admin.patch(`/users/${member.id}`, { groupIds: [] });
  assert.equal(await getMemberCount(), 1);
});

test("memberCount excludes a member only while they are deactivated", async () => {
  const { member, getMemberCount } = await createGroupOfTwo();
  await admin.patch(`/users/${member.id}`, { status: "deactivated" });
  assert.equal(await getMemberCount(), 1);
  await admin.patch(`/users/${member.id}`, { status: "active" });
  assert.equal(await getMemberCount(), 2);
});
