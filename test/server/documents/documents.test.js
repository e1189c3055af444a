import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { getStatus, listAllItems, listIds } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { createPdf } from "../media/fixtures.js";
import {
  createDocument,
  createFolder,
  createLibrary,
  createSubfolder,
  createVersion,
  insertDocumentCopies,
} from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

async function listAllTitles(user, path) {
  return (await listAllItems(user, `${path}&limit=100`)).map(({ title }) => title);
}

test("the list shows a file under its own name", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  await createDocument(editor, folder, { name: "Prüfplan Łódź.pdf", content: createPdf() });
  const titles = await listAllTitles(employee, `/documents?folderId=${folder.id}`);
  assert.deepEqual(titles, ["Prüfplan Łódź.pdf"]);
});

for (const search of ["prufplan", "LODZ", "fpla", "łódź prüf"]) {
  test(`searching for "${search}" finds "Prüfplan Łódź"`, async () => {
    const { editor, employee, folder } = await createLibrary(server);
    const document = await createDocument(editor, folder, { name: "Prüfplan Łódź.txt" });
    await createDocument(editor, folder, { name: "Menu.txt" });
    assert.deepEqual(await listIds(employee, `/documents?q=${search}`), [document.id]);
  });
}

test("a percent sign in a search is not a wildcard", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder, { name: "100% cotton.txt" });
  await createDocument(editor, folder);
  assert.deepEqual(await listIds(editor, "/documents?q=%25"), [document.id]);
});

test("the list filters by kind", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder, { name: "a.pdf", content: createPdf() });
  await createDocument(editor, folder);
  assert.deepEqual(await listIds(editor, "/documents?kind=pdf"), [document.id]);
});

test("a folder of 5,000 files pages to its end in natural order", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder, { name: "Report 0.txt" });
  await insertDocumentCopies(server.database, document, 4999);
  const expectedTitles = Array.from({ length: 5000 }, (_, index) => `Report ${index}.txt`);
  assert.deepEqual(
    await listAllTitles(employee, `/documents?folderId=${folder.id}`),
    expectedTitles,
  );
});

test("files with the same timestamp appear once each when sorted by update", async () => {
  const { editor, folder } = await createLibrary(server);
  await insertDocumentCopies(server.database, await createDocument(editor, folder), 249);
  const titles = await listAllTitles(editor, "/documents?sort=updated");
  assert.deepEqual([titles.length, new Set(titles).size], [250, 250]);
});

test("the folder contents equal the first page of each visible folder", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  await insertDocumentCopies(server.database, await createDocument(editor, folder), 120);
  await createDocument(editor, await createSubfolder(editor, folder, { audienceGroupIds: [] }));
  const firstPage = (await employee.get(`/documents?folderId=${folder.id}&limit=100`)).body;
  const { body } = await employee.get("/folder-contents");
  assert.deepEqual(body.folders, [{ id: folder.id, ...firstPage }]);
});

test("the folder contents omit a folder that their limit would cut short", async () => {
  const { editor, folder } = await createLibrary(server);
  for (let index = 0; index < 12; index += 1) {
    const document = await createDocument(editor, await createSubfolder(editor, folder));
    await insertDocumentCopies(server.database, document, 89);
  }
  const { body } = await editor.get("/folder-contents");
  assert.deepEqual(
    body.folders.map(({ items }) => items.length),
    [0, ...Array(11).fill(90)],
  );
});

test("a title of 255 emoji sequences is accepted", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder);
  const title = "👨‍👩‍👧‍👦".repeat(255);
  assert.equal((await editor.patch(`/documents/${document.id}`, { title })).body.title, title);
});

test("a repeated create stores one document", async () => {
  const { editor, folder } = await createLibrary(server);
  const file = await editor.uploadFile("plan.txt", "Plan");
  const input = { id: randomUUID(), folderId: folder.id, mediaId: file.id };
  await Promise.all([editor.create("/documents", input), editor.create("/documents", input)]);
  assert.deepEqual(await listIds(editor, "/documents"), [input.id]);
});

test("a file that the editor cannot read cannot become a document", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const file = await employee.uploadFile("private.txt", "Private");
  const { body } = await editor.post("/documents", { folderId: folder.id, mediaId: file.id });
  assert.equal(body.fields.mediaId.code, "file_unavailable");
});

test("a move that adds no readers needs no confirmation", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder);
  const subfolder = await createSubfolder(editor, folder);
  const { body } = await editor.patch(`/documents/${document.id}`, { folderId: subfolder.id });
  assert.equal(body.folderId, subfolder.id);
});

test("a move that adds readers is refused without confirmation", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, await createFolder(editor, []));
  const { body } = await editor.patch(`/documents/${document.id}`, { folderId: folder.id });
  assert.equal(body.code, "audience_widens");
});

test("a replacement keeps the earlier version readable", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder, { content: "First" });
  await createVersion(editor, document);
  const [, earlierVersion] = (await employee.get(`/documents/${document.id}/versions`)).body.items;
  assert.equal(String((await employee.get(`/media/${earlierVersion.mediaId}`)).body), "First");
});

test("a replacement of another type changes the extension in the title", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder, { name: "Shift plan.txt" });
  await createVersion(editor, document, { name: "scan.pdf", content: createPdf() });
  assert.equal((await editor.get(`/documents/${document.id}`)).body.title, "Shift plan.pdf");
});

test("concurrent replacements get consecutive numbers", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder);
  const versions = await Promise.all([1, 2, 3].map(() => createVersion(editor, document)));
  assert.deepEqual(versions.map(({ version }) => version).sort(), [2, 3, 4]);
});

test("a repeated change of mediaId adds one version", async () => {
  const { editor, folder } = await createLibrary(server);
  const path = `/documents/${(await createDocument(editor, folder)).id}`;
  const file = await editor.uploadFile("new.txt", "New");
  await editor.patch(path, { mediaId: file.id });
  assert.equal((await editor.patch(path, { mediaId: file.id })).body.version, 2);
});

test("the file of a deleted version is no longer readable", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder);
  const mistakenVersion = await createVersion(editor, document);
  await createVersion(editor, document);
  await editor.delete(`/documents/${document.id}/versions/${mistakenVersion.id}`);
  assert.equal(await getStatus(employee, `/media/${mistakenVersion.mediaId}`), 404);
});

test("the current version cannot be deleted", async () => {
  const { editor, folder } = await createLibrary(server);
  const document = await createDocument(editor, folder);
  const version = await createVersion(editor, document);
  const { body } = await editor.delete(`/documents/${document.id}/versions/${version.id}`);
  assert.equal(body.code, "version_is_current");
});
