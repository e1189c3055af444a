import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BATCH_LENGTH,
  createSentenceQueue,
  MAX_QUEUED_LENGTH,
  MAX_QUEUED_REQUESTS,
} from "../../server/translation/engine/sentenceQueue.js";

/** A queue that records the label of each batch, and fails those labelled "failing". */
function createRecordingQueue() {
  const batchLabels = [];
  const queue = createSentenceQueue(async (sentences, [label]) => {
    batchLabels.push(label);
    if (label === "failing") throw new Error("Batch failed");
    return sentences.map((sentence) => sentence.toUpperCase());
  });
  const enqueue = (label, sentences = ["a"], scheduling = { isBackground: false }) =>
    queue.translateSentences(sentences, [label], scheduling);
  return { batchLabels, enqueue };
}

const createBatches = (letters) => [...letters].map((letter) => letter.repeat(BATCH_LENGTH));

test("a request of several batches resolves to all its sentences in order", async () => {
  const { enqueue } = createRecordingQueue();
  assert.deepEqual(await enqueue("post", createBatches("abc")), createBatches("ABC"));
});

test("a short request runs between the batches of a long one", async () => {
  const { batchLabels, enqueue } = createRecordingQueue();
  await Promise.all([enqueue("post", createBatches("abc")), enqueue("message")]);
  assert.deepEqual(batchLabels, ["post", "message", "post", "post"]);
});

test("background work pauses until readers are served", async () => {
  const { batchLabels, enqueue } = createRecordingQueue();
  await Promise.all([
    enqueue("background", createBatches("ab"), { isBackground: true }),
    enqueue("reader", createBatches("ab")),
  ]);
  assert.deepEqual(batchLabels, ["background", "reader", "reader", "background"]);
});

test("a failed batch rejects only its own request", async () => {
  const { enqueue } = createRecordingQueue();
  const results = await Promise.allSettled([enqueue("failing"), enqueue("message")]);
  assert.deepEqual(
    results.map((result) => result.status),
    ["rejected", "fulfilled"],
  );
});

test("the queue refuses a request beyond MAX_QUEUED_REQUESTS", async () => {
  const { enqueue } = createRecordingQueue();
  for (let index = 0; index < MAX_QUEUED_REQUESTS; index += 1) enqueue("message");
  await assert.rejects(enqueue("message"), { code: "queue_full" });
});

test("the queue refuses text beyond MAX_QUEUED_LENGTH", async () => {
  const { enqueue } = createRecordingQueue();
  enqueue("post", ["a".repeat(MAX_QUEUED_LENGTH)]);
  await assert.rejects(enqueue("message"), { code: "queue_full" });
});
