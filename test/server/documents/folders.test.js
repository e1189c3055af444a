import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { MAX_FOLDER_COUNT, MAX_FOLDER_DEPTH } from "../../../common/documents.js";
import { getStatus, listIds } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { createDocument, createFolder, createLibrary, createSubfolder } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

/** Nests subfolders under the top-level `folder` and returns the one at `depth`. */
async function createNestedFolders(editor, folder, depth) {
  let deepestFolder = folder;
  for (let level = 1; level < depth; level += 1) {
    deepestFolder = await createSubfolder(editor, deepestFolder);
  }
  return deepestFolder;
}

/** A subfolder whose creator has since left the group of its parent. */
async function createSubfolderOfFormerMember() {
  const { group, editor, folder } = await createLibrary(server);
  const formerMember = await server.createUser({ role: "editor", groupIds: [group.id] });
  const subfolder = await createSubfolder(formerMember, folder);
  await server.database.queryRows(
    "DELETE FROM group_members WHERE user_id = $1 AND group_id = $2",
    [formerMember.id, group.id],
  );
  return { editor, formerMember, subfolder };
}

test("a subfolder without an audience is shared like its parent", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const subfolder = await createSubfolder(editor, folder);
  assert.deepEqual(await listIds(employee, `/folders?folderId=${folder.id}`), [subfolder.id]);
});

test("a top-level folder without an audience is visible to its creator only", async () => {
  const { editor, employee } = await createLibrary(server);
  const folder = await editor.create("/folders", { name: "Drafts" });
  assert.equal(await getStatus(editor, `/folders/${folder.id}`), 200);
  assert.equal(await getStatus(employee, `/folders/${folder.id}`), 404);
});

test("a folder is visible exactly to those who are in the audience of each ancestor", async () => {
  const editor = await server.createUser({ role: "editor" });
  const groupIds = [(await server.createGroup()).id, (await server.createGroup()).id];
  const audiences = fc.array(fc.subarray([...groupIds, server.everyoneGroupId]), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.asyncProperty(audiences, fc.subarray(groupIds), async (path, memberships) => {
    const reader = await server.createUser({ groupIds: memberships });
    let folder = { id: null };
    for (const audienceGroupIds of path) {
      folder = await createSubfolder(editor, folder, { audienceGroupIds });
    }
    const isMember = (id) => id === server.everyoneGroupId || memberships.includes(id);
    const expectedStatus = path.every((audience) => audience.some(isMember)) ? 200 : 404;
    assert.equal(await getStatus(reader, `/folders/${folder.id}`), expectedStatus);
  });
  await fc.assert(property, { seed: 8, numRuns: 40 });
});

test("a creator who leaves the parent's audience loses the files of others", async () => {
  const { editor, formerMember, subfolder } = await createSubfolderOfFormerMember();
  await createDocument(editor, subfolder);
  assert.deepEqual(await listIds(formerMember, `/documents?folderId=${subfolder.id}`), []);
});

test("a creator who leaves the parent's audience cannot move the folder out", async () => {
  const { formerMember, subfolder } = await createSubfolderOfFormerMember();
  const changes = { parentId: null, allowWiderAudience: true };
  assert.equal((await formerMember.patch(`/folders/${subfolder.id}`, changes)).status, 403);
});

test("a new audience applies to the files of subfolders at once", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const document = await createDocument(editor, await createSubfolder(editor, folder));
  await editor.patch(`/folders/${folder.id}`, { audienceGroupIds: [] });
  assert.equal(await getStatus(employee, `/media/${document.mediaId}`), 404);
});

test("a null audience removes a subfolder's restriction", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const subfolder = await createSubfolder(editor, folder, { audienceGroupIds: [] });
  await editor.patch(`/folders/${subfolder.id}`, { audienceGroupIds: null });
  assert.equal(await getStatus(employee, `/folders/${subfolder.id}`), 200);
});

test("an unknown group is refused", async () => {
  const { editor, folder } = await createLibrary(server);
  const { body } = await editor.patch(`/folders/${folder.id}`, {
    audienceGroupIds: [randomUUID()],
  });
  assert.equal(body.fields.audienceGroupIds.code, "invalid");
});

test("a folder cannot be moved into its own subfolder", async () => {
  const { editor, folder } = await createLibrary(server);
  const descendant = await createNestedFolders(editor, folder, 3);
  const { body } = await editor.patch(`/folders/${folder.id}`, { parentId: descendant.id });
  assert.equal(body.code, "folder_cycle");
});

test("of two concurrent moves into each other, one is refused", async () => {
  const { group, editor, folder } = await createLibrary(server);
  const otherFolder = await createFolder(editor, [group]);
  const responses = await Promise.all([
    editor.patch(`/folders/${folder.id}`, { parentId: otherFolder.id }),
    editor.patch(`/folders/${otherFolder.id}`, { parentId: folder.id }),
  ]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
});

test("a move that adds readers is refused with their count", async () => {
  const { editor, folder } = await createLibrary(server);
  const subfolder = await createSubfolder(editor, await createFolder(editor, []));
  const { body } = await editor.patch(`/folders/${subfolder.id}`, { parentId: folder.id });
  assert.deepEqual([body.code, body.count], ["audience_widens", 1]);
});

test("a confirmed move takes the descendants to the new audience", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const subfolder = await createSubfolder(editor, await createFolder(editor, []));
  const descendant = await createSubfolder(editor, subfolder);
  await editor.patch(`/folders/${subfolder.id}`, { parentId: folder.id, allowWiderAudience: true });
  const { body } = await employee.get(`/folders/${descendant.id}`);
  assert.deepEqual(body.pathIds, [folder.id, subfolder.id, descendant.id]);
});

test("a folder cannot be created below the depth limit", async () => {
  const { editor, folder } = await createLibrary(server);
  const deepestFolder = await createNestedFolders(editor, folder, MAX_FOLDER_DEPTH);
  const { body } = await editor.post("/folders", { name: "Deep", parentId: deepestFolder.id });
  assert.equal(body.code, "folder_too_deep");
});

test("a move cannot push subfolders below the depth limit", async () => {
  const { group, editor, folder } = await createLibrary(server);
  const target = await createNestedFolders(editor, folder, MAX_FOLDER_DEPTH - 1);
  const movedFolder = await createFolder(editor, [group]);
  await createSubfolder(editor, movedFolder);
  const { body } = await editor.patch(`/folders/${movedFolder.id}`, { parentId: target.id });
  assert.equal(body.code, "folder_too_deep");
});

test("a reader's open app is told to refetch after a rename", async () => {
  const { editor, employee, folder } = await createLibrary(server);
  const socket = await employee.connectSocket();
  await editor.patch(`/folders/${folder.id}`, { name: "Health and safety" });
  assert.deepEqual(await socket.waitForEvent("changed"), { queryKey: ["documents"] });
});

test("no folder can be created beyond the count limit", async (context) => {
  const { editor } = await createLibrary(server);
  context.after(() =>
    server.database.queryRows("DELETE FROM folders WHERE created_by = $1", [editor.id]),
  );
  await server.database.queryRows(
    `INSERT INTO folders (id, path_ids, name, audience_group_ids, created_by)
     SELECT id, ARRAY[id], 'Folder', '{}', $1
     FROM (SELECT gen_random_uuid() AS id FROM generate_series(1, $2)) ids`,
    [editor.id, MAX_FOLDER_COUNT],
  );
  assert.equal((await editor.post("/folders", { name: "More" })).body.code, "folder_limit_reached");
});
