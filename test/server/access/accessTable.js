import { readdir } from "node:fs/promises";

const ROUTES_DIRECTORY = new URL("routes/", import.meta.url);

/**
 * The order of a row's `expected` statuses. The employee and the editor are in the fixture's
 * group; the outsider and the admin are not.
 */
export const ACTOR_NAMES = ["signedOut", "outsider", "employee", "editor", "admin"];

/**
 * The rows of every file in routes/. A row is `{ route, expected, prepare? }`.
 * `prepare({ ...fixture, actor })` runs once per actor, creates what the request needs and returns
 * `{ path?, body?, client? }` for a valid request.
 */
export const ACCESS_ROWS = [];
for (const fileName of await readdir(ROUTES_DIRECTORY)) {
  ACCESS_ROWS.push(...(await import(new URL(fileName, ROUTES_DIRECTORY))).default);
}

export async function createAccessFixture(server) {
  const group = await server.createGroup();
  return {
    server,
    group,
    signedOut: server.signedOut,
    outsider: await server.createUser(),
    employee: await server.createUser({ groupIds: [group.id] }),
    editor: await server.createUser({ role: "editor", groupIds: [group.id] }),
    admin: await server.createUser({ role: "admin" }),
  };
}

export async function prepareRequest(row, fixture, actorName) {
  const [method, path] = row.route.split(" ");
  const actor = fixture[actorName];
  return { method, path, client: actor, ...(await row.prepare?.({ ...fixture, actor })) };
}
