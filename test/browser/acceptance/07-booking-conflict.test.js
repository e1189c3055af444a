import assert from "node:assert/strict";
import { test } from "node:test";
import { createBooking, createResource } from "../../server/planner/fixtures.js";
import { clickButton, expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";
import { fillBookingForm } from "../../support/plannerPage.js";

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin" });
await createBooking(admin, await createResource(admin, { name: "Room 1" }), {
  start: "2027-02-01T10:00:00+01:00",
  end: "2027-02-01T11:00:00+01:00",
});

for (const viewport of ["phone", "desktop"]) {
  test(`Booking conflict (${viewport})`, async () => {
    const page = await openPage({ user: await server.createUser(), path: "planner", viewport });
    await fillBookingForm(page, {
      title: "Team talk",
      resourceName: "Room 1",
      day: "2027-02-01",
      startTime: "10:30",
      endTime: "11:30",
    });
    await clickButton(page, "Book");
    await expectText(page, "Resource already booked for this time");
    assert.equal(await page.getByLabel("Title").inputValue(), "Team talk");
    assert.equal((await admin.get("/bookings")).body.items.length, 1);
  });
}
