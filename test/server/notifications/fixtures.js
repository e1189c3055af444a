import { notifyUsers } from "../../../server/notifications/notify.js";
import { listItems } from "../../support/apiReads.js";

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

export const listNotifications = (user) => listItems(user, "/notifications");

export async function listNotificationKinds(user) {
  return (await listNotifications(user)).map((notification) => notification.kind);
}
