import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import MessageList from "../../src/components/chats/MessageList";
import { createUser, fillField, pressAlertButton, pressButton, renderApp } from "./support/app";

// Wraps the real list, to count its renders.
jest.mock("../../src/components/chats/MessageList", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../../src/components/chats/MessageList").default),
}));

// React Native's mock of TextInput lacks this method.
TextInput.prototype.setSelection = jest.fn();

const MESSAGE_TEXT = "Bitte das Tor vor der Nachtschicht schließen";

/** Creates a group of `admin` and `member` with one message of the admin. */
async function createGroup() {
  const admin = await createUser({ displayName: "Ana Pop" });
  const member = await createUser({ displayName: "Ben Roth" });
  const input = { kind: "group", title: "Night shift", memberIds: [member.id] };
  const path = `chats/${(await admin.api.post("/chats", input)).data.id}`;
  await admin.api.post(`/${path}/messages`, { text: MESSAGE_TEXT });
  return { admin, member, path };
}

async function performGesture(testId, events) {
  await screen.findByTestId("message");
  fireGestureHandler(getByGestureTestId(testId), events);
}

/** All native tests share one server, so a person who is searched for needs a unique name. */
async function choosePerson() {
  const person = await createUser({ displayName: `Cem ${crypto.randomUUID()}` });
  await fillField("Search people", person.displayName);
  fireEvent.press(await screen.findByText(person.displayName));
  return person;
}

test("a chat opens from the list and sends a message", async () => {
  const { member } = await createGroup();
  await renderApp({ user: member, path: "chats" });
  await pressButton(/Night shift/);
  await fillField("Message", "Done");
  await pressButton("Send");
  expect(await screen.findByText("sent")).toBeOnTheScreen();
});

test("typing does not render the message list", async () => {
  const { admin, path } = await createGroup();
  await renderApp({ user: admin, path });
  await screen.findByTestId("message");
  // The first keystroke also flushes the renders that loading has scheduled.
  fireEvent.changeText(screen.getByLabelText("Message"), "D");
  const renderCount = MessageList.mock.calls.length;
  fireEvent.changeText(screen.getByLabelText("Message"), "Done");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Done");
  expect(MessageList).toHaveBeenCalledTimes(renderCount);
});

test("the member picker inserts a tag", async () => {
  const { admin, path } = await createGroup();
  await renderApp({ user: admin, path });
  await fillField("Message", "@be");
  fireEvent.press(await screen.findByText("Ben Roth"));
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("@Ben Roth ");
});

test("swiping a message starts a reply to it", async () => {
  const { member, path } = await createGroup();
  await renderApp({ user: member, path });
  const swipeEvent = { state: State.ACTIVE, translationX: 80 };
  await performGesture("messageSwipe", [swipeEvent, swipeEvent]);
  await screen.findByRole("button", { name: "Cancel" });
  await fillField("Message", "Done");
  await pressButton("Send");
  await screen.findByText("sent");
  const [reply] = (await member.api.get(`/${path}/messages`)).data.items;
  expect(reply.replyTo.text).toBe(MESSAGE_TEXT);
});

test("a message is translated from its actions", async () => {
  const { member, path } = await createGroup();
  await renderApp({ user: member, path });
  await performGesture("messageLongPress");
  await pressButton("Translate");
  expect(await screen.findByText(`[en] ${MESSAGE_TEXT}`)).toBeOnTheScreen();
});

test("a reaction shows below its message", async () => {
  const { member, path } = await createGroup();
  await renderApp({ user: member, path });
  await performGesture("messageLongPress");
  fireEvent.press(await screen.findByText("👍"));
  expect(await screen.findByRole("checkbox", { name: "👍 1" })).toBeChecked();
});

test("an edited message is marked as edited", async () => {
  const { admin, path } = await createGroup();
  await renderApp({ user: admin, path });
  await performGesture("messageLongPress");
  await pressButton("Edit");
  await screen.findByDisplayValue(MESSAGE_TEXT);
  await fillField("Message", "Gate 3");
  await pressButton("Send");
  expect(await screen.findByText(/^edited/)).toBeOnTheScreen();
});

