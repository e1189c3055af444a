import { DEFAULT_NOTICE_SETTINGS } from "../../common/notifications.js";

const MAX_UNREAD_COUNT = 100;

const NOTIFICATION_COLUMNS = `
  notification.id, notification.user_id, notification.kind, notification.title,
  notification.created_at, notification.read_at, person_json(actor) AS actor,
  json_build_object('type', target_type, 'id', target_id) AS target,
  json_build_object('type', source_type, 'id', source_id) AS source`;

export function insertNotifications(transaction, notification) {
  const { userIds, kind, target, source = target, occurrence = "", actorId, title } = notification;
  return transaction.queryRows(
    `WITH notification AS (
       INSERT INTO notifications (user_id, kind, target_type, target_id, source_type, source_id,
                                  occurrence, actor_id, title)
       SELECT id, $2, $3, $4, $5, $6, $7, $8, $9 FROM users
       WHERE id = ANY($1) AND id IS DISTINCT FROM $8::uuid AND deactivated_at IS NULL
         AND can_see(id, $5, $6)
       ON CONFLICT DO NOTHING RETURNING *)
     SELECT ${NOTIFICATION_COLUMNS}
     FROM notification LEFT JOIN users actor ON actor.id = notification.actor_id`,
    [userIds, kind, target.type, target.id, source.type, source.id, occurrence, actorId, title],
  );
}

export function listNotifications(database, userId, page) {
  return database.queryRows(
    `SELECT ${NOTIFICATION_COLUMNS}
     FROM visible_notifications($1) notification
     LEFT JOIN users actor ON actor.id = notification.actor_id
     WHERE $2::timestamptz IS NULL OR (notification.created_at, notification.id) < ($2, $3)
     ORDER BY notification.created_at DESC, notification.id DESC LIMIT $4`,
    [userId, ...page.after, page.fetchCount],
  );
}

/** Counts up to MAX_UNREAD_COUNT, since the badge stops at "99+". */
export async function countUnreadNotifications(database, userId) {
  const { count } = await database.queryRow(
    `SELECT count(*)
     FROM (SELECT FROM visible_notifications($1) WHERE read_at IS NULL LIMIT $2) unread`,
    [userId, MAX_UNREAD_COUNT],
  );
  return count;
}

export function markNotificationRead(database, userId, notificationId) {
  return database.queryRow(
    `UPDATE notifications SET read_at = coalesce(read_at, now())
     WHERE user_id = $1 AND id = $2 RETURNING id`,
    [userId, notificationId],
  );
}

/** Marks as read what was created up to `until`, or everything when it is undefined. */
export async function markNotificationsRead(database, userId, until) {
  await database.queryRows(
    `UPDATE notifications SET read_at = now()
     WHERE user_id = $1 AND read_at IS NULL AND ($2::timestamptz IS NULL OR created_at <= $2)`,
    [userId, until],
  );
}

export async function findNoticeSettings(database, userId) {
  const row = await database.queryRow("SELECT settings FROM notice_settings WHERE user_id = $1", [
    userId,
  ]);
  return row?.settings ?? DEFAULT_NOTICE_SETTINGS;
}

export async function saveNoticeSettings(database, userId, settings) {
  await database.queryRows(
    `INSERT INTO notice_settings (user_id, settings) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET settings = excluded.settings`,
    [userId, settings],
  );
}
