// A timeline is `{ messages, rev, hasNewer }`: a range of one chat's messages in ascending seq that
// reflects every change up to `rev`. Unless `hasNewer`, the range is open towards new messages.

const compareSeq = (first, second) => first.seq - second.seq;

export function createTimeline(page, { hasNewer }) {
  return { messages: [...page.items].sort(compareSeq), rev: page.rev, hasNewer };
}

export const hasOlderMessages = (timeline) => timeline.messages[0]?.seq > 1;

function updateQuote(message, changesById) {
  const change = changesById.get(message.replyTo?.id);
  if (!change || change.rev <= message.replyTo.rev) return message;
  const { rev, text, attachmentIds, isWithdrawn } = change;
  return { ...message, replyTo: { ...message.replyTo, rev, text, attachmentIds, isWithdrawn } };
}

/** Applies `changes`, which are all new and changed messages after `timeline.rev` up to `rev`. */
export function applyChanges(timeline, changes, rev) {
  const minSeq = timeline.messages[0]?.seq ?? 1;
  const maxSeq = timeline.hasNewer ? timeline.messages.at(-1).seq : Infinity;
  const messagesById = new Map(timeline.messages.map((message) => [message.id, message]));
  for (const change of changes) {
    const knownMessage = messagesById.get(change.id);
    const isInRange = change.seq >= minSeq && change.seq <= maxSeq;
    // Merged, because a broadcast lacks `ownReaction`.
    if (isInRange && change.rev >= (knownMessage?.rev ?? 0)) {
      messagesById.set(change.id, { ...knownMessage, ...change });
    }
  }
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const messages = [...messagesById.values()].map((message) => updateQuote(message, changesById));
  return { ...timeline, messages: messages.sort(compareSeq), rev: Math.max(timeline.rev, rev) };
}

/** Applies one socket event. After a missed event `rev` stays behind, which calls for a catch-up. */
export function applyEvent(timeline, message) {
  // The first message sets the start of the range, so it must not skip any.
  if (timeline.messages.length === 0 && message.seq > 1) return timeline;
  const isNextChange = message.rev === timeline.rev + 1;
  return applyChanges(timeline, [message], isNextChange ? message.rev : timeline.rev);
}

// Events for a page's messages were ignored while it loaded, so its rev can set the timeline back.

/** Prepends `page`, which is newest first, unless the timeline's start has moved meanwhile. */
export function prependPage(timeline, page) {
  if (page.items[0]?.seq !== timeline.messages[0].seq - 1) return timeline;
  const messages = [...page.items, ...timeline.messages].sort(compareSeq);
  return { ...timeline, messages, rev: Math.min(timeline.rev, page.rev) };
}

/** Appends `page`, which is oldest first. */
export function appendPage(timeline, page) {
  const lastSeq = timeline.messages.at(-1).seq;
  const messages = [...timeline.messages, ...page.items.filter(({ seq }) => seq > lastSeq)];
  return { messages, rev: Math.min(timeline.rev, page.rev), hasNewer: page.next !== null };
}

export function trimTimeline(timeline, maxCount) {
  if (timeline.messages.length <= maxCount) return timeline;
  return { ...timeline, messages: timeline.messages.slice(-maxCount) };
}
