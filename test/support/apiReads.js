import assert from "node:assert/strict";

export async function getStatus(user, path) {
  return (await user.get(path)).status;
}

async function fetchPage(user, path) {
  const { status, body } = await user.get(path);
  assert.equal(status, 200, `GET ${path}`);
  return body;
}

/** The items of the first page at `path`. */
export async function listItems(user, path) {
  return (await fetchPage(user, path)).items;
}

/** The ids of the first page at `path`. */
export async function listIds(user, path) {
  return (await listItems(user, path)).map((item) => item.id);
}

/** One array of items for each page at `path`. */
export async function listPages(user, path) {
  const separator = path.includes("?") ? "&" : "?";
  const pages = [];
  let cursor = "";
  while (cursor !== null) {
    const { items, next } = await fetchPage(user, `${path}${separator}after=${cursor}`);
    pages.push(items);
    cursor = next;
  }
  return pages;
}

export async function listAllItems(user, path) {
  return (await listPages(user, path)).flat();
}