test("a message is withdrawn after a confirmation", async () => {
  const { admin, path } = await createGroup();
  await renderApp({ user: admin, path });
  await performGesture("messageLongPress");
  await pressButton("Withdraw");
  pressAlertButton("Withdraw");
  expect(await screen.findByText("Message withdrawn")).toBeOnTheScreen();
});

test("Seen by lists the members who have read a message", async () => {
  const { admin, member, path } = await createGroup();
  await member.api.put(`/${path}/read`, { seq: 1 });
  await renderApp({ user: admin, path });
  await performGesture("messageLongPress");
  await pressButton("Seen by");
  expect(await screen.findByText("Ben Roth")).toBeOnTheScreen();
});

test("a link to a person opens the direct chat", async () => {
  const partner = await createUser({ displayName: "Ben Roth" });
  await renderApp({ user: await createUser(), path: `chats/with/${partner.id}` });
  expect(await screen.findByRole("heading", { name: "Ben Roth" })).toBeOnTheScreen();
});

test("a new group opens after it is created", async () => {
  await renderApp({ user: await createUser(), path: "chats/new" });
  await pressButton(/^New group/);
  await fillField("Group name", "Day shift");
  await pressButton(/Add people/);
  await choosePerson();
  await pressButton("Close");
  await pressButton("Create group");
  expect(await screen.findByText("2 people")).toBeOnTheScreen();
});

test("a group admin renames the group", async () => {
  const { admin, path } = await createGroup();
  await renderApp({ user: admin, path: `${path}/details` });
  await pressButton("Rename group");
  await fillField("Group name", "Day shift");
  await pressButton("Save");
  expect(await screen.findByText("Day shift")).toBeOnTheScreen();
});

test("a group admin adds a member", async () => {
  const { admin, path } = await createGroup();
  await renderApp({ user: admin, path: `${path}/details` });
  await pressButton(/^Add people/);
  const newMember = await choosePerson();
  await pressButton("Save");
  await screen.findByText("Saved");
  expect((await newMember.api.get(`/${path}`)).data.memberCount).toBe(3);
});

test("a group admin removes a member", async () => {
  const { admin, path } = await createGroup();
  await renderApp({ user: admin, path: `${path}/details` });
  await pressButton(/Ben Roth/);
  await pressButton("Remove from group");
  pressAlertButton("Remove");
  await waitFor(() => expect(screen.queryAllByText("Ben Roth").length).toBe(0));
});

test("a muted chat is not counted on the tab", async () => {
  const { member, path } = await createGroup();
  await renderApp({ user: member, path: `${path}/details` });
  fireEvent.press(await screen.findByRole("switch", { name: "Mute" }));
  await pressButton("Back");
  await screen.findByLabelText("Muted");
  expect(screen.getByRole("tab", { name: /^Chats/ })).toHaveAccessibleName("Chats");
});

test("leaving a group removes it from the list", async () => {
  const { member, path } = await createGroup();
  await renderApp({ user: member, path: `${path}/details` });
  await pressButton("Leave group");
  pressAlertButton("Leave group");
  expect(await screen.findByText("No chats yet")).toBeOnTheScreen();
});

test("shared media has an empty state", async () => {
  const { member, path } = await createGroup();
  await renderApp({ user: member, path: `${path}/media` });
  expect(await screen.findByText("Nothing shared yet")).toBeOnTheScreen();
});

test("a refused message is corrected and sent", async () => {
  const { admin, member, path } = await createGroup();
  await renderApp({ user: admin, path });
  await fillField("Message", "@be");
  fireEvent.press(await screen.findByText("Ben Roth"));
  await member.api.delete(`/${path}/members/${member.id}`);
  await pressButton("Send");
  await screen.findByText("Only people who can see this may be tagged");
  await pressButton("Edit");
  await screen.findByText("Edit message");
  await fillField("Message", "Anyone?");
  await pressButton("Send");
  await waitFor(() => expect(screen.queryAllByText("sent").length).toBe(2));
  expect(screen.queryByText("failed")).not.toBeOnTheScreen();
});
