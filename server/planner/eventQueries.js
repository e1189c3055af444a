import { dropOffset } from "../../common/plannerPeriods.js";

// $1 is the viewer's id in every statement that uses these columns.
const LIST_COLUMNS = `
  event.id, author_id, title, description, location, language, all_day, starts_at AS start,
  ends_at AS end, audience_group_ids, revision,
  (SELECT person_json(users) FROM users WHERE users.id = author_id) AS author,
  (SELECT answer FROM event_answers WHERE event_id = event.id AND user_id = $1) AS answer`;

const DETAIL_COLUMNS = `${LIST_COLUMNS},
  (SELECT json_build_object('going', count(*) FILTER (WHERE answer = 'going'),
                            'maybe', count(*) FILTER (WHERE answer = 'maybe'),
                            'notGoing', count(*) FILTER (WHERE answer = 'notGoing'))
   FROM current_event_answers WHERE event_id = event.id) AS answer_counts`;

/**
 * All-day events have no time zone, so they are compared with `from` and `to` as written. With
 * different offsets, as when clocks go back, the written `to` can precede the written `from`.
 * The bounds on starts_at follow from the overlap, and let an index scan stop at a full page.
 */
export function listEvents(database, viewerId, { from, to, page }) {
  return database.queryRows(
    `SELECT ${LIST_COLUMNS} FROM visible_events($1) event
     WHERE period && CASE WHEN NOT all_day THEN tstzrange($2, $3)
                          ELSE tstzrange(least($4::timestamptz, $5), greatest($4, $5)) END
       AND starts_at < greatest($3, $4, $5)
       AND starts_at >= coalesce($6, (SELECT least(min(lower(period)), $2, $4, $5) FROM events
                                      WHERE period @> least($2, $4, $5)))
       AND ($6::timestamptz IS NULL OR (starts_at, id) > ($6, $7))
     ORDER BY starts_at, id LIMIT $8`,
    [viewerId, from, to, dropOffset(from), dropOffset(to), ...page.after, page.fetchCount],
  );
}

export function findEvent(database, viewerId, eventId) {
  return database.queryRow(`SELECT ${DETAIL_COLUMNS} FROM visible_events($1) event WHERE id = $2`, [
    viewerId,
    eventId,
  ]);
}

export function lockEvent(transaction, viewerId, eventId) {
  return transaction.queryRow(
    `SELECT ${LIST_COLUMNS} FROM events event
     WHERE id = $2 AND can_see($1, 'event', $2) FOR NO KEY UPDATE`,
    [viewerId, eventId],
  );
}

function getContentValues(event) {
  const { id, title, description, location, language, allDay, start, end } = event;
  return [id, title, description, location, language, allDay, start, end, event.audienceGroupIds];
}

export async function insertEvent(transaction, event) {
  await transaction.queryRows(
    `INSERT INTO events (author_id, id, title, description, location, language, all_day, starts_at,
                         ends_at, audience_group_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [event.authorId, ...getContentValues(event)],
  );
}

/** Returns the updated event, also when its new audience no longer includes `viewerId`. */
export async function updateEvent(transaction, viewerId, event) {
  await transaction.queryRows(
    `UPDATE events
     SET title = $2, description = $3, location = $4, language = $5, all_day = $6, starts_at = $7,
         ends_at = $8, audience_group_ids = $9, revision = revision + 1
     WHERE id = $1`,
    getContentValues(event),
  );
  return transaction.queryRow(`SELECT ${DETAIL_COLUMNS} FROM events event WHERE id = $2`, [
    viewerId,
    event.id,
  ]);
}

export async function deleteEvent(transaction, eventId) {
  await transaction.queryRows("DELETE FROM events WHERE id = $1", [eventId]);
}

/** Stores nothing unless `userId` can see the event. The lock excludes a simultaneous delete. */
export async function upsertAnswer(database, { userId, eventId, answer }) {
  await database.queryRows(
    `INSERT INTO event_answers (user_id, event_id, answer)
     SELECT $1, id, $3 FROM events WHERE id = $2 AND can_see($1, 'event', $2) FOR KEY SHARE
     ON CONFLICT (user_id, event_id) DO UPDATE SET answer = $3, answered_at = now()`,
    [userId, eventId, answer],
  );
}

export function listRespondents(database, { eventId, answer, page }) {
  return database.queryRows(
    `SELECT users.id, display_name, photo_id, answered_at
     FROM current_event_answers JOIN users ON users.id = user_id
     WHERE event_id = $1 AND answer = $2
       AND ($3::timestamptz IS NULL OR (answered_at, user_id) > ($3, $4))
     ORDER BY answered_at, user_id LIMIT $5`,
    [eventId, answer, ...page.after, page.fetchCount],
  );
}

export async function listRespondentIds(transaction, eventId, answers) {
  const rows = await transaction.queryRows(
    "SELECT user_id FROM current_event_answers WHERE event_id = $1 AND answer = ANY($2)",
    [eventId, answers],
  );
  return rows.map((row) => row.userId);
}
