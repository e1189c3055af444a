import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import querystring from "node:querystring";
import { after, test } from "node:test";
import { inspect } from "node:util";
import fc from "fast-check";
import { connectSocketClient } from "../../support/socketClient.js";
import { startTestServer } from "../../support/testServer.js";
import {
  ACCESS_ROWS,
  ACTOR_NAMES,
  createAccessFixture,
  prepareRequest,
} from "../access/accessTable.js";
import { createConversation, emitMessage } from "../chats/fixtures.js";
import { listFieldPaths, listMutationGroups } from "./mutations.js";
import { MALFORMED_JSON_VALUES, MALFORMED_STRINGS, replaceValue } from "./values.js";

// MALFORMED_PERCENT=100 sends every mutation.
const SAMPLE_PERCENT = Number(process.env.MALFORMED_PERCENT ?? 1);
const SEED = Number(process.env.MALFORMED_SEED ?? 1);
const ERROR_LEVEL = 50;
const EVENT_PACKET_TYPE = 2;
// Any other accepted request may have deleted its entity or ended its session.
const REPEATABLE_METHODS = ["GET", "PATCH"];

const server = await startTestServer();
const fixture = await createAccessFixture(server);
const { sender, recipient, chat } = await createConversation(server);
const foreignIds = [recipient.id, chat.id, server.everyoneGroupId];
after(() => server.stop());

let sampleCount = 0;

function sampleItems(items) {
  const length = Math.ceil((items.length * SAMPLE_PERCENT) / 100);
  const subsets = fc.subarray(items, { minLength: length, maxLength: length });
  sampleCount += 1;
  return fc.sample(subsets, { seed: SEED * 10_000 + sampleCount, numRuns: 1, unbiased: true })[0];
}

/** Removes the server's log entries, and returns those of level error or above. */
function takeLoggedErrors() {
  const entries = server.logLines.splice(0).map((line) => JSON.parse(line));
  return entries.filter((entry) => entry.level >= ERROR_LEVEL);
}

/** Sends a valid request, and returns its status and the query parameters that its route read. */
async function traceRequest({ client, method, path, body }) {
  const names = new Set();
  function readParameter(query, name) {
    if (typeof name === "string") names.add(name);
    return query[name];
  }
  server.app.set(
    "query parser",
    (text) => new Proxy(querystring.parse(text), { get: readParameter }),
  );
  const { status } = await client.request(method, path, body);
  server.app.set("query parser", "simple");
  return { status, parameterNames: [...names] };
}

async function sendMutatedRequest({ client, method, path, body }, overrides) {
  const request = {
    path,
    body: body instanceof FormData ? body : JSON.stringify(body),
    ...overrides,
  };
  const response = await fetch(server.url + request.path, {
    method,
    body: request.body,
    redirect: "manual",
    headers: {
      Authorization: `Bearer ${client.token}`,
      ...(!(request.body instanceof FormData) && { "Content-Type": "application/json" }),
      ...request.headers,
    },
  });
  await response.arrayBuffer();
  return response.status;
}

for (const row of ACCESS_ROWS) {
  test(`${row.route} answers malformed input without a server error`, async () => {
    const actorIndex = row.expected.findLastIndex((status) => status < 400);
    const prepareValidRequest = () => prepareRequest(row, fixture, ACTOR_NAMES[actorIndex]);
    let request = await prepareValidRequest();
    const { status: validStatus, parameterNames } = await traceRequest(request);
    assert.equal(validStatus, row.expected[actorIndex]);

    let status = validStatus;
    let groups = listMutationGroups(request, { parameterNames, foreignIds });
    const failures = [];
    for (const groupIndex of groups.keys()) {
      for (const mutationIndex of sampleItems([...groups[groupIndex].keys()])) {
        if (status < 300 && !REPEATABLE_METHODS.includes(request.method)) {
          request = await prepareValidRequest();
          groups = listMutationGroups(request, { parameterNames, foreignIds });
        }
        const overrides = groups[groupIndex][mutationIndex]();
        status = await sendMutatedRequest(request, overrides);
        if (status >= 500) failures.push(inspect(overrides, { maxStringLength: 300 }));
      }
    }
    assert.deepEqual([...failures, ...takeLoggedErrors()], []);
  });
}

test("every socket event takes malformed payloads without a server error", async () => {
  const client = await sender.connectSocket();
  const serverSocket = server.services.realtime.io.of("/").sockets.get(client.socket.id);
  const buildPayload = () => ({ clientId: randomUUID(), chatId: chat.id, text: "Hello" });

  for (const eventName of [...serverSocket.eventNames(), "unknown", "__proto__"]) {
    const fieldPayloads = listFieldPaths(buildPayload()).flatMap((fieldPath) =>
      sampleItems(MALFORMED_JSON_VALUES).map((json) =>
        replaceValue(buildPayload(), fieldPath, json),
      ),
    );
    for (const payloadJson of [...MALFORMED_JSON_VALUES, ...fieldPayloads]) {
      client.socket.io.engine.write(`${EVENT_PACKET_TYPE}["${eventName}",${payloadJson}]`);
    }
    assert.equal((await emitMessage(client, chat, eventName)).message.text, eventName);
  }
  assert.deepEqual(takeLoggedErrors(), []);
});

test("a malformed packet affects no other socket", async () => {
  const bystander = await sender.connectSocket();
  for (const packet of [
    "",
    "2",
    "2[",
    "2{}",
    "2[{}]",
    "9",
    "0/unknown,",
    "51-[]",
    Buffer.alloc(4),
  ]) {
    const { socket } = await sender.connectSocket();
    socket.io.engine.write(packet);
  }
  assert.equal((await emitMessage(bystander, chat, "Hello")).message.text, "Hello");
  assert.deepEqual(takeLoggedErrors(), []);
});

test("a handshake with a malformed token is refused as not signed in", async () => {
  for (const token of [...MALFORMED_STRINGS, undefined, null, 1, [], {}]) {
    await assert.rejects(connectSocketClient(server.url, token), {
      message: "Sign in to continue",
    });
  }
});
