import { notifyUsers } from "../../../server/notifications/notify.js";

export function createNotification(server, user, overrides = {}) {
  return server.database.runTransaction((transaction) =>
    notifyUsers(transaction, server.services.realtime, {
      userIds: [user.id],
      kind: "passwordReset",
      target: { type: "user", id: user.id },
      ...overrides,
    }),
  );
}
