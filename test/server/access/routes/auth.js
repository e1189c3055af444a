import { TEST_PASSWORD } from "../../../support/testPassword.js";
import {
  createEmail,
  createUserWithEmail,
  findSessionId,
  NEW_PASSWORD,
  requestEmailCode,
  requestResetCode,
} from "../../auth/fixtures.js";

/** A user with the actor's role, for requests that end sessions or use up a limit. */
function createDisposableUser({ server, actor }) {
  return actor.role ? server.createUser({ role: actor.role }) : actor;
}

export default [
  { route: "GET /", expected: [302, 302, 302, 302, 302] },
  { route: "GET /health", expected: [200, 200, 200, 200, 200] },
  { route: "GET /config", expected: [200, 200, 200, 200, 200] },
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
      body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
    }),
  },
  {
    route: "POST /auth/logout",
    expected: [401, 204, 204, 204, 204],
    prepare: async (fixture) => ({ client: await createDisposableUser(fixture) }),
  },
  { route: "GET /auth/sessions", expected: [401, 200, 200, 200, 200] },
  {
    route: "DELETE /auth/sessions",
    expected: [401, 204, 204, 204, 204],
    prepare: async (fixture) => ({ client: await createDisposableUser(fixture) }),
  },
  {
    route: "DELETE /auth/sessions/:id",
    expected: [401, 404, 204, 404, 404],
    prepare: async ({ server, employee }) => ({
      path: `/auth/sessions/${await findSessionId(await server.createUserSession(employee))}`,
    }),
  },
  {
    route: "POST /auth/password-reset/confirmation",
    expected: [204, 204, 204, 204, 204],
    prepare: async ({ server }) => {
      const user = await createUserWithEmail(server);
      const code = await requestResetCode(server, user);
      return { body: { username: user.username, code, newPassword: NEW_PASSWORD } };
    },
  },
  // After the row above, because a full malformed-input run exhausts the rate limit that its
  // `prepare` needs.
  {
    route: "POST /auth/password-reset",
    expected: [204, 204, 204, 204, 204],
    prepare: ({ employee }) => ({ body: { username: employee.username } }),
  },
  { route: "GET /me/email", expected: [401, 200, 200, 200, 200] },
  {
    route: "PUT /me/email",
    expected: [401, 200, 200, 200, 200],
    prepare: async (fixture) => ({
      client: await createDisposableUser(fixture),
      body: { email: createEmail(), currentPassword: TEST_PASSWORD },
    }),
  },
  {
    route: "POST /me/email/confirmation",
    expected: [401, 200, 200, 200, 200],
    prepare: async (fixture) => {
      const client = await createDisposableUser(fixture);
      const code = client.token && (await requestEmailCode(fixture.server, client));
      return { client, body: { code } };
    },
  },
  { route: "DELETE /me/email", expected: [401, 200, 200, 200, 200] },
];
