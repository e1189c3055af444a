import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { TEST_PASSWORD } from "../../support/testPassword.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createAccount, createUsername } from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

const signIn = ({ username, temporaryPassword = TEST_PASSWORD }) =>
  server.signedOut.post("/auth/login", { username, password: temporaryPassword });
const fetchUser = async ({ id }) => (await admin.get(`/users/${id}`)).body;
const listUserIds = async (query) =>
  (await admin.get(`/users?${new URLSearchParams(query)}`)).body.items.map(({ id }) => id);
const issueLetters = async (scope) =>
  (await admin.post("/users/welcome-letters", scope)).body.letters;

async function createLockedUser() {
  const user = await server.createUser();
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    await signIn({ ...user, temporaryPassword: "wrong" });
  }
  return user;
}

async function createUserWithConfirmedEmail() {
  const user = await createAccount(admin, { email: `${randomUUID()}@example.com` });
  await server.database.queryRows("UPDATE users SET email_confirmed_at = now() WHERE id = $1", [
    user.id,
  ]);
  return user;
}

test("a new user signs in with the temporary password and must change it", async () => {
  const { body } = await signIn(await createAccount(admin));
  assert.equal(body.user.mustChangePassword, true);
});

test("a new user has the fields of the data model", async () => {
  const { companyId, role, status, groupIds, failedLogins, lockedUntil, photoUrl } =
    await createAccount(admin);
  assert.deepEqual(
    { companyId, role, status, groupIds, failedLogins, lockedUntil, photoUrl },
    {
      companyId: (await admin.get("/company")).body.id,
      role: "employee",
      status: "active",
      groupIds: [server.everyoneGroupId],
      failedLogins: 0,
      lockedUntil: null,
      photoUrl: null,
    },
  );
});

test("a repeated create returns the user without the temporary password", async () => {
  const input = { id: randomUUID(), username: createUsername() };
  const { temporaryPassword, ...user } = await createAccount(admin, input);
  assert.deepEqual(await createAccount(admin, input), user);
});

test("a create with an existing user's id gets 409", async () => {
  const input = { id: admin.id, username: createUsername(), displayName: "Ana" };
  assert.equal((await admin.post("/users", input)).body.code, "id_taken");
});

test("a username that differs only in letter case gets 409", async () => {
  const input = { username: ` ${admin.username.toUpperCase()}`, displayName: "Ana" };
  const { status, body } = await admin.post("/users", input);
  assert.deepEqual([status, body.fields.username.code], [409, "username_taken"]);
});

test("an unknown group is refused", async () => {
  const user = await server.createUser();
  const { body } = await admin.patch(`/users/${user.id}`, { groupIds: [randomUUID()] });
  assert.deepEqual(Object.keys(body.fields), ["groupIds"]);
});

for (const search of ["zoe", "ZOË LIND", "0417"]) {
  test(`the search "${search}" finds a user by name or username`, async () => {
    const user = await server.createUser({
      displayName: "Zoë Lind",
      username: `00417${search.length}`,
    });
    assert.ok((await listUserIds({ q: search })).includes(user.id));
  });
}

test("paging returns each user once, although names repeat", async () => {
  const ids = [];
  let after = "";
  do {
    const { body } = await admin.get(`/users?limit=2&after=${after}`);
    ids.push(...body.items.map(({ id }) => id));
    after = body.next;
  } while (after);
  assert.deepEqual(ids.sort(), (await admin.get("/users/ids")).body.userIds.sort());
});

test("filters combine", async () => {
  const groupIds = [(await server.createGroup()).id];
  const editor = await createAccount(admin, { role: "editor", groupIds });
  await createAccount(admin, { groupIds });
  await server.createUser({ role: "editor", groupIds });
  const filter = { groupId: groupIds[0], role: "editor,admin", status: "neverSignedIn" };
  assert.deepEqual(await listUserIds(filter), [editor.id]);
});

test("five wrong passwords show as a lock", async () => {
  const { status, failedLogins, lockedUntil } = await fetchUser(await createLockedUser());
  assert.deepEqual([status, failedLogins, new Date(lockedUntil) > new Date()], ["locked", 5, true]);
});

test("the status active lifts a lock", async () => {
  const user = await createLockedUser();
  await admin.patch(`/users/${user.id}`, { status: "active" });
  assert.equal((await signIn(user)).status, 200);
});

test("deactivation closes open sockets", async () => {
  const user = await server.createUser();
  const { socket } = await user.connectSocket();
  await admin.patch(`/users/${user.id}`, { status: "deactivated" });
  assert.ok(await waitUntil(() => socket.disconnected));
});

test("reactivation allows sign-in but revives no session", async () => {
  const user = await server.createUser();
  await admin.patch(`/users/${user.id}`, { status: "deactivated" });
  await admin.patch(`/users/${user.id}`, { status: "active" });
  assert.deepEqual([(await user.get("/me")).status, (await signIn(user)).status], [401, 200]);
});

test("a role change holds from the next request", async () => {
  const editor = await server.createUser({ role: "editor" });
  await admin.patch(`/users/${editor.id}`, { role: "employee" });
  assert.equal((await editor.get("/groups")).status, 403);
});

