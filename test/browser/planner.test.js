import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import {
  buildPeriod,
  createBooking,
  createEvent,
  createResource,
  FUTURE_DAY,
  insertDenseMonth,
} from "../server/planner/fixtures.js";
import {
  clickButton,
  expectNoText,
  expectText,
  findText,
  waitForServiceWorker,
} from "../support/browser.js";
import { waitForStoredText } from "../support/browserStorage.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { fillBookingForm } from "../support/plannerPage.js";
import { waitUntil } from "../support/waitUntil.js";

const FORM_SLOT = { day: "2026-06-01", startTime: "10:00", endTime: "11:00" };
const API_SLOT = { start: "2026-06-01T10:00:00+02:00", end: "2026-06-01T11:00:00+02:00" };

const { server, openPage } = await startBrowserSuite();
const admin = await server.createUser({ role: "admin" });

const findRadio = (page, name) => page.getByRole("radio", { name });

async function readDateTime(page, label) {
  const date = await page.getByLabel(`${label}: date`).inputValue();
  return `${date} ${await page.getByLabel(`${label}: time`).inputValue()}`;
}

/** Books FORM_SLOT of a new resource as a new user without a connection. */
async function bookOffline(resourceName) {
  const user = await server.createUser();
  const resource = await createResource(admin, { name: resourceName });
  const page = await openPage({ user, path: `planner?day=${FORM_SLOT.day}&filter=mine` });
  await expectText(page, "Nothing planned");
  await waitForStoredText(page, resourceName);
  await page.context().setOffline(true);
  await fillBookingForm(page, { title: "Team talk", resourceName, ...FORM_SLOT });
  await clickButton(page, "Book");
  await expectText(page, "Unconfirmed");
  const listBookings = async () => (await user.get(`/bookings?userId=${user.id}`)).body.items;
  return { page, resource, listBookings };
}

test("a night shift across the clock change shows as 22:00–06:00 on both days", async () => {
  const { id } = await createResource(admin);
  const page = await openPage({ user: admin, path: `planner?day=2027-03-28&filter=${id}` });
  await clickButton(page, "New booking");
  await page.getByLabel("Title").fill("Night shift");
  await page.getByLabel("Start: time").fill("22:00");
  await page.getByLabel("Start: date").fill("2027-03-27");
  await page.getByLabel("End: date").fill("2027-03-28");
  await page.getByLabel("End: time").fill("06:00");
  await clickButton(page, "Book");
  await findRadio(page, /28 March · 1 entry/).waitFor();
  await findRadio(page, /27 March · 1 entry/).click();
  await findText(page, "22:00–06:00").click();
  await expectText(page, "22:00–06:00 · 7 h");
});

test("in New York the week starts on Sunday and 1 May's all-day event stays on 1 May", async () => {
  await createEvent(admin, server.everyoneGroupId, {
    allDay: true,
    start: "2027-05-01T00:00:00Z",
    end: "2027-05-02T00:00:00Z",
  });
  const page = await openPage({
    user: admin,
    path: "planner?day=2027-05-01&filter=events",
    locale: "en-US",
    timezoneId: "America/New_York",
  });
  await expectText(page, "All day");
  const getLabel = (locator) => locator.getAttribute("aria-label");
  assert.equal(await getLabel(findRadio(page, /April/).first()), "Sunday, April 25");
  assert.equal(await getLabel(findRadio(page, /entr/)), "Saturday, May 1 · 1 entry");
});

test("pressing a free slot of the week starts a booking for that hour", async () => {
  const page = await openPage({ user: admin, path: "planner?day=2026-02-03&view=week" });
  await clickButton(page, /^Book Tuesday,? 3 February at 14:00$/);
  assert.equal(await readDateTime(page, "Start"), "2026-02-03 14:00");
  assert.equal(await readDateTime(page, "End"), "2026-02-03 15:00");
});

test("typing a start digit by digit moves the end with it", async () => {
  const page = await openPage({
    user: admin,
    path: `bookings/new?${new URLSearchParams(API_SLOT)}`,
  });
  // These digits mean the same whether the day or the month comes first, and on both clocks.
  await page.getByLabel("Start: date").pressSequentially("11112028");
  await page.getByLabel("Start: time").pressSequentially("0945");
  assert.equal(await readDateTime(page, "End"), "2028-11-11 10:45");
});

test("a booking made offline is unconfirmed until the server accepts it", async () => {
  const { page, listBookings } = await bookOffline("Van 1");
  await page.context().setOffline(false);
  await expectNoText(page, "Unconfirmed");
  await expectText(page, "Team talk");
  assert.equal((await listBookings()).length, 1);
});

