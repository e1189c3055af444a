import assert from "node:assert/strict";
import { after, test } from "node:test";
import pg from "pg";
import { connectDatabase } from "../../../server/lib/database.js";
import { LEASE_SECONDS } from "../../../server/lib/jobLeases.js";
import { holdProcessLock, watchProcessLocks } from "../../../server/lib/processLock.js";
import { createTestDatabase, terminateServerConnections } from "../../support/database.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createConversation, sendMessage } from "../chats/fixtures.js";
import { createNewsFixture } from "../news/fixtures.js";

const server = await startTestServer();
const databaseClient = new pg.Client(server.settings.databaseUrl);
await databaseClient.connect();
after(async () => {
  await databaseClient.end();
  await server.stop();
});

async function expireLease(jobName, post) {
  await databaseClient.query(
    `UPDATE pgboss.job SET state = 'active', started_on = now() - make_interval(secs => $3)
     WHERE name = $1 AND data ->> 'postId' = $2`,
    [jobName, post.id, LEASE_SECONDS],
  );
}

test("a job that is still running keeps its lease", async (context) => {
  const { createPost } = await createNewsFixture(server);
  let finishTranslation;
  const pendingTranslation = new Promise((resolve) => (finishTranslation = resolve));
  server.translator.beforeTranslate = () => pendingTranslation;
  context.after(() => finishTranslation());
  const post = await createPost({ language: "de" });
  await waitUntil(() => server.translator.calls.length > 0);

  await expireLease("translation.translatePost", post);

  const job = await waitUntil(() =>
    server.database.queryRow(
      `SELECT state FROM pgboss.job WHERE data ->> 'postId' = $1
         AND (state <> 'active' OR started_on > now() - make_interval(secs => $2))`,
      [post.id, LEASE_SECONDS],
    ),
  );
  assert.equal(job.state, "active");
});

test("a post whose job was abandoned notifies once the lease has expired", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const { waitForEvent } = await reader.connectSocket();
  const post = await createPost({
    state: "scheduled",
    publishAt: "2099-01-01T00:00:00Z",
    mentionedUserIds: [reader.id],
  });
  await databaseClient.query("UPDATE posts SET publish_at = now() WHERE id = $1", [post.id]);

  await expireLease("news.publish", post);

  assert.equal((await waitForEvent("mention")).target.id, post.id);
});

// The next tests write with SQL, which leaves the state of a commit whose events were lost.

test("a database outage closes a socket whose session ended unannounced", async () => {
  const user = await server.createUser();
  const { socket } = await user.connectSocket();
  await databaseClient.query("DELETE FROM sessions WHERE user_id = $1", [user.id]);

  await terminateServerConnections(databaseClient);

  assert.ok(await waitUntil(() => socket.disconnected));
});

test("after a database outage a socket follows a chat that it joined unannounced", async () => {
  const { sender, chat } = await createConversation(server);
  const newMember = await server.createUser();
  const { getEvents, waitForEvent } = await newMember.connectSocket();
  await databaseClient.query("INSERT INTO chat_members (chat_id, user_id) VALUES ($1, $2)", [
    chat.id,
    newMember.id,
  ]);

  await terminateServerConnections(databaseClient);
  await waitUntil(() => getEvents("resync").length > 0);
  await sendMessage(sender, chat, "Welcome");

  assert.equal((await waitForEvent("message.new")).text, "Welcome");
});

test("the lock watcher reports a process that takes its lock", async (context) => {
  const { url: databaseUrl, drop } = await createTestDatabase();
  const { logger } = server.services;
  const database = connectDatabase(databaseUrl, logger);
  const handleChange = context.mock.fn();
  const stopWatching = await watchProcessLocks(database, logger, handleChange);
  const releaseLock = await holdProcessLock({ databaseUrl }, logger);
  for (const cleanup of [stopWatching, releaseLock, database.close, drop])
    context.after(() => cleanup());

  assert.equal(await waitUntil(() => handleChange.mock.callCount()), 1);
});
