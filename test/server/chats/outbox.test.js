import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { createMessageWrite } from "../../../src/helpers/chats/messageWrite.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createConversation, createGroupChat, getUnreadCount } from "./fixtures.js";
import { createSimulatedDevice } from "./simulatedDevice.js";

const server = await startTestServer();
after(() => server.stop());

// `membership` is the model of one user in one chat.
const COMMANDS = {
  async sendMessage({ chat, device, expectedIds }) {
    const id = randomUUID();
    expectedIds.push(id);
    await device.enqueueWrite(createMessageWrite({ id, chatId: chat.id, text: "Hello" }));
  },
  async readMessages(membership, count) {
    const { user, chat } = membership;
    const { lastSeq } = (await user.get(`/chats/${chat.id}`)).body;
    membership.readSeq = Math.min(membership.readSeq + count, lastSeq);
    await user.put(`/chats/${chat.id}/read`, { seq: membership.readSeq });
  },
  loseResponses: ({ device }, count) => device.loseResponses(count),
  goOffline: ({ device }) => device.goOffline(),
  goOnline: ({ device }) => device.goOnline(),
  restartApp: ({ device }) => device.restartApp(),
  restartServer: () => server.restart(),
};

const COMMAND_WEIGHTS = { sendMessage: 30, readMessages: 16, goOnline: 8, restartServer: 1 };
const DEFAULT_WEIGHT = 4;

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name] ?? DEFAULT_WEIGHT,
    })),
  ),
  membershipIndex: fc.nat(3),
  count: fc.integer({ min: 1, max: 3 }),
});

async function assertMembership({ user, chat, expectedIds, readSeq }) {
  const { items } = (await user.get(`/chats/${chat.id}/messages?sinceSeq=0&limit=100`)).body;
  const ownIds = items.filter(({ senderId }) => senderId === user.id).map(({ id }) => id);
  const unreadMessages = items.filter(({ senderId, seq }) => senderId !== user.id && seq > readSeq);
  assert.deepEqual(ownIds, expectedIds);
  assert.equal(await getUnreadCount(user, chat), unreadMessages.length);
}

async function runCommands(commands) {
  const { sender, recipient, chat: directChat } = await createConversation(server);
  const chats = [directChat, await createGroupChat(sender, [recipient])];
  const users = [sender, recipient];
  const devices = users.map((user) => createSimulatedDevice(server.url, user));
  const memberships = users.flatMap((user, index) =>
    chats.map((chat) => ({ user, chat, device: devices[index], expectedIds: [], readSeq: 0 })),
  );
  try {
    for (const device of devices) await device.restartApp();
    for (const { name, membershipIndex, count } of commands) {
      await COMMANDS[name](memberships[membershipIndex], count);
    }
    for (const device of devices) {
      device.goOnline();
      await waitUntil(async () => (await device.getStoredWrites()).length === 0);
    }
    for (const membership of memberships) await assertMembership(membership);
  } finally {
    for (const device of devices) device.close();
  }
}

test("through any faults, each message is stored once and in order, and is counted correctly", () =>
  fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { minLength: 30, maxLength: 80 }), runCommands),
    { seed: 20270108, numRuns: 12 },
  ));

test("a refused write is kept as failed unless it is disposable", async (context) => {
  const device = createSimulatedDevice(server.url, await server.createUser());
  context.after(device.close);
  await device.restartApp();
  const createWrite = () =>
    createMessageWrite({ id: randomUUID(), chatId: randomUUID(), text: "Hello" });
  const keptWrite = createWrite();
  await device.enqueueWrite({ ...createWrite(), isDisposable: true });
  await device.enqueueWrite(keptWrite);
  await waitUntil(async () =>
    (await device.getStoredWrites()).every(({ state }) => state === "failed"),
  );
  assert.deepEqual(
    (await device.getStoredWrites()).map(({ id }) => id),
    [keptWrite.id],
  );
});
