import assert from "node:assert/strict";
import { test } from "node:test";
import { buildFolderTree, listTreeRows } from "../../src/helpers/folderTree.js";

const buildTree = (parentIds) =>
  buildFolderTree(Object.entries(parentIds).map(([id, parentId]) => ({ id, parentId })));
const getIds = (folders) => folders.map((folder) => folder.id);

test("a path runs from the top level to the folder", () => {
  assert.deepEqual(getIds(buildTree({ c: "b", b: "a", a: null }).getPath("c")), ["a", "b", "c"]);
});

test("a folder with an invisible parent is listed at the top level", () => {
  assert.deepEqual(getIds(buildTree({ b: "a" }).getChildren(null)), ["b"]);
});

test("a path ends when the parents form a cycle", () => {
  assert.deepEqual(getIds(buildTree({ a: "b", b: "a" }).getPath("a")), ["b", "a"]);
});

test("only expanded folders show their children", () => {
  const rows = listTreeRows(buildTree({ a: null, b: "a", c: "b", d: null }), {
    expandedIds: ["a"],
  });
  assert.deepEqual(getIds(rows.map((row) => row.folder)), ["a", "b", "d"]);
});
