import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import * as fc from "fast-check";
import { hasOverlap, listBucketIndexes } from "../../../common/plannerPeriods.js";
import { startTestServer } from "../../support/testServer.js";
import { listNotificationKinds } from "../notifications/fixtures.js";
import {
  buildBooking,
  buildPeriod,
  createBooking,
  createResource,
  insertDenseMonth,
} from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

/** A new resource that a new user has booked from 10:00 to 11:00. */
async function createBookedResource() {
  const owner = await server.createUser();
  const resource = await createResource(admin);
  const booking = await createBooking(owner, resource);
  const postBooking = (overrides) => owner.post("/bookings", buildBooking(resource, overrides));
  return { owner, resource, booking, path: `/bookings/${booking.id}`, postBooking };
}

async function listIds(query) {
  const { body } = await admin.get(`/bookings?${new URLSearchParams(query)}`);
  return body.items.map((booking) => booking.id);
}

for (const [startTime, endTime, expectedStatus] of [
  ["09:00", "10:00", 201],
  ["11:00", "12:00", 201],
  ["09:00", "12:00", 409],
  ["10:15", "10:45", 409],
  ["10:30", "11:30", 409],
]) {
  test(`with 10:00–11:00 booked, ${startTime}–${endTime} answers ${expectedStatus}`, async () => {
    const { postBooking } = await createBookedResource();
    assert.equal((await postBooking(buildPeriod(startTime, endTime))).status, expectedStatus);
  });
}

test("a conflict names the first later gap that is long enough", async () => {
  const { postBooking } = await createBookedResource();
  await postBooking(buildPeriod("11:30", "12:00"));
  await postBooking(buildPeriod("13:00", "14:00"));
  assert.deepEqual((await postBooking(buildPeriod("10:30", "11:30"))).body, {
    code: "booking_conflict",
    message: "Resource already booked for this time",
    nextFreeSlot: buildPeriod("12:00", "13:00"),
  });
});

for (const userCount of [2, 50]) {
  test(`${userCount} simultaneous requests for one slot leave exactly one booking`, async () => {
    const resource = await createResource(admin);
    const users = await Promise.all(Array.from({ length: userCount }, () => server.createUser()));
    const responses = await Promise.all(
      users.map((user) => user.post("/bookings", buildBooking(resource))),
    );
    const statuses = responses.map((response) => response.status).sort();
    assert.deepEqual(statuses, [201, ...Array(userCount - 1).fill(409)]);
    assert.equal((await listIds({ resourceId: resource.id })).length, 1);
  });
}

test("of two simultaneous moves into one slot, exactly one succeeds", async () => {
  const { owner, resource, booking } = await createBookedResource();
  const laterBooking = await createBooking(owner, resource, buildPeriod("12:00", "13:00"));
  const moveBooking = ({ id }) => owner.patch(`/bookings/${id}`, buildPeriod("15:00", "16:00"));
  const responses = await Promise.all([booking, laterBooking].map(moveBooking));
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
});

