import { TEST_PASSWORD } from "../../../support/testPassword.js";

/** A user with the actor's role, for requests that end sessions. */
function createDisposableUser({ server, actor }) {
  return actor.role ? server.createUser({ role: actor.role }) : actor;
}

export default [
  { route: "GET /", expected: [302, 302, 302, 302, 302] },
  { route: "GET /health", expected: [200, 200, 200, 200, 200] },
  {
    route: "POST /auth/login",
    expected: [200, 200, 200, 200, 200],
    prepare: ({ employee }) => ({ body: { username: employee.username, password: TEST_PASSWORD } }),
  },
  { route: "GET /auth/session", expected: [401, 200, 200, 200, 200] },
  {
    route: "POST /auth/password",
    expected: [401, 200, 200, 200, 200],
    prepare: async (fixture) => ({
      client: await createDisposableUser(fixture),
      body: { currentPassword: TEST_PASSWORD, newPassword: "pallet-in-aisle-12" },
    }),
  },
  {
    route: "POST /auth/logout",
    expected: [401, 204, 204, 204, 204],
    prepare: async (fixture) => ({ client: await createDisposableUser(fixture) }),
  },
];
