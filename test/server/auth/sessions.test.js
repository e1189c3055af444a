import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_PASSWORD } from "../../support/testPassword.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const NEW_PASSWORD = "pallet-in-aisle-12";

const server = await startTestServer();
after(() => server.stop());

const changePassword = (user, newPassword, currentPassword = TEST_PASSWORD) =>
  user.post("/auth/password", { currentPassword, newPassword });

async function createUserWithTemporaryPassword() {
  const user = await server.createUser();
  await server.database.queryRows(
    "UPDATE users SET password_expires_at = now() + interval '1 day' WHERE id = $1",
    [user.id],
  );
  return user;
}

test("a temporary password blocks other routes until it is changed", async () => {
  const user = await createUserWithTemporaryPassword();
  assert.equal((await user.get("/people")).body.code, "password_change_required");
  await changePassword(user, NEW_PASSWORD);
  assert.equal((await user.get("/people")).status, 200);
});

test("a temporary password blocks the socket", async () => {
  const user = await createUserWithTemporaryPassword();
  await assert.rejects(user.connectSocket(), /Set a new password first/);
});

test("a password change ends the user's other sessions", async () => {
  const user = await server.createUser();
  const otherSession = await server.createUserSession(user);
  await changePassword(user, NEW_PASSWORD);
  assert.equal((await otherSession.get("/me")).status, 401);
  assert.equal((await user.get("/me")).status, 200);
});

for (const [newPassword, expectedCode] of [
  ["short", "too_short"],
  ["Password123!", "password_common"],
  ["1234567890", "password_common"],
  ["aaaaaaaaaaaa", "password_common"],
  [TEST_PASSWORD, "password_unchanged"],
]) {
  test(`the new password "${newPassword}" is refused as ${expectedCode}`, async () => {
    const { body } = await changePassword(await server.createUser(), newPassword);
    assert.equal(body.fields.newPassword.code, expectedCode);
  });
}

test("the username is refused as the new password", async () => {
  const user = await server.createUser();
  const { body } = await changePassword(user, user.username.toUpperCase());
  assert.equal(body.fields.newPassword.code, "password_is_username");
});

test("a wrong current password gives a field error, not 401", async () => {
  const { status, body } = await changePassword(await server.createUser(), NEW_PASSWORD, "wrong");
  assert.deepEqual([status, body.fields.currentPassword.code], [400, "password_incorrect"]);
});

test("the cookie authenticates GET /auth/session", async () => {
  const user = await server.createUser();
  const headers = { Cookie: `everyhand_session=${user.token}` };
  assert.equal((await server.signedOut.get("/auth/session", headers)).body.token, user.token);
});

test("the cookie does not authenticate data routes", async () => {
  const user = await server.createUser();
  const headers = { Cookie: `everyhand_session=${user.token}` };
  assert.equal((await server.signedOut.get("/me", headers)).status, 401);
});

test("signing out closes the session's socket", async () => {
  const user = await server.createUser();
  const { socket } = await user.connectSocket();
  await user.post("/auth/logout");
  assert.ok(await waitUntil(() => socket.disconnected));
});

test("a deactivated user's token gets 401", async () => {
  const user = await server.createUser();
  await server.database.queryRows("UPDATE users SET deactivated_at = now() WHERE id = $1", [
    user.id,
  ]);
  assert.equal((await user.get("/me")).status, 401);
});

test("a token lapses after 90 idle days", async () => {
  const user = await server.createUser();
  await server.database.queryRows(
    "UPDATE sessions SET last_used_at = now() - interval '91 days' WHERE user_id = $1",
    [user.id],
  );
  assert.equal((await user.get("/me")).status, 401);
});

test("lookups that share a query each get the user of their own token", async () => {
  const [first, second] = [await server.createUser(), await server.createUser()];
  const tokens = ["unknown", second.token, first.token, "unknown", second.token];
  const users = await Promise.all(tokens.map(server.services.findSessionUser));
  assert.deepEqual(
    users.map((user) => user?.id),
    [undefined, second.id, first.id, undefined, second.id],
  );
});
