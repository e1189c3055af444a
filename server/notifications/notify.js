import { insertNotifications } from "./queries.js";

/**
 * Adds a notification to the inbox of each of `userIds` who can see its source, and emits it on
 * commit. The actor is skipped, and so is anyone already notified of the same kind, source and
 * occurrence.
 *
 * `notification` is `{ userIds, kind, target, source?, occurrence?, actorId?, title? }`. `target`
 * is the `{ type, id }` that it opens; `source`, by default the target, is the entity that caused
 * it. `title` names the target and never holds message text, which could be withdrawn later.
 */
export async function notifyUsers(transaction, realtime, notification) {
  if (notification.userIds.length === 0) return;
  const rows = await insertNotifications(transaction, notification);
  transaction.afterCommit(() => {
    for (const row of rows) {
      const event = row.kind === "mention" ? "mention" : "notification";
      realtime.emit({ userIds: [row.userId] }, event, row);
    }
  });
}
