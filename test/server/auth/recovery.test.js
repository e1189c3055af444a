import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { LANGUAGES } from "../../../common/languages.js";
import { MAX_SIGN_IN_FAILURES } from "../../../server/auth/lockout.js";
import {
  CODE_MAIL_JOB,
  MAX_CODE_ATTEMPTS,
  MAX_CODES_PER_DAY,
} from "../../../server/auth/mailCodes.js";
import { MAIL_TEXTS } from "../../../server/auth/mailTexts.js";
import { createSmtpSender } from "../../../server/lib/mail.js";
import { startSmtpListener } from "../../support/smtpListener.js";
import { TEST_PASSWORD } from "../../support/testPassword.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  createEmail,
  createUserWithEmail,
  NEW_PASSWORD,
  requestEmailCode,
  requestResetCode,
} from "./fixtures.js";

const SENDER_EMAIL = "everyhand@example.com";

// The listener defers the next mail to each address in this set.
const deferredEmails = new Set();
const smtpListener = await startSmtpListener({
  onRcptTo({ address }, session, callback) {
    const deferral = Object.assign(new Error("Try again later"), { responseCode: 451 });
    callback(deferredEmails.delete(address) ? deferral : null);
  },
});
const smtpSender = createSmtpSender({ smtpUrl: smtpListener.url, from: SENDER_EMAIL });
const server = await startTestServer({ mailSender: { ...smtpSender, mails: smtpListener.mails } });
after(async () => {
  await server.stop();
  await smtpListener.stop();
});

const signIn = ({ username }, password) =>
  server.signedOut.post("/auth/login", { username, password });
const requestReset = (body) => server.signedOut.post("/auth/password-reset", body);
const resetPassword = ({ username }, code, newPassword = NEW_PASSWORD) =>
  server.signedOut.post("/auth/password-reset/confirmation", { username, code, newPassword });
const createWrongCode = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
const repeatRequest = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, sendRequest));
const lockAccount = (user) => repeatRequest(MAX_SIGN_IN_FAILURES, () => signIn(user, "wrong"));

async function listMailsAfterJobs(email) {
  await waitUntil(async () => {
    const jobs = await server.database.queryRows(
      "SELECT FROM pgboss.job WHERE name = $1 AND state < 'completed'",
      [CODE_MAIL_JOB],
    );
    return jobs.length === 0;
  });
  return smtpListener.mails.filter(({ to }) => to === email);
}

function runResetCommand(username) {
  return promisify(execFile)(process.execPath, ["server/cli/resetAdmin.js", "--admin", username], {
    env: { DATABASE_URL: server.settings.databaseUrl },
  });
}

test("a mailed code confirms the address", async () => {
  const [user, email] = [await server.createUser(), createEmail()];
  await user.post("/me/email/confirmation", { code: await requestEmailCode(server, user, email) });
  const { body } = await user.get("/me");
  assert.deepEqual([body.email, body.isEmailConfirmed], [email, true]);
});

test("the confirmed address stays until the new one is confirmed", async () => {
  const [user, newEmail] = [await createUserWithEmail(server), createEmail()];
  await requestEmailCode(server, user, newEmail);
  assert.deepEqual((await user.get("/me/email")).body, {
    email: user.email,
    isEmailConfirmed: true,
    pendingEmail: newEmail,
    isMailAvailable: true,
  });
});

test("setting an address needs the current password", async () => {
  const user = await server.createUser();
  const { body } = await user.put("/me/email", { email: createEmail(), currentPassword: "wrong" });
  assert.equal(body.fields.currentPassword.code, "password_incorrect");
});

test("an address that names a second recipient is refused", async () => {
  const user = await server.createUser();
  const email = "a@example.com\r\nBcc: b@example.com";
  const { body } = await user.put("/me/email", { email, currentPassword: TEST_PASSWORD });
  assert.equal(body.fields.email.code, "invalid");
});

test("a mailed code resets the password of a locked account", async () => {
  const user = await createUserWithEmail(server);
  await lockAccount(user);
  await resetPassword(user, await requestResetCode(server, user));
  assert.equal((await signIn(user, NEW_PASSWORD)).status, 200);
});

test("a reset ends the user's sessions", async () => {
  const user = await createUserWithEmail(server);
  await resetPassword(user, await requestResetCode(server, user));
  assert.equal((await user.get("/me")).status, 401);
});

test("a code works once, also in concurrent requests", async () => {
  const user = await createUserWithEmail(server);
  const code = await requestResetCode(server, user);
  const responses = await repeatRequest(3, () => resetPassword(user, code));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 400, 400]);
});

test("a code may be typed with spaces and Arabic-Indic digits", async () => {
  const user = await createUserWithEmail(server);
  const code = await requestResetCode(server, user);
  const typedCode = code.replace(/\d/g, (digit) => `${"٠١٢٣٤٥٦٧٨٩"[digit]} `);
  assert.equal((await resetPassword(user, typedCode)).status, 204);
});

test("weak passwords use up none of a code's attempts", async () => {
  const user = await createUserWithEmail(server);
  const code = await requestResetCode(server, user);
  await repeatRequest(MAX_CODE_ATTEMPTS, () => resetPassword(user, code, "password123"));
  assert.equal((await resetPassword(user, code)).status, 204);
});

