export async function insertLike(transaction, userId, postId) {
  await transaction.queryRows(
    "INSERT INTO post_likes (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [userId, postId],
  );
}

export async function deleteLike(transaction, userId, postId) {
  await transaction.queryRows("DELETE FROM post_likes WHERE user_id = $1 AND post_id = $2", [
    userId,
    postId,
  ]);
}

export async function getLikeCount(database, postId) {
  return (await database.queryRow("SELECT like_count FROM posts WHERE id = $1", [postId]))
    .likeCount;
}

export function listLikes(database, postId, page) {
  return database.queryRows(
    `SELECT users.id, person_json(users) AS person, post_likes.created_at
     FROM post_likes JOIN users ON users.id = user_id
     WHERE post_id = $1 AND ($2::timestamptz IS NULL OR (post_likes.created_at, user_id) < ($2, $3))
     ORDER BY post_likes.created_at DESC, user_id DESC LIMIT $4`,
    [postId, ...page.after, page.fetchCount],
  );
}
