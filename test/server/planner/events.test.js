import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { listNotificationKinds } from "../notifications/fixtures.js";
import { buildEvent, buildPeriod, createEvent } from "./fixtures.js";

const MAY_DAY = {
  allDay: true,
  start: "2027-05-01T00:00:00+02:00",
  end: "2027-05-02T00:00:00+02:00",
};

const server = await startTestServer();
const editor = await server.createUser({ role: "editor" });
after(() => server.stop());

/** An event for a new group, and a `member` of that group. */
async function createGroupEvent(overrides) {
  const group = await server.createGroup();
  const createMember = (fields) => server.createUser({ groupIds: [group.id], ...fields });
  const event = await createEvent(editor, group.id, overrides);
  return { event, path: `/events/${event.id}`, member: await createMember(), createMember };
}

async function listIds(user, query) {
  const { body } = await user.get(`/events?${new URLSearchParams(query)}`);
  return body.items.map((event) => event.id);
}

test("an event is listed for its audience alone", async () => {
  const { event, member } = await createGroupEvent();
  assert.deepEqual(await listIds(member), [event.id]);
  assert.deepEqual(await listIds(await server.createUser({ role: "admin" })), []);
});

test("an unknown group in the audience is refused", async () => {
  const response = await editor.post("/events", buildEvent(randomUUID()));
  assert.deepEqual(Object.keys(response.body.fields), ["audienceGroupIds"]);
});

for (const [role, expectedStatus] of [
  ["editor", 403],
  ["admin", 200],
]) {
  test(`a change by another ${role} in the audience answers ${expectedStatus}`, async () => {
    const { path, createMember } = await createGroupEvent();
    const user = await createMember({ role });
    assert.equal((await user.patch(path, { audienceGroupIds: [] })).status, expectedStatus);
  });
}

for (const [city, offset] of [
  ["Berlin", "+02:00"],
  ["New York", "-04:00"],
]) {
  test(`an all-day event on 1 May is listed on that day alone in ${city}`, async () => {
    const { event, member } = await createGroupEvent(MAY_DAY);
    const from = `2027-05-01T00:00:00${offset}`;
    const to = `2027-05-02T00:00:00${offset}`;
    assert.deepEqual(await listIds(member, { to: from }), []);
    assert.deepEqual(await listIds(member, { from, to }), [event.id]);
    assert.deepEqual(await listIds(member, { from: to }), []);
  });
}

test("a second answer replaces the first", async () => {
  const { path, member } = await createGroupEvent();
  await member.put(`${path}/answer`, { answer: "going" });
  const { body } = await member.put(`${path}/answer`, { answer: "maybe" });
  assert.deepEqual(body.answerCounts, { going: 0, maybe: 1, notGoing: 0 });
});

test("the respondents are listed by answer", async () => {
  const { path, member } = await createGroupEvent();
  await member.put(`${path}/answer`, { answer: "going" });
  await editor.put(`${path}/answer`, { answer: "notGoing" });
  const { items } = (await editor.get(`${path}/answers?answer=going`)).body;
  assert.deepEqual(
    items.map((person) => person.id),
    [member.id],
  );
});

test("the answer of someone who left the audience is not counted", async () => {
  const { path, member } = await createGroupEvent();
  await member.put(`${path}/answer`, { answer: "going" });
  assert.equal((await editor.patch(path, { audienceGroupIds: [] })).body.answerCounts.going, 0);
});

test("each move notifies those who answered, and nobody else", async () => {
  const { path, member, createMember } = await createGroupEvent();
  const memberWithoutAnswer = await createMember();
  await member.put(`${path}/answer`, { answer: "going" });
  await editor.patch(path, buildPeriod("12:00", "13:00"));
  await editor.patch(path, { location: "Hall 2" });
  assert.deepEqual(await listNotificationKinds(member), ["eventMoved", "eventMoved"]);
  assert.deepEqual(await listNotificationKinds(memberWithoutAnswer), []);
});

test("a new title with the same period notifies nobody", async () => {
  const { event, path, member } = await createGroupEvent();
  await member.put(`${path}/answer`, { answer: "going" });
  await editor.patch(path, { title: "Renamed", start: event.start, end: event.end });
  assert.deepEqual(await listNotificationKinds(member), []);
});

test("deleting an upcoming event notifies those who planned to attend", async () => {
  const { path, member } = await createGroupEvent();
  await member.put(`${path}/answer`, { answer: "going" });
  await editor.delete(path);
  assert.deepEqual(await listNotificationKinds(member), ["eventCancelled"]);
});

test("repeating a create does not restore a deleted event", async () => {
  const { event, path, member } = await createGroupEvent();
  await editor.delete(path);
  await editor.post("/events", event);
  assert.deepEqual(await listIds(member), []);
});

test("the calendar file of an all-day event has dates without a time", async () => {
  const { path, member } = await createGroupEvent(MAY_DAY);
  const content = (await member.get(`${path}/calendar.ics`)).body.toString();
  assert.match(content, /^DTSTART;VALUE=DATE:20270501\r\nDTEND;VALUE=DATE:20270502\r$/m);
});

test("a line break in the title adds no property to the calendar file", async () => {
  const { path, member } = await createGroupEvent({ title: "Fest; Süd\r\nATTENDEE:x" });
  const content = (await member.get(`${path}/calendar.ics`)).body.toString();
  assert.match(content, /^SUMMARY:Fest\\; Süd\\nATTENDEE:x\r$/m);
});
