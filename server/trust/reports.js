import { recordAuditEntry } from "../admin/audit.js";
import { removeCard } from "../cards/changes.js";
import { withdrawMessage } from "../chats/messageChanges.js";
import { requireFound } from "../lib/errors.js";
import { releaseHeldMedia, setHeldMedia } from "../media/holders.js";
import { deleteComment } from "../news/commentWrites.js";
import { lockPost } from "../news/queries.js";
import { notifyUsers } from "../notifications/notify.js";
import { deleteTranslations } from "../translation/queries.js";
import {
  closeReports,
  findOpenReport,
  findStoredComment,
  insertReport,
  listAdminIds,
} from "./reportQueries.js";

async function removeComment(transaction, realtime, commentId) {
  const postId = (await findStoredComment(transaction, commentId))?.postId;
  if (!postId) return;
  await lockPost(transaction, postId);
  // Read again, because an edit or a deletion may have committed before the lock.
  const comment = await findStoredComment(transaction, commentId);
  if (!comment) return;
  const post = { id: postId, channel: comment.channel };
  await deleteComment(transaction, realtime, { post, comment });
}

/** Each function ignores a target that no longer exists. */
const REMOVAL_BY_TYPE = { comment: removeComment, message: withdrawMessage, card: removeCard };

function emitReportChange(transaction, realtime, adminIds) {
  transaction.afterCommit(() => realtime.emitChange({ userIds: adminIds }, ["trust", "reports"]));
}

/** The notification's target is the recipient's own account, which stays visible after a removal. */
function notifyOfOutcome(transaction, realtime, { userId, kind, reportId }) {
  const target = { type: "user", id: userId };
  return notifyUsers(transaction, realtime, {
    userIds: [userId],
    kind,
    target,
    occurrence: reportId,
  });
}

/** Stores `report` with a snapshot of its target, or throws 404 if the reporter cannot see that. */
export async function createReport(transaction, realtime, report) {
  const { attachmentIds } = requireFound(await insertReport(transaction, report));
  const entity = { type: "report", id: report.id };
  await setHeldMedia(transaction, {
    holder: entity,
    mediaIds: attachmentIds,
    userId: report.reporterId,
  });
  const adminIds = await listAdminIds(transaction);
  await notifyUsers(transaction, realtime, { userIds: adminIds, kind: "report", target: entity });
  emitReportChange(transaction, realtime, adminIds);
}

/** Sets an open report to `state`. With "removed", it also removes the report's target. */
export async function resolveReport(transaction, realtime, { adminId, reportId, state }) {
  const { target, authorId, text } = requireFound(
    await findOpenReport(transaction, adminId, reportId),
  );
  const isRemoval = state === "removed";
  const closedReports = await closeReports(transaction, { reportId, targetId: target.id, state });
  const closedIds = closedReports.map(({ id }) => id);
  // Another admin may have resolved the report since it was read.
  requireFound(closedIds.includes(reportId));

  if (isRemoval) {
    await REMOVAL_BY_TYPE[target.type](transaction, realtime, target.id);
    await notifyOfOutcome(transaction, realtime, {
      userId: authorId,
      kind: "contentRemoved",
      reportId,
    });
  }
  await releaseHeldMedia(transaction, { type: "report", ids: closedIds });
  await deleteTranslations(transaction, [text]);
  const kind = isRemoval ? "reportUpheld" : "reportDismissed";
  for (const { reporterId } of closedReports) {
    await notifyOfOutcome(transaction, realtime, { userId: reporterId, kind, reportId });
  }
  await recordAuditEntry(transaction, {
    actorId: adminId,
    action: isRemoval ? `${target.type}Removed` : "reportDismissed",
    target,
    userIds: [authorId],
  });
  emitReportChange(transaction, realtime, await listAdminIds(transaction));
}
