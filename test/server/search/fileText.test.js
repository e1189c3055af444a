import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { createWordFile } from "../../../dev/files/word.js";
import { extractText } from "../../../server/search/extraction/extractText.js";
import { startTestServer } from "../../support/testServer.js";
import { createDocument, createLibrary, createVersion } from "../documents/fixtures.js";
import { createPdf } from "../media/fixtures.js";
import { listResultIds, waitForResult } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

const SENTENCE = "Der Feuerlöscher hängt an Tor 3.";

async function writeTemporaryFile(content) {
  const filePath = path.join(server.settings.mediaDirectory, randomUUID());
  await writeFile(filePath, content);
  return filePath;
}

for (const [name, content] of [
  ["rules.pdf", createPdf(SENTENCE)],
  ["rules.docx", createWordFile(SENTENCE)],
  ["utf-8.txt", SENTENCE],
  ["latin-1.txt", Buffer.from(SENTENCE, "latin1")],
]) {
  test(`the text inside ${name} is found`, async () => {
    const { editor, employee, folder } = await createLibrary(server);
    await createDocument(editor, folder, { name, content });
    assert.equal((await waitForResult(employee, "feuerlosch")).snippet, SENTENCE);
  });
}

test("the text inside a file is not found outside its audience", async () => {
  const { editor, folder } = await createLibrary(server);
  await createDocument(editor, folder, { content: "Salaries" });
  await waitForResult(editor, "salaries");
  assert.deepEqual(await listResultIds(await server.createUser({ role: "admin" }), "salaries"), []);
});

test("the snippet comes from the page of the match", async () => {
  const { editor, folder } = await createLibrary(server);
  const pages = [...Array(200).fill("General provisions"), SENTENCE];
  await createDocument(editor, folder, { name: "manual.pdf", content: createPdf(pages) });
  assert.match((await waitForResult(editor, "feuerlosch")).snippet, /^….* Der Feuerlöscher/);
});

test("a new version replaces the searchable text", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder, { content: "Spring" });
  await createVersion(editor, document, { content: "Autumn" });
  await waitForResult(editor, "autumn");
  assert.deepEqual(await listResultIds(editor, "spring"), []);
});

test("a match in the title ranks before a newer match in the text", async () => {
  const { editor, folder } = await createLibrary(server);
  const titleMatch = await createDocument(editor, folder, { name: "Leave.txt", content: "Leave" });
  const textMatch = await createDocument(editor, folder, { content: "Parental leave" });
  await waitForResult(editor, "parental");
  assert.deepEqual(await listResultIds(editor, "leave"), [titleMatch.id, textMatch.id]);
});

test("a file with more distinct words than a tsvector holds is still indexed", async () => {
  const { editor, folder } = await createLibrary(server);
  const words = Array.from({ length: 40_000 }, (_, index) => `інвентаризаційнийномер${index}`);
  const document = await createDocument(editor, folder, { content: words.join(" ") });
  assert.equal((await waitForResult(editor, words[10])).id, document.id);
});

test("extraction reports a damaged file", async () => {
  const { failure } = await extractText(await writeTemporaryFile("%PDF-1.4 damaged"), "pdf");
  assert.equal(failure, "unreadable");
});

test("extraction stops at the time limit", async () => {
  const filePath = await writeTemporaryFile(createPdf());
  assert.equal((await extractText(filePath, "pdf", { timeoutMs: 1 })).failure, "timeout");
});

test("extraction stops at the memory limit", async () => {
  const filePath = await writeTemporaryFile(createPdf(Array(500).fill("Page")));
  assert.equal((await extractText(filePath, "pdf", { maxMemoryMb: 1 })).failure, "memory");
});

test("extraction stops at the length limit", async () => {
  const filePath = await writeTemporaryFile(SENTENCE);
  assert.equal((await extractText(filePath, "text", { maxTextLength: 3 })).text, "Der");
});
