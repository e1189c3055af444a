import { buildCardInput, createCard } from "../../cards/fixtures.js";

async function preparePrivateCard({ editor, employee }) {
  return { path: `/cards/${(await createCard(editor, employee)).id}` };
}

export default [
  { route: "GET /cards", expected: [401, 200, 200, 200, 200] },
  {
    route: "POST /cards",
    expected: [401, 201, 201, 201, 201],
    prepare: async ({ server }) => ({ body: buildCardInput(await server.createUser()) }),
  },
  { route: "GET /cards/:id", expected: [401, 404, 200, 200, 404], prepare: preparePrivateCard },
  {
    route: "PATCH /cards/:id",
    expected: [401, 404, 200, 403, 404],
    prepare: async (fixture) => ({
      ...(await preparePrivateCard(fixture)),
      body: { visibility: "private" },
    }),
  },
  { route: "DELETE /cards/:id", expected: [401, 404, 403, 204, 404], prepare: preparePrivateCard },
];
