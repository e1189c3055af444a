import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_PASSWORD } from "../../support/testPassword.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
after(() => server.stop());

const signIn = (username, password = TEST_PASSWORD, options = {}) =>
  server.signedOut.post("/auth/login", { username, password, ...options });

async function failSignIn(username, attemptCount) {
  const statuses = [];
  while (statuses.length < attemptCount) statuses.push((await signIn(username, "wrong")).status);
  return statuses;
}

test("the username ignores letter case and outer spaces", async () => {
  const user = await server.createUser({ username: "jörg.maier" });
  assert.equal((await signIn("  JÖRG.Maier ")).body.user.id, user.id);
});

test("a wrong password gets the specified message", async () => {
  const user = await server.createUser();
  const { status, body } = await signIn(user.username, "wrong");
  assert.deepEqual([status, body.message], [401, "Username or password incorrect"]);
});

test("after five failures the correct password gets 423 for 15 minutes", async () => {
  const user = await server.createUser();
  assert.deepEqual(await failSignIn(user.username, 5), [401, 401, 401, 401, 401]);
  const { status, body } = await signIn(user.username);
  assert.equal(status, 423);
  assert.equal(Math.round((Date.parse(body.lockedUntil) - Date.now()) / 60_000), 15);
});

test("an unknown username locks like a known one", async () => {
  assert.deepEqual(await failSignIn("nobody", 6), [401, 401, 401, 401, 401, 423]);
});

test("a correct password resets the failure count", async () => {
  const user = await server.createUser();
  await failSignIn(user.username, 4);
  await signIn(user.username);
  assert.deepEqual(await failSignIn(user.username, 5), [401, 401, 401, 401, 401]);
});

test("concurrent wrong attempts all count", async () => {
  const user = await server.createUser();
  const responses = await Promise.all(Array.from({ length: 20 }, () => signIn(user.username, "x")));
  assert.equal(responses.filter(({ status }) => status === 401).length, 5);
});

test("concurrent correct attempts do not lock", async () => {
  const user = await server.createUser();
  const responses = await Promise.all(Array.from({ length: 12 }, () => signIn(user.username)));
  assert.ok(responses.every(({ status }) => status === 200));
});

test("an expired lock allows five new attempts", async () => {
  const user = await server.createUser();
  await failSignIn(user.username, 6);
  await server.database.queryRows(
    "UPDATE login_failures SET locked_until = now() - interval '1 second' WHERE username_key = $1",
    [user.username],
  );
  assert.deepEqual(await failSignIn(user.username, 6), [401, 401, 401, 401, 401, 423]);
});

test("a lock leaves existing sessions valid", async () => {
  const user = await server.createUser();
  await failSignIn(user.username, 6);
  assert.equal((await user.get("/me")).status, 200);
});

test("an expired temporary password is refused", async () => {
  const user = await server.createUser();
  await server.database.queryRows(
    "UPDATE users SET password_expires_at = now() - interval '1 second' WHERE id = $1",
    [user.id],
  );
  assert.equal((await signIn(user.username)).body.code, "temporary_password_expired");
});

test("the cookie is HttpOnly and SameSite=Strict", async () => {
  const user = await server.createUser();
  const { headers } = await signIn(user.username);
  assert.match(headers.get("Set-Cookie"), /HttpOnly; SameSite=Strict/);
});

test("without keepSignedIn the cookie ends with the browser session", async () => {
  const user = await server.createUser();
  const { headers } = await signIn(user.username, TEST_PASSWORD, { keepSignedIn: false });
  assert.doesNotMatch(headers.get("Set-Cookie"), /Max-Age|Expires/);
});

test("the log holds no username or password", async () => {
  await signIn("logged.username", "logged-password");
  assert.doesNotMatch(server.logLines.join(""), /logged[.-]/);
});
