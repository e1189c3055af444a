import { screen } from "@testing-library/react-native";
import { loadCredentials } from "../../src/libs/credentials";
import { TEST_PASSWORD } from "../support/testPassword";
import { createUser, fillField, pressButton, queryRows, renderApp } from "./support/app";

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
  await fillField("New password", "pallet-in-aisle-12");
  await pressButton("Save password");
  expect(await screen.findByRole("tab", { name: /^More/ })).toBeOnTheScreen();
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
