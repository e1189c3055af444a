import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { createApiClient } from "../../../dev/apiClient.js";
import { MAX_LOGIN_FAILURES_PER_MINUTE } from "../../../server/auth/routes.js";
import { SKIP_WITHOUT_REDIS, startRedis } from "../../support/redis.js";
import { spawnServer } from "../../support/serverProcess.js";
import { connectSocketClient } from "../../support/socketClient.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createNotification } from "../notifications/fixtures.js";

describe("two processes joined by Redis", { skip: SKIP_WITHOUT_REDIS }, () => {
  let redis, firstServer, secondServer, secondUrl;

  before(async () => {
    redis = await startRedis();
    firstServer = await startTestServer({ settings: { redisUrl: redis.url, trustProxy: 1 } });
    secondServer = await spawnServer({
      DATABASE_URL: firstServer.settings.databaseUrl,
      MEDIA_DIR: firstServer.settings.mediaDirectory,
      REDIS_URL: redis.url,
      TRUST_PROXY: "1",
    });
    secondUrl = `http://127.0.0.1:${secondServer.port}`;
  });

  after(async () => {
    await secondServer.stop();
    await firstServer.stop();
    await redis.stop();
  });

  function failSignIn(serverUrl, username, clientAddress = "127.0.0.1") {
    const body = { username, password: "wrong" };
    return createApiClient(serverUrl).request("POST", "/auth/login", body, {
      "X-Forwarded-For": clientAddress,
    });
  }

  test("an event reaches a socket on the other process", async () => {
    const user = await firstServer.createUser();
    const { waitForEvent } = await connectSocketClient(secondUrl, user.token);
    await createNotification(firstServer, user);
    assert.equal((await waitForEvent("notification")).target.id, user.id);
  });

  test("signing out closes a socket on the other process", async () => {
    const user = await firstServer.createUser();
    const { socket } = await connectSocketClient(secondUrl, user.token);
    await user.post("/auth/logout");
    assert.ok(await waitUntil(() => socket.disconnected));
  });

  test("failures on both processes add up to one account lock", async () => {
    for (const serverUrl of [
      firstServer.url,
      secondUrl,
      firstServer.url,
      secondUrl,
      firstServer.url,
    ]) {
      await failSignIn(serverUrl, "shared");
    }
    assert.equal((await failSignIn(secondUrl, "shared")).status, 423);
  });

  test("the limit of failures from one address is shared", async () => {
    const key = "everyhand:loginFailures:127.0.0.2";
    await firstServer.services.redis.setEx(key, 60, String(MAX_LOGIN_FAILURES_PER_MINUTE - 1));
    assert.equal((await failSignIn(firstServer.url, "first", "127.0.0.2")).status, 401);
    assert.equal((await failSignIn(secondUrl, "second", "127.0.0.2")).status, 429);
  });

  test("a Redis restart closes the sockets, and events flow again after it", async () => {
    const user = await firstServer.createUser();
    const { socket } = await connectSocketClient(secondUrl, user.token);
    await redis.stop();
    await waitUntil(() => socket.disconnected);
    redis = await startRedis(redis.port);

    const { getEvents } = await waitUntil(() =>
      connectSocketClient(secondUrl, user.token).catch(() => null),
    );
    await waitUntil(async () => {
      await user.patch("/me", { displayName: "Renamed" });
      return getEvents("changed").length > 0;
    });
    assert.deepEqual(getEvents("changed")[0], { queryKey: ["me"] });
  });
});
