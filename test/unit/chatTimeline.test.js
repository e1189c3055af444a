import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { applyMessageToChat, applyUnreadToChat } from "../../src/helpers/chats/chatState.js";
import { applyEvent, prependPage } from "../../src/helpers/chats/timeline.js";

const SENDER = { id: "sender", displayName: "Ana Pop", photoId: null };

function createMessage(seq, fields) {
  const content = { text: `Message ${seq}`, attachmentIds: [], isWithdrawn: false };
  return { id: `message-${seq}`, seq, rev: seq, sender: SENDER, ...content, ...fields };
}

const createTimeline = (messages, rev) => ({ messages, rev, hasNewer: false });

/** Every order of `events`, each of them twice. */
function createDeliveryArbitrary(events) {
  return fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 });
}

test("repeated and reordered events give the same messages", () => {
  const edit = createMessage(2, { rev: 4, text: "Edited" });
  const deliveries = createDeliveryArbitrary([createMessage(2), createMessage(3), edit]);
  const property = fc.property(deliveries, (events) => {
    const { messages } = events.reduce(applyEvent, createTimeline([createMessage(1)], 1));
    assert.deepEqual(messages, [createMessage(1), edit, createMessage(3)]);
  });
  fc.assert(property, { seed: 1 });
});

test("repeated and reordered events give the same unread count", () => {
  const deliveries = createDeliveryArbitrary([
    ...[1, 2, 3].map((seq) => (chat) => applyMessageToChat(chat, createMessage(seq), "reader")),
    (chat) => applyUnreadToChat(chat, { count: 2, lastSeq: 2, readSeq: 0 }),
    (chat) => applyUnreadToChat(chat, { count: 0, lastSeq: 2, readSeq: 2 }),
  ]);
  const property = fc.property(deliveries, (updates) => {
    const emptyChat = { lastSeq: 0, readSeq: 0, unreadCount: 0 };
    assert.equal(updates.reduce((chat, updateChat) => updateChat(chat), emptyChat).unreadCount, 1);
  });
  fc.assert(property, { seed: 1 });
});

test("an event after a gap leaves rev unchanged", () => {
  assert.equal(applyEvent(createTimeline([createMessage(1)], 1), createMessage(3)).rev, 1);
});

test("the withdrawal of a message outside the timeline clears its quote", () => {
  const timeline = createTimeline([createMessage(9, { replyTo: createMessage(1) })], 9);
  const withdrawal = createMessage(1, { rev: 10, text: "", isWithdrawn: true });
  assert.equal(applyEvent(timeline, withdrawal).messages[0].replyTo.text, "");
});

test("a page that predates an event sets rev back", () => {
  const page = { items: [createMessage(1)], rev: 2 };
  assert.equal(prependPage(createTimeline([createMessage(2)], 3), page).rev, 2);
});
