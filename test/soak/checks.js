import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { buildFileContent } from "./workload.js";

const RECOVERY_TIMEOUT_MS = 90_000;
const RECOVERY_POLL_INTERVAL_MS = 500;

/** Compares two lists of strings in any order, and reports only their differences. */
function assertSameItems(label, actualItems, expectedItems) {
  const missingItems = new Set(expectedItems);
  const surplusItems = actualItems.filter((item) => !missingItems.delete(item));
  assert.deepEqual(
    { label, missingItems: [...missingItems], surplusItems },
    { label, missingItems: [], surplusItems: [] },
  );
}

async function retryAssertion(assertState) {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertState();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(RECOVERY_POLL_INTERVAL_MS);
    }
  }
}

async function assertStoredOnce(cluster, table, columns, acknowledgedItems) {
  const formatItem = (item) => columns.map((column) => item[column]).join(" ");
  const rows = await cluster.queryRows(`SELECT ${columns} FROM ${table}`);
  assert.ok(acknowledgedItems.length > 0, `The soak wrote no ${table}`);
  assertSameItems(table, rows.map(formatItem), acknowledgedItems.map(formatItem));
}

async function assertFilesIntact(uploads) {
  for (const upload of uploads) {
    const { body } = await upload.client.sendRequest("GET", `/media/${upload.id}`);
    assert.ok(
      String(body) === buildFileContent(upload),
      `File ${upload.id} differs from its upload`,
    );
  }
}

function assertClientsCaughtUp(clients, messages) {
  for (const { user, textsByRev } of clients) {
    assertSameItems(
      `messages of client ${user.index}`,
      Array.from(textsByRev, ([rev, text]) => `${rev} ${text}`),
      messages
        .filter(({ chatId }) => chatId === user.chatId)
        .map(({ rev, text }) => `${rev} ${text}`),
    );
  }
}

async function assertPostsNotifiedOnce(cluster, clients, posts) {
  const rows = await cluster.queryRows("SELECT target_id, user_id FROM notifications");
  assertSameItems(
    "notifications",
    rows.map((row) => `${row.target_id} ${row.user_id}`),
    posts.flatMap((post) => post.mentionedUserIds.map((userId) => `${post.id} ${userId}`)),
  );
  for (const { user, mentions } of clients) {
    const postIds = mentions.map((mention) => mention.target.id);
    assertSameItems(`mention events of client ${user.index}`, postIds, new Set(postIds));
  }
}

/** Throws unless the database and the clients hold exactly the writes in `ledger`. */
export async function checkOutcome({ cluster, clients, ledger }) {
  await assertStoredOnce(cluster, "messages", ["id", "rev", "text"], ledger.messages);
  await assertStoredOnce(cluster, "bookings", ["id", "title"], ledger.bookings);
  await assertStoredOnce(cluster, "media_files", ["id", "name"], ledger.uploads);
  await assertStoredOnce(cluster, "posts", ["id", "title"], ledger.posts);
  await assertFilesIntact(ledger.uploads);
  await retryAssertion(() => assertClientsCaughtUp(clients, ledger.messages));
  await retryAssertion(() => assertPostsNotifiedOnce(cluster, clients, ledger.posts));
  cluster.assertNoCrash();
}
