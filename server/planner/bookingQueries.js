const SELECT_BOOKINGS = `
  SELECT booking.id, resource_id, user_id, title, description, starts_at AS start, ends_at AS end,
         state, revision, person_json(owner) AS user,
         json_build_object('id', resource.id, 'name', resource.name, 'capacity', capacity) AS resource
  FROM visible_bookings($1) booking
  JOIN resources resource ON resource.id = booking.resource_id
  JOIN users owner ON owner.id = booking.user_id`;

/**
 * Lists the active bookings that overlap `from` to `to`. The first page begins at the earliest
 * booking that is running at `from`, so the index scan never reads the history before it.
 */
export function listBookings(database, viewerId, { from, to, resourceId, userId, page }) {
  return database.queryRows(
    `${SELECT_BOOKINGS}
     WHERE state = 'active' AND ends_at > $2 AND starts_at < $3
       AND ($4::uuid IS NULL OR resource_id = $4) AND ($5::uuid IS NULL OR user_id = $5)
       AND starts_at >= coalesce($6, (SELECT least(min(lower(period)), $2) FROM bookings
                                      WHERE state = 'active' AND period @> $2::timestamptz))
       AND ($6::timestamptz IS NULL OR (starts_at, booking.id) > ($6, $7))
     ORDER BY starts_at, booking.id LIMIT $8`,
    [viewerId, from, to, resourceId, userId, ...page.after, page.fetchCount],
  );
}

export function findBooking(database, viewerId, bookingId) {
  return database.queryRow(`${SELECT_BOOKINGS} WHERE booking.id = $2`, [viewerId, bookingId]);
}

export function lockBooking(transaction, bookingId) {
  return transaction.queryRow(
    `SELECT id, resource_id, user_id, title, description, starts_at AS start, ends_at AS end, state
     FROM bookings WHERE id = $1 FOR NO KEY UPDATE`,
    [bookingId],
  );
}

export async function insertBooking(transaction, booking) {
  const { id, resourceId, userId, title, description, start, end } = booking;
  await transaction.queryRows(
    `INSERT INTO bookings (id, resource_id, user_id, title, description, starts_at, ends_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, resourceId, userId, title, description, start, end],
  );
}

export function updateBooking(transaction, booking) {
  const { id, resourceId, title, description, start, end, state } = booking;
  return transaction.queryRow(
    `UPDATE bookings SET resource_id = $2, title = $3, description = $4, starts_at = $5,
                         ends_at = $6, state = $7, revision = revision + 1
     WHERE id = $1 RETURNING id, user_id, title, state, revision`,
    [id, resourceId, title, description, start, end, state],
  );
}

/** Cancels and returns the active bookings of `resourceId` that have not ended. */
export function cancelUpcomingBookings(transaction, resourceId) {
  return transaction.queryRows(
    `UPDATE bookings SET state = 'cancelled', revision = revision + 1
     WHERE resource_id = $1 AND state = 'active' AND ends_at > now()
     RETURNING id, user_id, title, state, revision`,
    [resourceId],
  );
}

export function findOverlappingBooking(transaction, { id, resourceId, start, end }) {
  return transaction.queryRow(
    `SELECT id FROM bookings
     WHERE resource_id = $2 AND state = 'active' AND period && tstzrange($3, $4) AND id <> $1
     LIMIT 1`,
    [id, resourceId, start, end],
  );
}

/** For a booking that overlaps another: the start of the first later gap that is long enough. */
export async function findNextFreeStart(transaction, { id, resourceId, start, end }) {
  const gap = await transaction.queryRow(
    `SELECT gap_start
     FROM (SELECT ends_at AS gap_start, lead(starts_at) OVER (ORDER BY ends_at) AS gap_end
           FROM bookings
           WHERE resource_id = $2 AND state = 'active' AND ends_at > $3 AND id <> $1) gaps
     WHERE gap_end IS NULL OR gap_end - gap_start >= $4::timestamptz - $3
     ORDER BY gap_start LIMIT 1`,
    [id, resourceId, start, end],
  );
  // No row means that the overlapping booking has just been moved to another resource.
  return gap?.gapStart ?? start;
}
