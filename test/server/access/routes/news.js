import { createChannel, createPost } from "../../news/fixtures.js";

function createGroupChannel({ server, group, editor }) {
  return createChannel(server, { groupIds: [group.id], editorIds: [editor.id] });
}

const prepareChannel = (body) => async (fixture) => ({
  path: `/channels/${(await createGroupChannel(fixture)).id}`,
  body,
});

async function createGroupPost(fixture) {
  return createPost(fixture.editor, await createGroupChannel(fixture), { mustRead: true });
}

/** A row for `route`, whose `:id` is a published must-read post of the fixture's group. */
function createPostRow(route, expected, body) {
  async function prepare(fixture) {
    const post = await createGroupPost(fixture);
    return { path: route.split(" ")[1].replace(":id", post.id), body };
  }
  return { route, expected, prepare };
}

const prepareComment = (body) => async (fixture) => {
  const commentsPath = `/news/${(await createGroupPost(fixture)).id}/comments`;
  const comment = await fixture.employee.create(commentsPath, { text: "Thanks" });
  return { path: `${commentsPath}/${comment.id}`, body };
};

export default [
  { route: "GET /news", expected: [401, 200, 200, 200, 200] },
  {
    route: "GET /news",
    expected: [401, 403, 403, 200, 200],
    prepare: () => ({ path: "/news?state=draft" }),
  },
  {
    route: "POST /news",
    expected: [401, 403, 403, 201, 403],
    async prepare(fixture) {
      return { body: { channelId: (await createGroupChannel(fixture)).id, title: "Title" } };
    },
  },
  {
    route: "PUT /news/:id",
    expected: [401, 403, 403, 200, 404],
    async prepare(fixture) {
      const { id, channelId, version } = await createGroupPost(fixture);
      return { path: `/news/${id}`, body: { channelId, version, title: "Title" } };
    },
  },
  createPostRow("GET /news/:id", [401, 404, 200, 200, 404]),
  createPostRow("PATCH /news/:id", [401, 404, 403, 200, 404], { title: "Title" }),
  createPostRow("DELETE /news/:id", [401, 404, 403, 204, 404]),
  createPostRow("PUT /news/:id/like", [401, 404, 200, 200, 404]),
  createPostRow("DELETE /news/:id/like", [401, 404, 200, 200, 404]),
  createPostRow("GET /news/:id/likes", [401, 404, 200, 200, 404]),
  createPostRow("GET /news/:id/comments", [401, 404, 200, 200, 404]),
  createPostRow("POST /news/:id/comments", [401, 404, 201, 201, 404], { text: "Thanks" }),
  {
    route: "GET /news/:id/comments/:commentId",
    expected: [401, 404, 200, 200, 404],
    prepare: prepareComment(),
  },
  {
    route: "PATCH /news/:id/comments/:commentId",
    expected: [401, 404, 200, 403, 404],
    prepare: prepareComment({ text: "Thank you" }),
  },
  {
    route: "DELETE /news/:id/comments/:commentId",
    expected: [401, 404, 204, 204, 404],
    prepare: prepareComment(),
  },
  createPostRow("PUT /news/:id/open", [401, 404, 204, 204, 404]),
  createPostRow("PUT /news/:id/acknowledgement", [401, 404, 204, 204, 404]),
  createPostRow("GET /news/:id/reach", [401, 404, 403, 200, 404]),
  createPostRow("GET /news/:id/acknowledgements", [401, 404, 403, 200, 404]),
  createPostRow("POST /news/:id/reminders", [401, 404, 403, 201, 404]),
  {
    route: "GET /channels",
    expected: [401, 403, 403, 403, 200],
    prepare: () => ({ path: "/channels?scope=all" }),
  },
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
