import assert from "node:assert/strict";
import { test } from "node:test";
import { createBooking, createResource, FUTURE_DAY } from "../../server/planner/fixtures.js";
import { clickButton } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin" });

for (const viewport of ["phone", "desktop"]) {
  test(`Booking edit (${viewport})`, async () => {
    const user = await server.createUser();
    const { id } = await createBooking(user, await createResource(admin));
    const url = `${server.url}/health`;
    const page = await openPage({ user, path: `planner?day=${FUTURE_DAY}&filter=mine`, viewport });
    await page.getByRole("button", { name: "Shift handover" }).first().click();
    await clickButton(page, "Edit booking");
    await page.getByLabel("Title").fill("Audit preparation");
    await page.getByLabel("Description").fill(`Agenda: ${url}`);
    await clickButton(page, "Save");

    await page.getByRole("heading", { name: "Audit preparation" }).waitFor();
    const { title, description } = (await user.get(`/bookings/${id}`)).body;
    assert.deepEqual([title, description], ["Audit preparation", `Agenda: ${url}`]);
    const [openedPage] = await Promise.all([
      page.context().waitForEvent("page"),
      page.getByRole("link", { name: url }).click(),
    ]);
    await openedPage.waitForURL(url);
  });
}
