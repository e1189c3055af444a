import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer({ hasCompany: false });
after(() => server.stop());

function runCreateCommand(...options) {
  const env = { ...process.env, DATABASE_URL: server.settings.databaseUrl };
  return promisify(execFile)(process.execPath, ["server/cli/createCompany.js", ...options], {
    env,
  });
}

/** Creates an admin and demotes all others. */
async function createOnlyAdmin() {
  await server.database.queryRows("UPDATE users SET role = 'employee'");
  return server.createUser({ role: "admin" });
}

const { stdout } = await runCreateCommand("--name", "Acme", "--admin", "a.admin");

test("company:create prints the first admin's password as its last line", async () => {
  const password = stdout.trim().split("\n").at(-1);
  const { body } = await server.signedOut.post("/auth/login", { username: "a.admin", password });
  assert.deepEqual([body.user.role, body.user.mustChangePassword], ["admin", true]);
});

test("company:create refuses a second company", async () => {
  await assert.rejects(runCreateCommand("--name", "Other", "--admin", "b.admin"), {
    code: 1,
    stderr: "This database already holds a company.\n",
  });
});

test("company:create names a missing option", async () => {
  await assert.rejects(runCreateCommand("--name", "Other"), { stderr: /^--admin: .*\nUsage: / });
});

test("changed settings reach every user", async () => {
  const admin = await createOnlyAdmin();
  await admin.patch("/company", {
    name: "Nordwerk",
    defaultLanguage: "de",
    timeZone: "europe/warsaw",
  });
  const { id, ...company } = (await (await server.createUser()).get("/me")).body.company;
  assert.deepEqual(company, { name: "Nordwerk", defaultLanguage: "de", timeZone: "Europe/Warsaw" });
});

test("an unknown time zone is refused", async () => {
  const { body } = await (await createOnlyAdmin()).patch("/company", { timeZone: "Europe/Bremen" });
  assert.deepEqual(Object.keys(body.fields), ["timeZone"]);
});

for (const changes of [{ role: "editor" }, { status: "deactivated" }]) {
  test(`the last active admin cannot be given ${JSON.stringify(changes)}`, async () => {
    const admin = await createOnlyAdmin();
    assert.equal((await admin.patch(`/users/${admin.id}`, changes)).body.code, "last_admin");
  });

  test(`one admin remains when all send ${JSON.stringify(changes)} at once`, async () => {
    const admins = [await createOnlyAdmin()];
    while (admins.length < 6) admins.push(await server.createUser({ role: "admin" }));
    const responses = await Promise.all(
      admins.map((admin) => admin.patch(`/users/${admin.id}`, changes)),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 409]);
  });
}

test("of two admins who demote each other at once, one succeeds", async () => {
  const [first, second] = [await createOnlyAdmin(), await server.createUser({ role: "admin" })];
  const responses = await Promise.all([
    first.patch(`/users/${second.id}`, { role: "employee" }),
    second.patch(`/users/${first.id}`, { role: "employee" }),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 403]);
});
