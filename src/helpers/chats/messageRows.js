import { shallowEqual } from "react-redux";
import { toDay } from "../days.js";

const rowByMessage = new WeakMap();

/** The message that a queued `message` write will create. It has no `seq`. */
export function getQueuedMessage({ request, context, queuedAt }, sender) {
  return {
    ...request.data,
    ...context,
    sender,
    sentAt: queuedAt,
    attachments: [],
    reactionCounts: {},
  };
}

function applyReaction(message, emoji) {
  const reactionCounts = { ...message.reactionCounts };
  if (message.ownReaction) reactionCounts[message.ownReaction] -= 1;
  if (emoji) reactionCounts[emoji] = (reactionCounts[emoji] ?? 0) + 1;
  return { ...message, reactionCounts, ownReaction: emoji };
}

function applyWrite(row, write) {
  const { message } = row;
  if (write.context.messageId !== message.id) return row;
  if (write.state === "failed") return { message, write };
  if (write.kind === "messageReaction") {
    return { ...row, message: applyReaction(message, write.request.data?.emoji) };
  }
  if (write.kind === "messageWithdrawal")
    return { message: { ...message, isWithdrawn: true }, write };
  return { message: { ...message, text: write.summary, mentions: write.context.mentions }, write };
}

/** Returns the previous row of the same message if it is equal, so that the list skips its cell. */
function reuseEqualRow(row) {
  if (!shallowEqual(rowByMessage.get(row.message), row)) rowByMessage.set(row.message, row);
  return rowByMessage.get(row.message);
}

/**
 * The rows of a chat: the timeline's messages with their queued changes, then the queued messages.
 * A row's `write` is what is pending or failed for it. The first message of another person after
 * `readSeq` has `isFirstUnread`.
 */
export function buildMessageRows({ timeline, writes, user, readSeq }) {
  const { messages, hasNewer } = timeline;
  const storedIds = new Set(messages.map((message) => message.id));
  const storedRows = messages.map((message) => writes.reduce(applyWrite, { message }));
  const queuedRows = writes
    .filter((write) => write.kind === "message" && !hasNewer && !storedIds.has(write.id))
    .map((write) => ({ message: getQueuedMessage(write, user), write }));
  const firstUnread = messages.find(({ seq, sender }) => seq > readSeq && sender.id !== user.id);

  return [...storedRows, ...queuedRows].map(({ message, write }, index, rows) => {
    const previous = rows[index - 1]?.message;
    const isFirstOfDay = !previous || toDay(previous.sentAt) !== toDay(message.sentAt);
    const isFirstUnread = message.id === firstUnread?.id;
    const isFirstOfSender =
      isFirstOfDay || isFirstUnread || previous.sender.id !== message.sender.id;
    return reuseEqualRow({ message, write, isFirstOfDay, isFirstUnread, isFirstOfSender });
  });
}

/** The index of the row for `target`, a `{ aroundId }` or `{ aroundSeq }`, or -1. */
export function findTargetIndex(messages, target) {
  if (!target) return -1;
  return messages.findIndex(({ id, seq }) =>
    target.aroundId ? id === target.aroundId : seq === target.aroundSeq,
  );
}
