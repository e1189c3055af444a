import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { TEST_PASSWORD } from "../../support/testPassword.js";

export const NEW_PASSWORD = "pallet-in-aisle-12";

export const createEmail = () => `${randomUUID()}@example.com`;

/** Creates a signed-in user whose `email` is confirmed. */
export async function createUserWithEmail(server, overrides) {
  const user = { ...(await server.createUser(overrides)), email: createEmail() };
  await server.database.queryRows(
    "UPDATE users SET email = $2, email_confirmed_at = now() WHERE id = $1",
    [user.id, user.email],
  );
  return user;
}

/** Asks to confirm `email` for `user`, and returns the mailed code. */
export async function requestEmailCode(server, user, email = createEmail()) {
  const { status } = await user.put("/me/email", { email, currentPassword: TEST_PASSWORD });
  assert.equal(status, 200);
  return (await server.takeMail(email)).code;
}

/** Asks to reset the password of `user`, and returns the mailed code. */
export async function requestResetCode(server, { username, email }) {
  const { status } = await server.signedOut.post("/auth/password-reset", { username });
  assert.equal(status, 204);
  return (await server.takeMail(email)).code;
}

export async function findSessionId(user) {
  return (await user.get("/auth/sessions")).body.items[0].id;
}
