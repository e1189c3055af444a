import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createLocalPushService } from "../../dev/localPushService";
import { socket } from "../../src/libs/socket";
import { createTestPushService } from "../support/pushService";
import { createGroup, createUser, renderApp } from "./support/app";

global.Notification = Object.assign(jest.fn(), { requestPermission: async () => "granted" });
global.focus = jest.fn();
beforeEach(() => Notification.mockClear());

/** Returns a reader, and a function that publishes a post which tags them. */
async function createReader() {
  const group = await createGroup();
  const reader = await createUser({ groupIds: [group.id] });
  const editor = await createUser({ role: "admin", displayName: "Jörg Maier" });
  const channelInput = { name: group.name, audienceGroupIds: [group.id], editorIds: [editor.id] };
  const channelId = (await editor.api.post("/channels", channelInput)).data.id;
  const post = {
    channelId,
    title: "Shift plan",
    bodyHtml: "<p>Read it</p>",
    state: "published",
    mentionedUserIds: [reader.id],
  };
  return { reader, publishPost: () => editor.api.post("/news", post) };
}

const waitForNotice = () =>
  waitFor(() =>
    expect(Notification).toHaveBeenCalledWith(
      "Jörg Maier tagged you",
      expect.objectContaining({ body: "Shift plan" }),
    ),
  );
const findOpenPost = () => screen.findByLabelText("Write a comment");

test("a tag raises a notice that opens the post", async () => {
  const { reader, publishPost } = await createReader();
  await renderApp({ user: reader, pushService: createLocalPushService() });
  await waitFor(() => expect(socket.connected).toBe(true));
  await publishPost();
  await waitForNotice();
  act(() => Notification.mock.instances[0].onclick());
  expect(await findOpenPost()).toBeOnTheScreen();
});

test("a tag missed while the app was closed raises a notice at the next sync", async () => {
  const { reader, publishPost } = await createReader();
  await publishPost();
  await renderApp({ user: reader, pushService: createLocalPushService() });
  await waitForNotice();
  expect(Notification).toHaveBeenCalledTimes(1);
});

test("any PushService can open a notification's target", async () => {
  const { reader, publishPost } = await createReader();
  const pushService = createTestPushService();
  await publishPost();
  await renderApp({ user: reader, pushService });
  const [notification] = (await reader.api.get("/notifications")).data.items;
  act(() => pushService.emit(notification));
  expect(await findOpenPost()).toBeOnTheScreen();
});

test("the main switch disables the PushService", async () => {
  const pushService = createTestPushService();
  await renderApp({ user: await createUser(), path: "notifications/settings", pushService });
  await waitFor(() => expect(pushService.isEnabled).toBe(true));
  fireEvent.press(await screen.findByRole("switch", { name: "System notices" }));
  await waitFor(() => expect(pushService.isEnabled).toBe(false));
});

test("settings show a hint when permission is declined", async () => {
  const pushService = createTestPushService({ isGranted: false });
  await renderApp({ user: await createUser(), path: "notifications/settings", pushService });
  expect(await screen.findByText(/^Notifications are blocked/)).toBeOnTheScreen();
});

test("without a PushService, settings say that system notices cannot be shown", async () => {
  await renderApp({ user: await createUser(), path: "notifications/settings" });
  expect(await screen.findByText(/cannot show system notices/)).toBeOnTheScreen();
});
