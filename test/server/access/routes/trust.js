import { createCard } from "../../cards/fixtures.js";
import { createReport, deactivateUser } from "../../trust/fixtures.js";

export default [
  { route: "GET /me/export.zip", expected: [401, 200, 200, 200, 200] },
  { route: "GET /reports", expected: [401, 403, 403, 403, 200] },
  {
    route: "POST /reports",
    expected: [401, 404, 201, 201, 404],
    async prepare({ editor, employee }) {
      const card = await createCard(editor, employee);
      return { body: { target: { type: "card", id: card.id } } };
    },
  },
  {
    route: "PATCH /reports/:id",
    expected: [401, 403, 403, 403, 200],
    async prepare({ editor, employee }) {
      const report = await createReport(employee, "card", await createCard(editor, employee));
      return { path: `/reports/${report.id}`, body: { state: "dismissed" } };
    },
  },
  {
    route: "DELETE /users/:id",
    expected: [401, 403, 403, 403, 204],
    async prepare({ server, admin }) {
      const user = await server.createUser();
      await deactivateUser(admin, user);
      return { path: `/users/${user.id}` };
    },
  },
];
