import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { createFileForm } from "../../dev/apiClient.js";
import { RESOURCE_COUNT } from "./company.js";
import { createRequestSender } from "./requests.js";

const HOUR_MS = 3_600_000;
const FIRST_SLOT_TIME = Date.parse("2040-01-01T00:00:00Z");
const PUBLICATION_DELAY_MS = 1000;

export const actionArbitrary = fc.record({
  kind: fc.constantFrom("chat", "chat", "chat", "chat", "book", "upload", "post"),
  pauseMs: fc.integer({ min: 100, max: 2000 }),
  resourceIndex: fc.nat(RESOURCE_COUNT - 1),
  // Few enough that clients compete for slots.
  slotIndex: fc.nat(600),
  lineCount: fc.integer({ min: 1, max: 2000 }),
});

export const buildFileContent = ({ name, lineCount }) => `${name}\n`.repeat(lineCount);

/** The writes of a soak. `ledger` lists those that the server acknowledged. */
export function createWorkload(cluster, { publisher, employees, resources, channel }, signal) {
  const ledger = { messages: [], bookings: [], uploads: [], posts: [] };

  async function sendText(client, _action, attachmentIds) {
    const text = `Message ${randomUUID()}`;
    const { id, chatId, rev } = await client.sendMessage(text, attachmentIds);
    ledger.messages.push({ id, chatId, rev, text });
  }

  async function bookSlot(client, { resourceIndex, slotIndex }) {
    const startTime = FIRST_SLOT_TIME + slotIndex * HOUR_MS;
    const booking = {
      id: randomUUID(),
      resourceId: resources[resourceIndex].id,
      title: `Booking ${randomUUID()}`,
      start: new Date(startTime),
      end: new Date(startTime + 2 * HOUR_MS),
    };
    const { status, body } = await client.sendRequest("POST", "/bookings", booking);
    if (status === 201) ledger.bookings.push(booking);
    else assert.equal(body.code, "booking_conflict");
  }

  async function sendFile(client, action) {
    const { lineCount } = action;
    const upload = { id: randomUUID(), name: `${randomUUID()}.txt`, lineCount, client };
    const form = createFileForm(upload.name, buildFileContent(upload));
    assert.equal((await client.sendRequest("POST", `/media?id=${upload.id}`, form)).status, 201);
    ledger.uploads.push(upload);
    await sendText(client, action, [upload.id]);
  }

  /** The publisher schedules a post that tags everyone in the chat of `user`. */
  async function schedulePost({ user }) {
    const sendRequest = createRequestSender(cluster, { ...publisher, index: user.index }, signal);
    const mentionedUserIds = employees
      .filter(({ chatId }) => chatId === user.chatId)
      .map(({ id }) => id);
    const post = {
      id: randomUUID(),
      channelId: channel.id,
      title: `Post ${randomUUID()}`,
      state: "scheduled",
      publishAt: new Date(Date.now() + PUBLICATION_DELAY_MS),
      mentionedUserIds,
    };
    assert.equal((await sendRequest("POST", "/news", post)).status, 201);
    ledger.posts.push(post);
  }

  const handlersByKind = { chat: sendText, book: bookSlot, upload: sendFile, post: schedulePost };
  const runAction = (client, action) => handlersByKind[action.kind](client, action);
  return { ledger, runAction };
}
