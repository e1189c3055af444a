import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { createNotification, listNotifications } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

test("a notification reaches an open socket", async () => {
  const user = await server.createUser();
  const { waitForEvent } = await user.connectSocket();
  await createNotification(server, user);
  assert.deepEqual((await waitForEvent("notification")).target, { type: "user", id: user.id });
});

test("a repeated notification is stored once", async () => {
  const user = await server.createUser();
  await createNotification(server, user);
  await createNotification(server, user);
  assert.equal((await listNotifications(user)).length, 1);
});

test("the actor is not notified", async () => {
  const user = await server.createUser();
  await createNotification(server, user, { actorId: user.id });
  assert.deepEqual(await listNotifications(user), []);
});

test("marking all as read leaves notifications newer than `until` unread", async () => {
  const user = await server.createUser();
  await createNotification(server, user, { occurrence: "old" });
  await server.database.queryRows(
    "UPDATE notifications SET created_at = '2020-01-01' WHERE user_id = $1",
    [user.id],
  );
  await createNotification(server, user, { occurrence: "new" });
  await user.put("/notifications/read", { until: "2020-06-01T00:00:00Z" });
  assert.equal((await user.get("/notifications")).body.unreadCount, 1);
});