test("a booking is accepted exactly when it overlaps no accepted one", async () => {
  const periodArbitrary = fc
    .tuple(fc.integer({ min: 10, max: 19 }), fc.integer({ min: 1, max: 4 }))
    .map(([hour, hourCount]) => buildPeriod(`${hour}:00`, `${hour + hourCount}:00`));
  const property = fc.asyncProperty(fc.array(periodArbitrary), async (periods) => {
    const resource = await createResource(admin);
    const acceptedPeriods = [];
    for (const period of periods) {
      const isTaken = acceptedPeriods.some((accepted) => hasOverlap(accepted, period));
      const response = await admin.post("/bookings", buildBooking(resource, period));
      assert.equal(response.status, isTaken ? 409 : 201);
      if (!isTaken) acceptedPeriods.push(period);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

for (const [name, overrides, field, expectedCode] of [
  ["an end equal to the start", buildPeriod("12:00", "12:00"), "end", "end_before_start"],
  ["a duration of years", { end: "2199-01-01T00:00:00Z" }, "end", "duration_too_long"],
  ["a start without a zone", { start: "2099-05-04T08:00:00" }, "start", "invalid"],
  ["a start in the year 0", { start: "0000-01-01T00:00:00Z" }, "start", "invalid"],
  ["a blank title", { title: " " }, "title", "required"],
  ["an unknown resource", { resourceId: randomUUID() }, "resourceId", "resource_unavailable"],
]) {
  test(`${name} is refused with ${expectedCode}`, async () => {
    const { postBooking } = await createBookedResource();
    assert.equal((await postBooking(overrides)).body.fields[field].code, expectedCode);
  });
}

test("repeating a create returns the stored booking instead of a conflict", async () => {
  const { booking, postBooking } = await createBookedResource();
  assert.deepEqual((await postBooking({ id: booking.id })).body, booking);
});

test("a booking can be extended over its own period", async () => {
  const { owner, path } = await createBookedResource();
  const { end } = buildPeriod("10:00", "12:00");
  assert.equal((await owner.patch(path, { end })).body.end, end);
});

test("a start after the stored end is refused", async () => {
  const { owner, path } = await createBookedResource();
  const { start } = buildPeriod("12:00", "13:00");
  assert.equal((await owner.patch(path, { start })).body.fields.end.code, "end_before_start");
});

test("a cancelled booking frees its slot", async () => {
  const { owner, path, postBooking } = await createBookedResource();
  await owner.patch(path, { state: "cancelled" });
  assert.equal((await postBooking()).status, 201);
});

test("a cancelled booking cannot be restored once its slot is taken", async () => {
  const { owner, path, postBooking } = await createBookedResource();
  await owner.delete(path);
  await postBooking();
  assert.equal((await owner.patch(path, { state: "active" })).status, 409);
});

test("the owner is notified once of an admin's repeated change", async () => {
  const { owner, path } = await createBookedResource();
  await admin.patch(path, { title: "Audit" });
  await admin.patch(path, { title: "Audit" });
  assert.deepEqual(await listNotificationKinds(owner), ["bookingChanged"]);
});

test("the owner is notified when an admin cancels", async () => {
  const { owner, path } = await createBookedResource();
  await admin.patch(path, { state: "cancelled" });
  assert.deepEqual(await listNotificationKinds(owner), ["bookingCancelled"]);
});

test("a new booking invalidates its bucket in a colleague's app", async (context) => {
  const { socket, waitForEvent } = await (await server.createUser()).connectSocket();
  context.after(() => socket.close());
  const { booking } = await createBookedResource();
  const { queryKey } = await waitForEvent("changed", (change) => change.queryKey.length > 1);
  assert.deepEqual(queryKey, ["planner", "bookings", "bucket", ...listBucketIndexes(booking)]);
});

test("a range lists a booking that began before it", async () => {
  const { resource, booking } = await createBookedResource();
  const { start: from, end: to } = buildPeriod("10:30", "12:00");
  assert.deepEqual(await listIds({ resourceId: resource.id, from, to }), [booking.id]);
});

test("a range omits a booking that ends at its start", async () => {
  const { resource, booking } = await createBookedResource();
  assert.deepEqual(await listIds({ resourceId: resource.id, from: booking.end }), []);
});

test("paging returns each of a month's 2,000 bookings once", async () => {
  await insertDenseMonth(server, admin, "2031-03-01");
  const range = "from=2031-03-01T00:00:00Z&to=2031-04-01T00:00:00Z";
  const ids = [];
  let cursor = "";
  while (cursor !== null) {
    const { body } = await admin.get(`/bookings?${range}&limit=100&after=${cursor}`);
    ids.push(...body.items.map((booking) => booking.id));
    cursor = body.next;
  }
  assert.deepEqual([ids.length, new Set(ids).size], [2000, 2000]);
});

test("the calendar file gives the period in UTC and the resource as location", async () => {
  const { owner, path } = await createBookedResource();
  const content = (await owner.get(`${path}/calendar.ics`)).body.toString();
  assert.match(content, /^DTSTART:20990504T100000Z\r\nDTEND:20990504T110000Z\r$/m);
  assert.match(content, /^LOCATION:Room 1\r$/m);
});
