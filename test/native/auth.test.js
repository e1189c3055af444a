import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setItemAsync } from "expo-secure-store";
import { loadCredentials } from "../../src/libs/credentials";
import { IDLE_TIMEOUT_MS, WARNING_DURATION_MS } from "../../src/libs/idleTimer";
import { createEmail, NEW_PASSWORD } from "../server/auth/fixtures";
import { TEST_PASSWORD } from "../support/testPassword";
import {
  createUser,
  fillField,
  pressAlertButton,
  pressButton,
  queryRows,
  renderApp,
  takeMail,
} from "./support/app";

async function signIn(user, password = TEST_PASSWORD) {
  await renderApp();
  await fillField("Username", user.username);
  await fillField("Password", password);
  await pressButton("Sign in");
}

test("a wrong password shows the sign-in error", async () => {
  await signIn(await createUser(), "wrong");
  expect(await screen.findByText("Username or password incorrect")).toBeOnTheScreen();
});

test("signing in keeps the token in secure storage", async () => {
  const user = await createUser();
  await signIn(user);
  await screen.findByRole("tab", { name: /^More/ });
  expect(await loadCredentials()).toMatchObject({ userId: user.id, token: expect.any(String) });
});

test("a temporary password must be replaced before the tabs show", async () => {
  const user = await createUser();
  await queryRows("UPDATE users SET password_expires_at = 'infinity' WHERE id = $1", [user.id]);
  await signIn(user);
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save password");
  expect(await screen.findByRole("tab", { name: /^More/ })).toBeOnTheScreen();
});

test("unreadable stored credentials still allow signing in", async () => {
  await setItemAsync("everyhand.credentials", "{");
  await signIn(await createUser());
  expect(await screen.findByRole("tab", { name: /^More/ })).toBeOnTheScreen();
});

test("a link opened during sign-in shows afterwards", async () => {
  const user = await createUser();
  await renderApp({ path: "outbox" });
  await fillField("Username", user.username);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Sign in");
  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

test("signing out deletes the token", async () => {
  await renderApp({ user: await createUser(), path: "more" });
  await pressButton(/^Sign out/);
  await screen.findByLabelText("Username");
  expect(await loadCredentials()).toBeNull();
});

test("a session revoked on the server returns to sign-in", async () => {
  const user = await createUser();
  await renderApp({ user, path: "notifications" });
  await screen.findByText("No notifications");
  await user.api.post("/auth/logout");
  expect(await screen.findByLabelText("Username")).toBeOnTheScreen();
});

test("a mailed code confirms the recovery address", async () => {
  const email = createEmail();
  await renderApp({ user: await createUser(), path: "email" });
  await fillField("E-mail address", email);
  await fillField("Current password", TEST_PASSWORD);
  await pressButton("Send code");
  await fillField("Code", (await takeMail(email)).code);
  await pressButton("Confirm address");
  expect(await screen.findByText("Address confirmed")).toBeOnTheScreen();
});

test("a mailed code resets a forgotten password", async () => {
  const [user, email] = [await createUser(), createEmail()];
  await queryRows("UPDATE users SET email = $2, email_confirmed_at = now() WHERE id = $1", [
    user.id,
    email,
  ]);
  await renderApp();
  await fillField("Username", user.username);
  await pressButton("Forgot password?");
  await pressButton("Send code");
  await fillField("Code", (await takeMail(email)).code);
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save password");
  expect(await screen.findByText("Password changed. Sign in with the new one.")).toBeOnTheScreen();
});

test("signing out the other devices leaves this phone in the list", async () => {
  await signIn(await createUser());
  fireEvent.press(await screen.findByRole("tab", { name: /^More/ }));
  await pressButton(/^Signed-in devices/);
  await pressButton("Sign out all other devices");
  pressAlertButton("Sign out");
  await waitFor(() => expect(screen.queryByText("Unknown device")).not.toBeOnTheScreen());
  expect(screen.getByText("Pixel 8")).toBeOnTheScreen();
});

test.each([
  ["a touch", () => fireEvent(screen.getByLabelText("Back"), "touchStart")],
  ["typing", () => fireEvent(screen.getByDisplayValue(""), "change")],
])("%s dismisses the idle warning of a shared device", async (_name, sendInput) => {
  await renderApp();
  await fillField("Username", (await createUser()).username);
  await fillField("Password", TEST_PASSWORD);
  fireEvent.press(screen.getByText("Keep me signed in"));
  await pressButton("Sign in");
  await pressButton("Search");
  await screen.findByDisplayValue("");

  const getRealTime = Date.now;
  const clock = jest
    .spyOn(Date, "now")
    .mockImplementation(() => getRealTime() + IDLE_TIMEOUT_MS - WARNING_DURATION_MS);
  const warning = await screen.findByText(/^You will be signed out/);
  sendInput();
  clock.mockRestore();
  expect(warning).not.toBeOnTheScreen();
});
