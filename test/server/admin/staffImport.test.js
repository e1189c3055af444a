import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { createFileForm } from "../../../dev/apiClient.js";
import { startTestServer } from "../../support/testServer.js";
import {
  createAccount,
  createDateCell,
  createErrorCell,
  createUsername,
  createWorkbook,
  createZeroPaddedCell,
  postStaffList,
} from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin", username: "a.admin" });
await server.createUser({ username: "00923" });
after(() => server.stop());

const previewList = async (content, options) => (await postStaffList(admin, content, options)).body;
const applyList = (content) => previewList(content, { apply: true });
const findUser = async (username) => (await admin.get(`/users?q=${username}`)).body.items[0];

test("a preview changes nothing", async () => {
  const username = createUsername();
  const { created } = await previewList(`username,name\n${username},Ana`);
  assert.deepEqual([created.length, await findUser(username)], [1, undefined]);
});

test("a German list with first and last names is imported", async () => {
  await applyList(
    "Personalnr.;Name;Vorname;Gruppen;Rolle;Sprache;E-Mail\n00417;Maier;Jörg;Bremen, Nacht;Redakteur;Türkisch;j@example.com",
  );
  const { username, displayName, groupNames, role, preferredLanguage, email } =
    await findUser("00417");
  assert.deepEqual(
    [username, displayName, groupNames, role, preferredLanguage, email],
    ["00417", "Jörg Maier", ["Bremen", "Nacht"], "editor", "tr", "j@example.com"],
  );
});

test("an imported user signs in with the returned password", async () => {
  const [{ username, temporaryPassword }] = (
    await applyList(`username,name\n${createUsername()},Ana`)
  ).created;
  const { status } = await server.signedOut.post("/auth/login", {
    username,
    password: temporaryPassword,
  });
  assert.equal(status, 200);
});

test("the result holds no password hash", async () => {
  assert.doesNotMatch(
    JSON.stringify(await applyList(`username,name\n${createUsername()},Ana`)),
    /argon2/,
  );
});

test("applying reports progress to the admin's socket", async () => {
  const client = await admin.connectSocket();
  await applyList(`username,name\n${createUsername()},Ana`);
  assert.deepEqual(await client.waitForEvent("passwords.progress"), {
    completedCount: 1,
    totalCount: 1,
  });
});

test("repeating an import changes nothing", async () => {
  const list = `username,name,groups,language\n${createUsername()},Ana,Paint shop,DE`;
  const readUsers = () => server.database.queryRows("SELECT * FROM users ORDER BY id");
  await applyList(list);
  const users = await readUsers();
  assert.equal((await applyList(list)).unchanged.length, 1);
  assert.deepEqual(await readUsers(), users);
});

test("the same import twice at once creates each person once", async () => {
  const list = `username,name,groups\n${createUsername()},Ana,Canteen`;
  const results = await Promise.all([applyList(list), applyList(list)]);
  assert.deepEqual(results.map(({ created }) => created.length).sort(), [0, 1]);
});

test("an import whose client disconnects during hashing creates nobody", async () => {
  const rows = Array.from({ length: 81 }, () => `${createUsername()},Ana`);
  const list = ["username,name", ...rows].join("\n");
  const controller = new AbortController();
  (await admin.connectSocket()).socket.once("passwords.progress", () => controller.abort());
  await assert.rejects(
    fetch(`${server.url}/users/import?apply=true`, {
      method: "POST",
      headers: { Authorization: `Bearer ${admin.token}` },
      body: createFileForm("staff.csv", list),
      signal: controller.signal,
    }),
  );
  assert.equal((await applyList(list)).created.length, rows.length);
});

test("an import leaves a deactivated person deactivated", async () => {
  const { id, username } = await server.createUser();
  await admin.patch(`/users/${id}`, { status: "deactivated" });
  await applyList(`username,name\n${username},Ana Neu`);
  assert.equal((await findUser(username)).status, "deactivated");
});

test("one bad row keeps the good rows from being imported", async () => {
  const username = createUsername();
  const { code } = await applyList(`username,name,role\n${username},Ana,editor\nben,Ben,boss`);
  assert.deepEqual([code, await findUser(username)], ["import_has_problems", undefined]);
});

test("missing columns and empty cells keep the stored values", async () => {
  const groupIds = [(await server.createGroup()).id];
  const { temporaryPassword, ...user } = await createAccount(admin, {
    role: "editor",
    preferredLanguage: "pl",
    email: "ana@example.com",
    groupIds,
  });
  await applyList(`username,name,role\n${user.username.toUpperCase()},Ana Neu,`);
  assert.deepEqual(await findUser(user.username), { ...user, displayName: "Ana Neu" });
});

test("the groups cell replaces a person's groups", async () => {
  const oldGroup = await server.createGroup();
  await server.createGroup("Sales, North");
  const { username } = await server.createUser({ groupIds: [oldGroup.id] });
  await applyList(`username;groups\n${username};sales, north`);
  assert.deepEqual((await findUser(username)).groupNames, ["Sales, North"]);
});

