import { createChannel } from "../../news/fixtures.js";

function createGroupChannel({ server, group, editor }) {
  return createChannel(server, { groupIds: [group.id], editorIds: [editor.id] });
}

const prepareChannel = (body) => async (fixture) => ({
  path: `/channels/${(await createGroupChannel(fixture)).id}`,
  body,
});

export default [
  { route: "GET /channels", expected: [401, 200, 200, 200, 200] },
  { route: "GET /channels/:id", expected: [401, 404, 200, 200, 200], prepare: prepareChannel() },
  {
    route: "POST /channels",
    expected: [401, 403, 403, 403, 201],
    prepare: () => ({ body: { name: "Safety" } }),
  },
  {
    route: "PATCH /channels/:id",
    expected: [401, 403, 403, 403, 200],
    prepare: prepareChannel({ name: "Safety" }),
  },
  { route: "DELETE /channels/:id", expected: [401, 403, 403, 403, 204], prepare: prepareChannel() },
];
