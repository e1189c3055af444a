import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { ACCESS_ROWS, ACTOR_NAMES, createAccessFixture, prepareRequest } from "./accessTable.js";

const server = await startTestServer();
const fixture = await createAccessFixture(server);
after(() => server.stop());

test("the access table lists every route of the app", () => {
  const appRoutes = server.app.router.stack
    .filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
  const tableRoutes = new Set(ACCESS_ROWS.map((row) => row.route));
  assert.deepEqual([...tableRoutes].sort(), appRoutes.sort());
});

for (const row of ACCESS_ROWS) {
  test(`${row.route} answers each kind of user with the expected status`, async () => {
    const actual = {};
    const expected = {};
    for (const [index, actorName] of ACTOR_NAMES.entries()) {
      const { client, method, path, body } = await prepareRequest(row, fixture, actorName);
      actual[actorName] = (await client.request(method, path, body)).status;
      expected[actorName] = row.expected[index];
    }
    assert.deepEqual(actual, expected);
  });
}
