import { ApiError } from "../../common/errors.js";
import { NEWS_ERRORS } from "../../common/newsInput.js";
import { notifyUsers } from "../notifications/notify.js";
import { findStoredPost } from "./queries.js";
import { listUnacknowledgedUserIds, markPostReminded } from "./reachQueries.js";

const REMINDER_JOB = "news.remind";
const BATCH_SIZE = 500;

/** `reminder` is `{ reminderId, postId, actorId }`. */
export async function enqueueReminder(transaction, jobs, reminder) {
  if (!(await markPostReminded(transaction, reminder.postId))) {
    throw new ApiError(NEWS_ERRORS.reminder_too_soon);
  }
  await jobs.enqueue(transaction, REMINDER_JOB, reminder);
}

export function registerReminderJob({ database, jobs, realtime }) {
  jobs.register(REMINDER_JOB, async ({ reminderId, postId, actorId }) => {
    const post = await findStoredPost(database, postId);
    if (!post) return;
    const userIds = await listUnacknowledgedUserIds(database, postId);
    for (let index = 0; index < userIds.length; index += BATCH_SIZE) {
      await database.runTransaction((transaction) =>
        notifyUsers(transaction, realtime, {
          userIds: userIds.slice(index, index + BATCH_SIZE),
          kind: "postReminder",
          target: { type: "post", id: postId },
          occurrence: reminderId,
          actorId,
          title: post.title,
        }),
      );
    }
  });
}
