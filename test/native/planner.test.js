import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import {
  createGroup,
  createUser,
  expectText,
  fillField,
  pressAlertButton,
  pressButton,
  pressControl,
  renderApp,
} from "./support/app";
import { pickDate } from "./support/datePicker";

const DAY = "2099-05-04";

const toLocalDate = (time) => new Date(`${DAY}T${time}`);
const PERIOD = { start: toLocalDate("10:00"), end: toLocalDate("11:00") };

/** An admin with a new resource, which they have booked for PERIOD. */
async function createBookedResource() {
  const user = await createUser({ role: "admin" });
  const { data: resource } = await user.api.post("/resources", {
    name: `Room ${user.id}`,
    capacity: 8,
  });
  const { data: booking } = await user.api.post("/bookings", {
    resourceId: resource.id,
    title: "Shift handover",
    ...PERIOD,
  });
  return { user, resource, booking };
}

/** An editor with an event in PERIOD for a new group. */
async function createOwnEvent() {
  const user = await createUser({ role: "editor" });
  const audienceGroupIds = [(await createGroup()).id];
  const { data: event } = await user.api.post("/events", {
    title: "Safety briefing",
    audienceGroupIds,
    ...PERIOD,
  });
  return { user, event };
}

test("a new booking at a picked time shows in the day's list", async () => {
  const { user, resource } = await createBookedResource();
  await renderApp({ user, path: `planner?day=${DAY}&filter=mine` });
  await pressButton("New booking");
  await fillField("Title", "Team talk");
  await pressButton("Resource: Choose…");
  await fillField("Search resources", resource.name);
  await pressControl("radio", resource.name);
  await pickDate(/^Start: time/, toLocalDate("06:15"));
  await pressButton("Book");
  await expectText(/6:15.*–.*7:15/);
});

test("the booking form shows the resource's capacity and busy times", async () => {
  const { user, resource } = await createBookedResource();
  await renderApp({ user, path: `planner?day=${DAY}&filter=${resource.id}` });
  await pressButton("New booking");
  await expectText("Capacity: 8");
  await expectText(/^10:00.*11:00/);
});

test("a booking opens from the week's grid", async () => {
  const { user } = await createBookedResource();
  await renderApp({ user, path: `planner?day=${DAY}&filter=mine&view=week` });
  fireEvent.press(await screen.findByLabelText(/^Shift handover/));
  await expectText("Made this booking");
});

test("a link added to a booking's description opens in the browser", async () => {
  const { user, booking } = await createBookedResource();
  await renderApp({ user, path: `bookings/${booking.id}` });
  await pressButton("Edit booking");
  await fillField("Description", "(https://example.com/abc) ftp://example.com");
  await pressButton("Save");
  fireEvent.press(await screen.findByRole("link"));
  expect(openURL).toHaveBeenCalledWith("https://example.com/abc");
});

test("cancelling a booking stores its state", async () => {
  const { user, booking } = await createBookedResource();
  await renderApp({ user, path: `bookings/${booking.id}` });
  await pressButton("Cancel booking");
  pressAlertButton("Yes, cancel it");
  await screen.findAllByText("Booking cancelled");
  expect((await user.api.get(`/bookings/${booking.id}`)).data.state).toBe("cancelled");
});

test("a new event needs an audience", async () => {
  await renderApp({ user: await createUser({ role: "editor" }), path: "events/new" });
  await fillField("Title", "Summer party");
  await pressButton("Save");
  await expectText("This field is required");
});

test("an event can be changed to last all day", async () => {
  const { user, event } = await createOwnEvent();
  await renderApp({ user, path: `events/${event.id}` });
  await pressButton("Edit event");
  await pressControl("switch", "All day");
  await pressButton("Save");
  await screen.findByText("Organiser");
  const { data } = await user.api.get(`/events/${event.id}`);
  expect(data).toMatchObject({ allDay: true, start: `${DAY}T00:00:00.000Z` });
});

test("answering maybe is counted, and lists nobody as going", async () => {
  const { user, event } = await createOwnEvent();
  await renderApp({ user, path: `events/${event.id}` });
  await pressControl("radio", "Maybe");
  await pressButton(/Maybe: 1/);
  await expectText("Nobody has given this answer");
});

test("a deleted event leaves the day's list", async () => {
  const { user } = await createOwnEvent();
  await renderApp({ user, path: `planner?day=${DAY}&filter=events` });
  await pressButton(/Safety briefing/);
  await pressButton("Delete event");
  pressAlertButton("Delete");
  await expectText("Nothing planned");
});
