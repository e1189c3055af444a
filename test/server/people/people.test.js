import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
after(() => server.stop());

const viewer = await server.createUser({ displayName: "Viewer" });
for (const displayName of [
  "Zoë",
  "Jörg",
  "Fatima",
  "Maria",
  "Renée Alt",
  "Renée Neu",
  "Олена Коваль",
]) {
  await server.createUser({ displayName });
}
await server.database.queryRows(
  `INSERT INTO users (company_id, username, display_name)
   SELECT companies.id, 'staff' || index, 'Staff ' || lpad(index::text, 4, '0')
   FROM companies, generate_series(1, 2000) index`,
);

async function searchNames(search) {
  const { body } = await viewer.get(`/people?q=${encodeURIComponent(search)}`);
  return body.items.map((person) => person.displayName);
}

for (const [search, expectedNames] of [
  ["zoe", ["Zoë"]],
  ["jo", ["Jörg"]],
  ["jö", ["Jörg"]],
  ["Renée N", ["Renée Neu"]],
  ["neu renee", ["Renée Neu"]],
  ["олена", ["Олена Коваль"]],
  ["Staff 2000", ["Staff 2000"]],
  ["ma", ["Maria", "Fatima"]],
  ["%", []],
]) {
  test(`searching "${search}" finds ${JSON.stringify(expectedNames)}`, async () => {
    assert.deepEqual(await searchNames(search), expectedNames);
  });
}

test("paging returns every person once", async () => {
  const ids = [];
  let next = "";
  while (next !== null) {
    const { body } = await viewer.get(`/people?q=staff&limit=100&after=${next}`);
    ids.push(...body.items.map((person) => person.id));
    next = body.next;
  }
  assert.deepEqual([ids.length, new Set(ids).size], [2000, 2000]);
});

test("a malformed cursor gets a 400 that names `after`", async () => {
  assert.equal((await viewer.get("/people?after=abc")).body.fields.after.code, "invalid");
});

test("a colleague's username is not disclosed", async () => {
  assert.equal((await viewer.get("/people?q=zoe")).body.items[0].username, undefined);
});

test("PATCH /me ignores fields that a user may not set", async () => {
  const { body } = await viewer.patch("/me", { role: "admin", preferredLanguage: "pl" });
  assert.deepEqual([body.role, body.preferredLanguage], ["employee", "pl"]);
});

test("a NUL character gets 400", async () => {
  assert.equal((await viewer.patch("/me", { displayName: "a\u0000b" })).status, 400);
});
