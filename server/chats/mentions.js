import { requireMentionable } from "../lib/access.js";
import { notifyUsers } from "../notifications/notify.js";
import { findChatTitle } from "./queries.js";

/** Notifies `userIds` of their mention in `message`, or throws 400 if one is not a member. */
export async function notifyMentionedUsers(transaction, realtime, { message, userIds }) {
  if (userIds.length === 0) return;
  const target = { type: "chat", id: message.chatId };
  await requireMentionable(transaction, userIds, target);
  await notifyUsers(transaction, realtime, {
    userIds,
    kind: "mention",
    target,
    source: { type: "message", id: message.id },
    actorId: message.senderId,
    title: await findChatTitle(transaction, message.chatId),
  });
}
