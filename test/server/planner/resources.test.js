import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { listNotifications } from "../notifications/fixtures.js";
import { buildBooking, createBooking, createResource } from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

test("search ignores letter case and accents", async () => {
  await createResource(admin, { name: "Prüfstand Süd" });
  const { items } = (await admin.get("/resources?q=prufst")).body;
  assert.deepEqual(
    items.map((resource) => resource.name),
    ["Prüfstand Süd"],
  );
});

test("renaming keeps the capacity", async () => {
  const { id } = await createResource(admin, { capacity: 8 });
  const response = await admin.patch(`/resources/${id}`, { name: "Room 2" });
  assert.deepEqual(response.body, { id, name: "Room 2", capacity: 8 });
});

test("null clears the capacity", async () => {
  const { id } = await createResource(admin);
  assert.equal((await admin.patch(`/resources/${id}`, { capacity: null })).body.capacity, null);
});

test("removing a resource with upcoming bookings is refused and changes nothing", async () => {
  const resource = await createResource(admin);
  const booking = await createBooking(admin, resource);
  const { status, body } = await admin.delete(`/resources/${resource.id}`);
  assert.deepEqual([status, body.code, body.bookingCount], [409, "resource_has_bookings", 1]);
  assert.deepEqual((await admin.get(`/bookings/${booking.id}`)).body, booking);
  assert.deepEqual((await admin.get(`/resources/${resource.id}`)).body, resource);
});

test("removing with cancelBookings notifies the owners of upcoming bookings", async () => {
  const owner = await server.createUser();
  const resource = await createResource(admin);
  const booking = await createBooking(owner, resource);
  await admin.delete(`/resources/${resource.id}?cancelBookings=true`);
  const [{ kind, target }] = await listNotifications(owner);
  assert.deepEqual([kind, target.id], ["bookingCancelled", booking.id]);
});

test("past bookings outlive their resource", async () => {
  const resource = await createResource(admin);
  const period = { start: "2020-01-06T10:00:00Z", end: "2020-01-06T11:00:00Z" };
  const booking = await createBooking(admin, resource, period);
  assert.equal((await admin.delete(`/resources/${resource.id}`)).status, 204);
  assert.deepEqual((await admin.get(`/bookings/${booking.id}`)).body, booking);
});

test("a removed resource cannot be booked", async () => {
  const resource = await createResource(admin);
  await admin.delete(`/resources/${resource.id}`);
  const response = await admin.post("/bookings", buildBooking(resource));
  assert.equal(response.body.fields.resourceId.code, "resource_unavailable");
});