test("an offline booking whose slot was taken moves to the next free one", async () => {
  const { page, resource, listBookings } = await bookOffline("Van 2");
  await createBooking(admin, resource, API_SLOT);
  await page.context().setOffline(false);
  await findText(page, "failed").click();
  await clickButton(page, "Edit");
  await clickButton(page, "Use next free slot: 11:00–12:00");
  await clickButton(page, "Book");
  await expectText(page, "11:00–12:00 · 1 h");
  await expectNoText(page, "failed");
  const [{ title, start }] = await listBookings();
  assert.deepEqual([title, start], ["Team talk", "2026-06-01T09:00:00.000Z"]);
});

test("after a reload with no network, next month's booking shows and opens", async () => {
  const user = await server.createUser();
  const now = new Date();
  const day = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 27))
    .toISOString()
    .slice(0, 10);
  await createBooking(user, await createResource(admin), {
    description: "Bring the logbook",
    start: `${day}T10:00:00Z`,
    end: `${day}T11:00:00Z`,
  });
  const page = await openPage({ user, path: "more", serviceWorkers: "allow" });
  await waitForServiceWorker(page);
  await waitForStoredText(page, "Bring the logbook");
  await page.context().setOffline(true);
  await page.goto(`${server.url}/app/planner?day=${day}&filter=mine`);
  await findText(page, "Shift handover").click();
  await expectText(page, "Bring the logbook");
});

test("a month with 2,000 bookings counts them all and scrolls to a day's last", async () => {
  await insertDenseMonth(server, admin, "2025-03-01");
  const page = await openPage({ user: admin, path: "planner?day=2025-03-25", viewport: "desktop" });
  await waitUntil(async () => (await findRadio(page, /· 80 entries/).count()) === 25);
  await findText(page, "08:00–09:00").first().hover();
  await page.mouse.wheel(0, 20_000);
  await expectText(page, "15:00–16:00");
});

test("overlapping bookings share one block in a phone's week, which lists them", async () => {
  const user = await server.createUser();
  for (const title of ["Audit", "Interview"]) {
    await createBooking(user, await createResource(admin, { name: `${title} room` }), { title });
  }
  const page = await openPage({ user, path: `planner?view=week&day=${FUTURE_DAY}&filter=mine` });
  await clickButton(page, "2 entries");
  await expectText(page, "Audit");
  await expectText(page, "Interview");
});

test("a half-hour booking is a 44-point target in a phone's week", async () => {
  const user = await server.createUser();
  const resource = await createResource(admin, { name: "Phone booth" });
  await createBooking(user, resource, { title: "Call", ...buildPeriod("10:00", "10:30") });
  const page = await openPage({ user, path: `planner?view=week&day=${FUTURE_DAY}&filter=mine` });
  const { width, height } = await page.getByRole("button", { name: "Call" }).boundingBox();
  assert.ok(Math.min(width, height) >= 44, `The block is ${width} by ${height}`);
});

test("an editor's new event appears in the open planner of its audience", async () => {
  const path = "planner?day=2026-09-01";
  const readerPage = await openPage({ user: await server.createUser(), path });
  await expectText(readerPage, "Nothing planned");
  const page = await openPage({ user: admin, path, viewport: "desktop" });
  await clickButton(page, "New event");
  await page.getByLabel("Title").fill("Summer party");
  await clickButton(page, "Add groups");
  await page.getByRole("checkbox", { name: "Everyone" }).click();
  await clickButton(page, "Done");
  await page.getByRole("switch", { name: "All day" }).click();
  await clickButton(page, "Save");
  await readerPage.getByRole("button", { name: "All day Summer party" }).waitFor();
});

test("an event downloads as a calendar file", async () => {
  const event = await createEvent(admin, server.everyoneGroupId, { title: "Prüfung 1/2" });
  const page = await openPage({ user: admin, path: `events/${event.id}` });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, "Add to my calendar"),
  ]);
  assert.match(download.suggestedFilename(), /\.ics$/);
  assert.match(await readFile(await download.path(), "utf8"), /^SUMMARY:Prüfung 1\/2\r$/m);
});

test("after booking, the calendar shows the booked day", async () => {
  const { name: resourceName } = await createResource(admin, { name: "Training room" });
  const page = await openPage({ user: admin, path: "planner?day=2026-01-05" });
  await fillBookingForm(page, {
    ...FORM_SLOT,
    day: "2026-09-14",
    title: "Induction",
    resourceName,
  });
  await clickButton(page, "Book");
  await expectText(page, "Induction");
});

test("the edit address of a colleague's booking shows no form", async () => {
  const booking = await createBooking(admin, await createResource(admin));
  const page = await openPage({
    user: await server.createUser(),
    path: `bookings/${booking.id}/edit`,
  });
  await expectText(page, "You are not allowed to do this");
});