const REVOCATIONS = {
  "too many wrong attempts": (user, code) =>
    repeatRequest(MAX_CODE_ATTEMPTS, () => resetPassword(user, createWrongCode(code))),
  "its expiry": (user) =>
    server.database.queryRows("UPDATE mail_codes SET expires_at = now() WHERE user_id = $1", [
      user.id,
    ]),
  "a newer code": (user) => requestResetCode(server, user),
  "the removal of the address": (user) => user.delete("/me/email"),
  "a password change": (user) =>
    user.post("/auth/password", { currentPassword: TEST_PASSWORD, newPassword: "crate-on-ramp-7" }),
};

for (const [cause, revokeCode] of Object.entries(REVOCATIONS)) {
  test(`a code is refused after ${cause}`, async () => {
    const user = await createUserWithEmail(server);
    const code = await requestResetCode(server, user);
    await revokeCode(user, code);
    assert.equal((await resetPassword(user, code)).body.fields.code.code, "code_incorrect");
  });
}

test("a confirmation code does not reset the password", async () => {
  const user = await createUserWithEmail(server);
  assert.equal((await resetPassword(user, await requestEmailCode(server, user))).status, 400);
});

test("an unknown username gets the same responses as one with an address", async () => {
  async function collectResponses(user) {
    const responses = [await requestReset(user), await resetPassword(user, "12345678")];
    return responses.map(({ status, body }) => ({ status, body }));
  }
  const { username } = await createUserWithEmail(server);
  assert.deepEqual(
    await collectResponses({ username: "nobody" }),
    await collectResponses({ username }),
  );
});

test("an unconfirmed address gets no reset code", async () => {
  const [user, admin] = [await server.createUser(), await server.createUser({ role: "admin" })];
  const { body } = await admin.patch(`/users/${user.id}`, { email: createEmail() });
  await requestReset({ username: user.username });
  assert.deepEqual(await listMailsAfterJobs(body.email), []);
});

test("reset codes stop at the daily limit", async () => {
  const user = await createUserWithEmail(server);
  for (let count = 0; count < MAX_CODES_PER_DAY; count += 1) await requestResetCode(server, user);
  await requestReset({ username: user.username });
  assert.deepEqual(await listMailsAfterJobs(user.email), []);
});

test("a mail that the SMTP server defers is retried with a working code", async () => {
  const user = await createUserWithEmail(server);
  deferredEmails.add(user.email);
  assert.equal((await resetPassword(user, await requestResetCode(server, user))).status, 204);
});

test("neither jobs, logs nor the code table hold the code", async () => {
  const code = await requestResetCode(server, await createUserWithEmail(server));
  const rows = await server.database.queryRows(
    "SELECT job::text FROM pgboss.job UNION ALL SELECT mail_codes::text FROM mail_codes",
  );
  assert.doesNotMatch(JSON.stringify([rows, server.logLines]), new RegExp(code));
});

test("the mail is in the preferred language", async () => {
  const user = await createUserWithEmail(server, { preferredLanguage: "uk-UA" });
  await requestReset({ username: user.username, language: "de" });
  assert.equal((await server.takeMail(user.email)).subject, "Скидання пароля · Acme");
});

test("without a preferred language the mail is in the language of the request", async () => {
  const user = await createUserWithEmail(server);
  await requestReset({ username: user.username, language: "de" });
  assert.equal((await server.takeMail(user.email)).subject, "Passwort zurücksetzen · Acme");
});

test("every interface language has all mail texts", () => {
  for (const { code } of LANGUAGES) {
    assert.deepEqual(Object.keys(MAIL_TEXTS[code]), Object.keys(MAIL_TEXTS.en));
    assert.match(MAIL_TEXTS[code].instruction, /\{minutes\}/);
  }
});

test("the operator's command gives a locked admin a temporary password", async () => {
  const admin = await server.createUser({ role: "admin" });
  await lockAccount(admin);
  const { stdout } = await runResetCommand(admin.username);
  const { body } = await signIn(admin, stdout.trim().split("\n").at(-1));
  assert.equal(body.user.mustChangePassword, true);
});

test("the operator's command ends the admin's sessions", async () => {
  const admin = await server.createUser({ role: "admin" });
  await runResetCommand(admin.username);
  assert.equal((await admin.get("/auth/session")).status, 401);
});

test("the operator's command refuses a user who is not an admin", async () => {
  const { username } = await server.createUser();
  await assert.rejects(runResetCommand(username), { stderr: /is not an active admin/ });
});

test("a server without a mail sender refuses to send codes", async (context) => {
  const serverWithoutMail = await startTestServer({ mailSender: null });
  context.after(() => serverWithoutMail.stop());
  const user = await serverWithoutMail.createUser();
  const responses = [
    await user.post("/auth/password-reset", { username: user.username }),
    await user.put("/me/email", { email: createEmail(), currentPassword: TEST_PASSWORD }),
  ];
  assert.deepEqual(
    responses.map(({ body }) => body.code),
    ["mail_not_configured", "mail_not_configured"],
  );
});
