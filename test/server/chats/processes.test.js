import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { SKIP_WITHOUT_REDIS, startRedis } from "../../support/redis.js";
import { spawnServer } from "../../support/serverProcess.js";
import { connectSocketClient } from "../../support/socketClient.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  createConversation,
  createGroupChat,
  emitMessage,
  getUnreadCount,
  sendMessage,
} from "./fixtures.js";

describe("chats on two processes", { skip: SKIP_WITHOUT_REDIS }, () => {
  let redis, server, secondServer;

  before(async () => {
    redis = await startRedis();
    server = await startTestServer({ settings: { redisUrl: redis.url } });
    const { databaseUrl: DATABASE_URL, mediaDirectory: MEDIA_DIR } = server.settings;
    secondServer = await spawnServer({
      DATABASE_URL,
      MEDIA_DIR,
      REDIS_URL: redis.url,
      TRUST_PROXY: "1",
    });
  });

  after(async () => {
    for (const service of [secondServer, server, redis]) await service.stop();
  });

  const connectToSecondServer = (user) =>
    connectSocketClient(`http://127.0.0.1:${secondServer.port}`, user.token);

  test("concurrent sends through both are numbered without gaps and counted once", async () => {
    const { sender, recipient, chat } = await createConversation(server);
    const clients = [await sender.connectSocket(), await connectToSecondServer(recipient)];
    const expectedSeqs = Array.from({ length: 1000 }, (_, index) => index + 1);
    await Promise.all(expectedSeqs.map((seq) => emitMessage(clients[seq % 2], chat, "Hello")));
    const listSeqs = () => clients[1].getEvents("message.new").map(({ seq }) => seq);
    await waitUntil(() => listSeqs().length === expectedSeqs.length);
    assert.deepEqual(new Set(listSeqs()), new Set(expectedSeqs));
    assert.equal(await getUnreadCount(recipient, chat), expectedSeqs.length / 2);
  });

  test("a member removed through one receives nothing further through the other", async () => {
    const { sender, recipient, chat } = await createConversation(server);
    const group = await createGroupChat(sender, [recipient]);
    const client = await connectToSecondServer(recipient);
    await sender.delete(`/chats/${group.id}/members/${recipient.id}`);
    await sendMessage(sender, group);
    await sendMessage(sender, chat);
    assert.equal((await client.waitForEvent("message.new")).chatId, chat.id);
  });
});
