import assert from "node:assert/strict";
import { after, test } from "node:test";
import { IDLE_TIMEOUT_MINUTES } from "../../../common/auth.js";
import { createApiClient } from "../../../dev/apiClient.js";
import { endExpiredSessions, SHARED_SESSION_IDLE_MINUTES } from "../../../server/auth/sessions.js";
import { TEST_PASSWORD } from "../../support/testPassword.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { findSessionId } from "./fixtures.js";

const FIREFOX_USER_AGENT =
  "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0";

const server = await startTestServer();
after(() => server.stop());

async function signInAndFindDevice({ body, headers }) {
  const { username } = await server.createUser();
  const input = { username, password: TEST_PASSWORD, ...body };
  const response = await server.signedOut.request("POST", "/auth/login", input, headers);
  return (await createApiClient(server.url, response.body.token).get("/auth/sessions")).body
    .items[0];
}

function setIdleTime(user, { minutes, keepSignedIn = false }) {
  return server.database.queryRows(
    `UPDATE sessions SET last_used_at = now() - make_interval(mins => $2), keep_signed_in = $3
     WHERE user_id = $1`,
    [user.id, minutes, keepSignedIn],
  );
}

test("a browser is named after its user agent", async () => {
  const device = await signInAndFindDevice({ headers: { "User-Agent": FIREFOX_USER_AGENT } });
  assert.deepEqual([device.name, device.isMobile], ["Firefox · Windows", false]);
});

test("a phone is named after the model that it reports", async () => {
  const device = await signInAndFindDevice({ body: { deviceName: "Pixel 8" } });
  assert.deepEqual([device.name, device.isMobile], ["Pixel 8", true]);
});

test("the list pages through the user's sessions, the current one first", async () => {
  const user = await server.createUser();
  await Promise.all([server.createUserSession(user), server.createUserSession(user)]);
  const firstPage = (await user.get("/auth/sessions?limit=2")).body;
  const secondPage = (await user.get(`/auth/sessions?limit=2&after=${firstPage.next}`)).body;
  const sessions = [...firstPage.items, ...secondPage.items];
  assert.deepEqual(
    sessions.map(({ isCurrent }) => isCurrent),
    [true, false, false],
  );
});

test("signing out a device ends its session and closes its socket", async () => {
  const user = await server.createUser();
  const otherDevice = await server.createUserSession(user);
  const { socket } = await otherDevice.connectSocket();
  await user.delete(`/auth/sessions/${await findSessionId(otherDevice)}`);
  await waitUntil(() => socket.disconnected);
  assert.equal((await otherDevice.get("/me")).status, 401);
});

test("signing out all other devices keeps the current session", async () => {
  const user = await server.createUser();
  const otherDevice = await server.createUserSession(user);
  await user.delete("/auth/sessions");
  const responses = [await user.get("/me"), await otherDevice.get("/me")];
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 401],
  );
});

test("an idle session without keepSignedIn gets 401", async () => {
  const user = await server.createUser();
  await setIdleTime(user, { minutes: SHARED_SESSION_IDLE_MINUTES + 1 });
  assert.equal((await user.get("/me")).status, 401);
});

test("the server does not end a session before the app does", async () => {
  const user = await server.createUser();
  await setIdleTime(user, { minutes: IDLE_TIMEOUT_MINUTES + 2 });
  assert.equal((await user.get("/me")).status, 200);
});

test("an idle session with keepSignedIn stays valid", async () => {
  const user = await server.createUser();
  await setIdleTime(user, { minutes: 7 * 24 * 60, keepSignedIn: true });
  await endExpiredSessions(server.database, server.services.realtime);
  assert.equal((await user.get("/me")).status, 200);
});

test("the socket of an expired session is closed", async () => {
  const user = await server.createUser();
  const { socket } = await user.connectSocket();
  await setIdleTime(user, { minutes: SHARED_SESSION_IDLE_MINUTES + 1 });
  await endExpiredSessions(server.database, server.services.realtime);
  assert.ok(await waitUntil(() => socket.disconnected));
});
