import { createGroupChat, getMessagePath, sendMessage } from "../../chats/fixtures.js";

/** A row for a group of the employee, who is its admin and wrote its one message, and the editor. */
function createGroupRow(route, expected, body) {
  return {
    route,
    expected,
    async prepare({ server, employee, editor }) {
      const member = await server.createUser();
      const chat = await createGroupChat(employee, [editor, member]);
      const message = await sendMessage(employee, chat);
      const path = route
        .split(" ")[1]
        .replace("/chats/:id/messages/:messageId", getMessagePath(message))
        .replace(":id", chat.id)
        .replace(":userId", member.id);
      return { path, body };
    },
  };
}

const expectMembers = (status) => [401, 404, status, status, 404];
const expectOwner = (status) => [401, 404, status, 403, 404];

export default [
  { route: "GET /chats", expected: [401, 200, 200, 200, 200] },
  {
    route: "POST /chats",
    expected: [401, 201, 201, 201, 201],
    prepare: ({ employee }) => ({ body: { kind: "group", memberIds: [employee.id] } }),
  },
  createGroupRow("GET /chats/:id", expectMembers(200)),
  createGroupRow("PATCH /chats/:id", expectOwner(200), { title: "Day shift" }),
  createGroupRow("PUT /chats/:id/read", expectMembers(204), { seq: 1 }),
  createGroupRow("PUT /chats/:id/mute", expectMembers(204)),
  createGroupRow("DELETE /chats/:id/mute", expectMembers(204)),
  createGroupRow("GET /chats/:id/media", expectMembers(200)),
  createGroupRow("GET /chats/:id/members", expectMembers(200)),
  createGroupRow("POST /chats/:id/members", expectOwner(204), { memberIds: [] }),
  createGroupRow("PATCH /chats/:id/members/:userId", expectOwner(204), { isAdmin: true }),
  createGroupRow("DELETE /chats/:id/members/:userId", expectOwner(204)),
  createGroupRow("GET /chats/:id/messages", expectMembers(200)),
  createGroupRow("POST /chats/:id/messages", expectMembers(201), { text: "Hello" }),
  createGroupRow("GET /chats/:id/messages/:messageId", expectMembers(200)),
  createGroupRow("PATCH /chats/:id/messages/:messageId", expectOwner(200), { text: "Edited" }),
  createGroupRow("DELETE /chats/:id/messages/:messageId", expectOwner(204)),
  createGroupRow("GET /chats/:id/messages/:messageId/readers", expectMembers(200)),
  createGroupRow("PUT /chats/:id/messages/:messageId/reaction", expectMembers(200), {
    emoji: "👍",
  }),
  createGroupRow("DELETE /chats/:id/messages/:messageId/reaction", expectMembers(200)),
];
