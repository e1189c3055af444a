import { createNotification, listNotifications } from "../../notifications/fixtures.js";

export default [
  { route: "GET /notifications", expected: [401, 200, 200, 200, 200] },
  { route: "GET /notifications/settings", expected: [401, 200, 200, 200, 200] },
  {
    route: "PUT /notifications/settings",
    expected: [401, 200, 200, 200, 200],
    prepare: () => ({
      body: {
        isEnabled: true,
        mutedCategories: ["cards"],
        quietHours: { start: "22:00", end: "06:00" },
      },
    }),
  },
  { route: "PUT /notifications/read", expected: [401, 204, 204, 204, 204] },
  {
    route: "PUT /notifications/:id/read",
    expected: [401, 404, 204, 404, 404],
    async prepare({ server, employee }) {
      await createNotification(server, employee);
      const [notification] = await listNotifications(employee);
      return { path: `/notifications/${notification.id}/read` };
    },
  },
];
