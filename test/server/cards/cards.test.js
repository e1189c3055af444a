import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { buildCardInput, createCard } from "./fixtures.js";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

const server = await startTestServer();
after(() => server.stop());

const sender = await server.createUser();
const recipient = await server.createUser();
const colleague = await server.createUser();

async function findBoxes(user, card) {
  const boxes = [];
  for (const box of ["wall", "received", "sent"]) {
    const { body } = await user.get(`/cards?box=${box}`);
    if (body.items.some(({ id }) => id === card.id)) boxes.push(box);
  }
  return boxes;
}

test("a private card is listed for its two people alone, and never on the wall", async () => {
  const card = await createCard(sender, recipient);
  assert.deepEqual(await findBoxes(sender, card), ["sent"]);
  assert.deepEqual(await findBoxes(recipient, card), ["received"]);
  assert.deepEqual(await findBoxes(colleague, card), []);
});

test("a public card is on everyone's wall", async () => {
  const card = await createCard(sender, recipient, { visibility: "public" });
  assert.deepEqual(await findBoxes(colleague, card), ["wall"]);
});

test("the recipient can take a card off the wall", async () => {
  const card = await createCard(sender, recipient, { visibility: "public" });
  await recipient.patch(`/cards/${card.id}`, { visibility: "private" });
  assert.deepEqual(await findBoxes(recipient, card), ["received"]);
});

test("the recipient cannot publish a private card", async () => {
  const card = await createCard(sender, recipient);
  assert.equal((await recipient.patch(`/cards/${card.id}`, { visibility: "public" })).status, 400);
});

test("a repeated request notifies the recipient once", async () => {
  const newRecipient = await server.createUser();
  const { id } = await createCard(sender, newRecipient);
  await createCard(sender, newRecipient, { id });
  const { items } = (await newRecipient.get("/notifications")).body;
  assert.deepEqual(
    items.map(({ target }) => target),
    [{ type: "card", id }],
  );
});

test("a repeated request does not bring back a deleted card", async () => {
  const card = await createCard(sender, recipient);
  await sender.delete(`/cards/${card.id}`);
  await sender.post("/cards", buildCardInput(recipient, { id: card.id }));
  assert.deepEqual(await findBoxes(recipient, card), []);
});

test("another user's id gets 409", async () => {
  const { id } = await createCard(sender, recipient);
  assert.equal((await colleague.post("/cards", buildCardInput(recipient, { id }))).status, 409);
});

for (const [emojiCount, expectedStatus] of [
  [500, 201],
  [501, 400],
]) {
  test(`a message of ${emojiCount} emoji gets ${expectedStatus}`, async () => {
    const input = buildCardInput(recipient, { message: FAMILY_EMOJI.repeat(emojiCount) });
    assert.equal((await sender.post("/cards", input)).status, expectedStatus);
  });
}

test("a card to oneself is refused", async () => {
  const { body } = await sender.post("/cards", buildCardInput(sender));
  assert.equal(body.fields.recipientId.code, "recipient_unavailable");
});
