import { randomUUID } from "node:crypto";
import { createFileForm } from "../../../../dev/apiClient.js";

const createAdminRow = (route, adminStatus, prepare) => ({
  route,
  expected: [401, 403, 403, 403, adminStatus],
  prepare,
});

export default [
  { route: "GET /groups", expected: [401, 403, 403, 200, 200] },
  {
    route: "GET /groups/:id",
    expected: [401, 403, 403, 200, 200],
    prepare: ({ group }) => ({ path: `/groups/${group.id}` }),
  },
  createAdminRow("GET /groups/adoption", 200),
  createAdminRow("POST /groups", 201, () => ({ body: { name: randomUUID() } })),
  createAdminRow("PATCH /groups/:id", 200, async ({ server }) => ({
    path: `/groups/${(await server.createGroup()).id}`,
    body: { name: randomUUID(), memberIds: [] },
  })),
  createAdminRow("DELETE /groups/:id", 204, async ({ server }) => ({
    path: `/groups/${(await server.createGroup()).id}`,
  })),
  createAdminRow("GET /users", 200),
  createAdminRow("GET /users/ids", 200),
  createAdminRow("GET /users/export.csv", 200),
  createAdminRow("GET /users/template.csv", 200),
  createAdminRow("GET /users/:id", 200, ({ employee }) => ({ path: `/users/${employee.id}` })),
  createAdminRow("POST /users", 201, () => ({
    body: { username: randomUUID(), displayName: "New Person" },
  })),
  createAdminRow("PATCH /users", 204, async ({ server }) => ({
    body: { userIds: [(await server.createUser()).id], role: "editor" },
  })),
  createAdminRow("PATCH /users/:id", 200, async ({ server }) => ({
    path: `/users/${(await server.createUser()).id}`,
    body: { displayName: "Renamed Person", role: "editor" },
  })),
  createAdminRow("POST /users/:id/password-reset", 200, async ({ server }) => ({
    path: `/users/${(await server.createUser()).id}/password-reset`,
  })),
  createAdminRow("POST /users/welcome-letters", 200, () => ({ body: { userIds: [] } })),
  createAdminRow("POST /users/import", 200, () => ({
    body: createFileForm("staff.csv", "username,name\nana,Ana"),
  })),
  createAdminRow("GET /company", 200),
  createAdminRow("GET /company/time-zones", 200),
  createAdminRow("PATCH /company", 200, () => ({ body: { name: "Acme" } })),
  createAdminRow("GET /audit-entries", 200),
];
