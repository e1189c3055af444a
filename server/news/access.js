import { ApiError } from "../../common/errors.js";
import { NEWS_ERRORS } from "../../common/newsInput.js";
import { requireFound } from "../lib/errors.js";
import { findChannelAccess } from "./channelQueries.js";
import { findPostAccess, lockPost } from "./queries.js";

export async function requireVisiblePost(database, userId, postId) {
  return requireFound(await findPostAccess(database, userId, postId));
}

export async function requireEditablePost(database, userId, postId) {
  const post = await requireVisiblePost(database, userId, postId);
  if (!post.canEdit) throw new ApiError(NEWS_ERRORS.not_channel_editor);
  return post;
}

export async function requireEditableChannel(transaction, userId, channelId) {
  const channel = requireFound(await findChannelAccess(transaction, userId, channelId));
  if (!channel.canPublish) throw new ApiError(NEWS_ERRORS.not_channel_editor);
  return channel;
}

export function requirePublished(post) {
  if (post.state !== "published") throw new ApiError(NEWS_ERRORS.post_not_published);
}

/** Runs `work(transaction, post)` with the post of `request.params.id` locked, or throws 404. */
export function runWithPost(database, request, work) {
  return database.runTransaction(async (transaction) => {
    await lockPost(transaction, request.params.id);
    const post = await requireVisiblePost(transaction, request.user.id, request.params.id);
    return work(transaction, post);
  });
}
