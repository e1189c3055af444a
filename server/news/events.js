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
 * is, when the post was or has become visible to them.
 */
export function emitPostChange(transaction, realtime, { postId, channels, isPublic }) {
  const queryKeys = [
    ["news", "post", postId],
    ["news", "editorial"],
  ];
  if (isPublic) {
    emitNewsChange(transaction, realtime, channels, [...queryKeys, ["news", "feed"]]);
    return;
  }
  const editorsOnly = channels.map((channel) => ({ ...channel, audienceGroupIds: [] }));
  emitNewsChange(transaction, realtime, editorsOnly, queryKeys);
}
