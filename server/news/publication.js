import { notifyUsers } from "../notifications/notify.js";
import { translatePostAhead } from "../translation/translateAhead.js";
import { findChannelAccess } from "./channelQueries.js";
import { emitPostChange } from "./events.js";
import { markPostPublished } from "./queries.js";

const PUBLICATION_JOB = "news.publish";

/** Runs for each save of a published post. A user who was already notified is skipped. */
export async function announcePost(transaction, { jobs, realtime }, post, actorId) {
  await notifyUsers(transaction, realtime, {
    userIds: post.mentionedUserIds,
    kind: "mention",
    target: { type: "post", id: post.id },
    actorId,
    title: post.title,
  });
  await translatePostAhead(transaction, jobs, post.id);
}

/** The job of a post that is rescheduled or withdrawn stays queued, and then finds nothing due. */
export function schedulePublication(transaction, jobs, post) {
  return jobs.enqueue(
    transaction,
    PUBLICATION_JOB,
    { postId: post.id },
    { startAfter: post.publishAt },
  );
}

export function registerPublicationJob(services) {
  const { database, jobs, realtime } = services;
  jobs.register(PUBLICATION_JOB, ({ postId }) =>
    database.runTransaction(async (transaction) => {
      const post = await markPostPublished(transaction, postId);
      if (!post) return;
      const channel = await findChannelAccess(transaction, post.authorId, post.channelId);
      await announcePost(transaction, services, post, post.authorId);
      emitPostChange(transaction, realtime, { postId, channels: [channel], isPublic: true });
    }),
  );
}