test("spellings of one group name make one group", async () => {
  const list = "username,name,groups\na,A,Lab\nb,B, LAB \nc,C,Lab.\nd,D,Ｌａｂ";
  assert.deepEqual((await previewList(list)).newGroupNames, ["Lab"]);
});

test("the preview gives the previous value of each change", async () => {
  const { username } = await server.createUser();
  const { updated } = await previewList(`username,name,role\n${username},Test Person,editor`);
  assert.deepEqual(updated[0].previous, { role: "employee" });
});

test("a corrected mapping can take groups from several columns", async () => {
  const { created } = await previewList("No,Who,Site,Born,Shift\n7,Ana,Kiel,1990,Early", {
    mapping: "username,displayName,groups,,groups",
  });
  assert.deepEqual(created[0].groupNames, ["Kiel", "Early"]);
});

const createSheet = (...cells) =>
  createWorkbook({ Staff: [["Username", "Name", "Groups"], cells] });

for (const [description, content, row, code] of [
  ["no username column", "name,role\nAna,editor", null, "column_missing"],
  ["only a first name column", "username,first name\nana,Ana", null, "column_missing"],
  ["two name columns", "username,name,name\nana,Ana,Pop", null, "column_repeated"],
  ["an empty username", "username,name\n,Ana", 2, "required"],
  ["a total row", "Staff\n\nusername,name\nana,Ana\nTotal,", 5, "required"],
  ["a username twice", "username,name\nana,Ana\nANA,Anna", 3, "duplicate_username"],
  ["an unknown role", "username,name,role\nana,Ana,boss", 2, "unknown_role"],
  ["a country for a language", "username,name,language\nana,Ana,UA", 2, "unknown_language"],
  ["a bad e-mail address", "username,name,email\nana,Ana,ana@", 2, "invalid_value"],
  ["a long name", `username,name\nana,${"a".repeat(101)}`, 2, "too_long"],
  ["an unquoted comma", "username,name,groups\nana,Pop, Ana,Kiel", 2, "cell_count"],
  ["a replacement character", "username,name\nana,J\uFFFDrg", 2, "damaged_text"],
  ["a username that lost its zeros", "username,name\n923,Ana", 2, "leading_zeros"],
  ["a username in scientific notation", "username;name\n1,23E+11;Ana", 2, "converted_value"],
  ["the importing admin's demotion", "username,role\na.admin,editor", 2, "own_role"],
  ["a date cell", createSheet(createDateCell(46_000), "Ana"), 2, "converted_value"],
  [
    "zeros that are only a format",
    createSheet(createZeroPaddedCell(55), "Ana"),
    2,
    "converted_value",
  ],
  ["an error cell", createSheet("ana", "Ana", createErrorCell("#N/A")), 2, "error_value"],
]) {
  test(`${description} is reported as ${code}`, async () => {
    const { problems } = await previewList(content);
    assert.deepEqual(
      problems.map((problem) => [problem.row, problem.code]),
      [[row, code]],
    );
  });
}

test("a file that is not UTF-8 gets 400 with the cause", async () => {
  const { status, body } = await postStaffList(
    admin,
    Buffer.from("username,name\nj,Jörg", "latin1"),
  );
  assert.deepEqual([status, body.code], [400, "import_encoding"]);
});

test("a file above 10 MB gets 413", async () => {
  assert.equal((await postStaffList(admin, Buffer.alloc(10 * 1024 * 1024 + 1, "a"))).status, 413);
});

test("a request without a file gets 400", async () => {
  assert.equal((await admin.post("/users/import", {})).body.fields.file.code, "required");
});

test("the filled-in template is read without a correction", async () => {
  const template = (await admin.get("/users/template.csv")).body;
  const { columns } = await previewList(`${template}ana,Ana,Kiel,editor,de,ana@example.com`);
  assert.deepEqual(
    columns.map(({ field }) => field),
    ["username", "displayName", "groups", "role", "preferredLanguage", "email"],
  );
});

for (const [seed, preferredLanguage] of ["en", "de"].entries()) {
  test(`an export for the language ${preferredLanguage} imports back unchanged`, async () => {
    const unit = fc.constantFrom(..."aÖ0,;|\"'=-@# ");
    const texts = fc.sample(fc.string({ unit, maxLength: 6 }), { seed, numRuns: 15 });
    const groupIds = [];
    for (const [index, text] of texts.entries()) {
      const name = `${text}${seed}${index}`;
      groupIds.push((await admin.create("/groups", { name })).id);
      await server.createUser({
        username: name.trim(),
        displayName: name,
        groupIds: groupIds.slice(-2),
      });
    }
    await admin.patch("/me", { preferredLanguage });
    const { unchanged } = await previewList((await admin.get("/users/export.csv")).body);
    assert.equal(unchanged.length, (await admin.get("/users")).body.totalCount);
  });
}
