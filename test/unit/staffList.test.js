import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { joinGroupNames, splitGroupNames } from "../../server/admin/staffList/cells.js";
import { readTable } from "../../server/admin/staffList/readTable.js";
import { createWorkbook } from "../server/admin/fixtures.js";

const HEADER = ["Username", "Display name"];
const PERSON = ["00417", "Test, Zwei"];

const readList = (content, options) =>
  readTable(Buffer.from(content), { encoding: "utf-8", hasHeader: true, ...options });

/** Returns `[username, displayName]` for each row. */
async function readPeople(content, options) {
  const { columns, rows } = await readList(content, options);
  const indexes = ["username", "displayName"].map((name) =>
    columns.findIndex(({ field }) => field === name),
  );
  return rows.map(({ cells }) => indexes.map((index) => cells[index]));
}

for (const [description, content] of Object.entries({
  "a byte-order mark": '\uFEFFusername,displayName\n00417,"Test, Zwei"',
  "semicolons, CRLF and a last line of ;": 'username;name\r\n00417;"Test, Zwei"\r\n;',
  "a title, an empty row and capitals": "Staff, May\n\nUSERNAME;DISPLAY NAME\n00417;Test, Zwei\n",
  "a title that starts like a header": 'Team:,Kiel\nusername,name\n00417,"Test, Zwei"',
  "tabs and CR": "user_name\tfull_name\r00417\tTest, Zwei\r",
  "a separator line": "sep=;\nBenutzername;Anzeigename\n00417;Test, Zwei",
  "spaces after the commas": 'username, name\n00417, "Test, Zwei"',
  "other columns in another order": 'Name,Born,Login\n"Test, Zwei",1990,00417',
  "a repeated header and a ruled line": 'username,name\n---,---\n00417,"Test, Zwei"\nusername,name',
  "workbook format": createWorkbook({ Staff: [["Staff"], [], HEADER, PERSON] }),
  "a sheet of notes first": createWorkbook({ Notes: [["Read"], ["me"]], Staff: [HEADER, PERSON] }),
})) {
  test(`a list with ${description} reads like the clean file`, async () => {
    assert.deepEqual(await readPeople(content), [PERSON]);
  });
}

for (const [encoding, content] of Object.entries({
  "windows-1252": Buffer.from("username,name\n1,J\xF6rg \x8Aimek", "latin1"),
  "utf-16le": Buffer.from("\uFEFFusername\tname\n1\tJörg Šimek", "utf16le"),
})) {
  test(`a list in ${encoding} is refused as UTF-8`, async () => {
    await assert.rejects(readList(content), { code: "import_encoding" });
  });

  test(`a list in ${encoding} is read once the encoding is named`, async () => {
    assert.deepEqual(await readPeople(content, { encoding }), [["1", "Jörg Šimek"]]);
  });
}

test("without a header, the first row is a person", async () => {
  const options = { hasHeader: false, mapping: ["username", "displayName"] };
  assert.deepEqual(await readPeople('00417,"Test, Zwei"', options), [PERSON]);
});

test("two sheets of people need a choice", async () => {
  const { problems } = await readList(
    createWorkbook({ Kiel: [HEADER, PERSON], Ulm: [HEADER, PERSON] }),
  );
  assert.deepEqual(
    problems.map(({ code }) => code),
    ["sheet_ambiguous"],
  );
});

test("the chosen sheet is read", async () => {
  const workbook = createWorkbook({ Kiel: [HEADER, PERSON], Ulm: [HEADER, [12345, "Ana"]] });
  assert.deepEqual(await readPeople(workbook, { sheet: "Ulm" }), [["12345", "Ana"]]);
});

test("an unclosed quote is reported with its row", async () => {
  await assert.rejects(readList('username,name\n1,Ana\n2,"Ben\n3,Cem'), {
    code: "import_quotes",
    details: { row: 3 },
  });
});

for (const [description, createContent, code] of [
  ["an empty file", () => "", "import_empty"],
  ["a header alone", () => "username,name\n", "import_empty"],
  ["an .xls workbook", () => Buffer.from("d0cf11e0a1b11ae1", "hex"), "import_unreadable"],
  [
    "a truncated workbook",
    () => createWorkbook({ Staff: [HEADER] }).subarray(0, 200),
    "import_unreadable",
  ],
  [
    "a list of 25,001 people",
    () => `username,name\n${"1,Ana\n".repeat(25_001)}`,
    "import_too_large",
  ],
  [
    "a workbook that unpacks to over 100 MB",
    () =>
      createWorkbook({ Staff: [HEADER, PERSON] }, { "padding.xml": new Uint8Array(101 * 2 ** 20) }),
    "import_too_large",
  ],
]) {
  test(`${description} is refused as ${code}`, async () => {
    await assert.rejects(readList(createContent()), { code });
  });
}

test("joined group names split into the same names", () => {
  const name = fc.string({ unit: fc.constantFrom(...'aÖ1,;|"'), minLength: 1 });
  const property = fc.property(fc.array(name), (names) => {
    assert.deepEqual(splitGroupNames(joinGroupNames(names)), names);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