test("a role change makes the user's open app refetch everything", async () => {
  const user = await server.createUser();
  const client = await user.connectSocket();
  await admin.patch(`/users/${user.id}`, { role: "editor" });
  assert.deepEqual(await client.waitForEvent("changed"), { queryKey: [] });
});

test("an e-mail address that an admin changes is unconfirmed", async () => {
  const { id } = await createUserWithConfirmedEmail();
  const { body } = await admin.patch(`/users/${id}`, { email: "other@example.com" });
  assert.equal(body.isEmailConfirmed, false);
});

test("saving the same e-mail address keeps its confirmation", async () => {
  const { id, email } = await createUserWithConfirmedEmail();
  const { body } = await admin.patch(`/users/${id}`, { email, displayName: "Renamed" });
  assert.equal(body.isEmailConfirmed, true);
});

test("a password reset lets a locked user sign in", async () => {
  const user = await createLockedUser();
  const { body } = await admin.post(`/users/${user.id}/password-reset`);
  assert.equal((await signIn({ ...user, ...body })).body.user.mustChangePassword, true);
});

test("a password reset ends the old password and its sessions", async () => {
  const user = await server.createUser();
  await admin.post(`/users/${user.id}/password-reset`);
  assert.deepEqual([(await user.get("/me")).status, (await signIn(user)).status], [401, 401]);
});

test("a password reset unconfirms the recovery address", async () => {
  const user = await server.createUser();
  await server.database.queryRows(
    "UPDATE users SET email = 'intruder@example.com', email_confirmed_at = now() WHERE id = $1",
    [user.id],
  );
  const { body } = await admin.post(`/users/${user.id}/password-reset`);
  assert.equal((await signIn({ ...user, ...body })).body.user.isEmailConfirmed, false);
});

test("each password reset notifies the user", async () => {
  const user = await server.createUser();
  await admin.post(`/users/${user.id}/password-reset`);
  const { body } = await admin.post(`/users/${user.id}/password-reset`);
  const client = await server.createUserSession(user);
  await client.post("/auth/password", {
    currentPassword: body.temporaryPassword,
    newPassword: TEST_PASSWORD,
  });
  const { items } = (await client.get("/notifications")).body;
  assert.deepEqual(
    items.map(({ kind, actor }) => [kind, actor.id]),
    Array(2).fill(["passwordReset", admin.id]),
  );
});

test("admins cannot reset their own password", async () => {
  assert.equal((await admin.post(`/users/${admin.id}/password-reset`)).status, 409);
});

test("a bulk change applies to each listed user", async () => {
  const [oldGroup, newGroup] = [await server.createGroup(), await server.createGroup()];
  const users = [await server.createUser({ groupIds: [oldGroup.id] }), await server.createUser()];
  await admin.patch("/users", {
    userIds: users.map(({ id }) => id),
    role: "editor",
    addedGroupIds: [newGroup.id],
    removedGroupIds: [oldGroup.id],
  });
  for (const user of users) {
    const { role, assignedGroupIds } = await fetchUser(user);
    assert.deepEqual([role, assignedGroupIds], ["editor", [newGroup.id]]);
  }
});

test("a bulk change that is refused changes nobody", async () => {
  const user = await server.createUser();
  const { status } = await admin.patch("/users", {
    userIds: [user.id, admin.id],
    status: "deactivated",
  });
  assert.deepEqual([status, (await user.get("/me")).status], [409, 200]);
});

test("new letters go only to active members who never signed in", async () => {
  const groupIds = [(await server.createGroup()).id];
  const recipient = await createAccount(admin, { groupIds });
  await signIn(await createAccount(admin, { groupIds }));
  await admin.patch(`/users/${(await createAccount(admin, { groupIds })).id}`, {
    status: "deactivated",
  });
  assert.deepEqual(
    (await issueLetters({ groupIds })).map(({ id }) => id),
    [recipient.id],
  );
});

test("a new letter replaces the earlier password", async () => {
  const user = await createAccount(admin);
  const [letter] = await issueLetters({ userIds: [user.id] });
  assert.deepEqual([(await signIn(user)).status, (await signIn(letter)).status], [401, 200]);
});

test("the audit log lists a user's history, newest first", async () => {
  const group = await server.createGroup();
  const { id } = await createAccount(admin, { groupIds: [group.id] });
  await admin.patch(`/users/${id}`, { displayName: "New Person", role: "editor" });
  await admin.post(`/users/${id}/password-reset`);
  await admin.patch(`/users/${id}`, { status: "deactivated" });
  const { items } = (await admin.get(`/audit-entries?userId=${id}`)).body;
  assert.deepEqual(
    items.map(({ action }) => action),
    ["usersDeactivated", "passwordReset", "roleChanged", "membersAdded", "usersCreated"],
  );
});

test("the audit log stores no name, username or e-mail address", async () => {
  const user = await createAccount(admin, { username: "quirin", displayName: "Quirin Alt" });
  await admin.patch(`/users/${user.id}`, {
    displayName: "Quirin Neu",
    email: "quirin@example.com",
  });
  const entries = await server.database.queryRows("SELECT * FROM audit_entries");
  assert.doesNotMatch(JSON.stringify(entries), /quirin/i);
});
