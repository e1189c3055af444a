/** On commit, makes the readers and editors of `channels` refetch each of `queryKeys`. */
export function emitNewsChange(transaction, realtime, channels, queryKeys) {
  const recipients = {
    groupIds: channels.flatMap((channel) => channel.audienceGroupIds),
    userIds: channels.flatMap((channel) => channel.editorIds),
  };
  transaction.afterCommit(() => {
    for (const queryKey of queryKeys) realtime.emitChange(recipients, queryKey);
  });
}

/**
 * Announces a change of a post in `channels`. The audience hears of it only when `isPublic`, that
 * is, when the post was or has become visible to them. Each key costs one packet for each socket, so
 * the feed comes first, and a post that `isNew` has no query of its own to refetch.
 */
export function emitPostChange(transaction, realtime, { postId, channels, isPublic, isNew }) {
  const editorsOnly = channels.map((channel) => ({ ...channel, audienceGroupIds: [] }));
  if (isPublic) emitNewsChange(transaction, realtime, channels, [["news", "feed"]]);
  if (!isNew) {
    const recipients = isPublic ? channels : editorsOnly;
    emitNewsChange(transaction, realtime, recipients, [["news", "post", postId]]);
  }
  emitNewsChange(transaction, realtime, editorsOnly, [["news", "editorial"]]);
}
