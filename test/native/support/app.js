import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import axios, { create } from "axios";
import { Alert, Linking } from "react-native";
import App from "../../../App";
import { saveCredentials } from "../../../src/libs/credentials";
import { expireSession } from "../../../src/libs/session";

jest.spyOn(Alert, "alert");

afterEach(async () => {
  cleanup();
  await expireSession();
});

async function callFixture(name, ...parameters) {
  return (await axios.post(`${process.env.FIXTURE_URL}/${name}`, parameters)).data;
}

export const createGroup = (...parameters) => callFixture("createGroup", ...parameters);
export const takeMail = (email) => callFixture("takeMail", email);
export const queryRows = (...parameters) => callFixture("queryRows", ...parameters);

/** Creates a user on the server that all native tests share. `user.api` is their axios client. */
export async function createUser(overrides = {}) {
  const user = await callFixture("createUser", overrides);
  const headers = { Authorization: `Bearer ${user.token}` };
  return { ...user, api: create({ baseURL: process.env.EXPO_PUBLIC_SERVER_URL, headers }) };
}

/** Renders the whole app, signed in as `user` if given, and follows the deep link to `path`. */
export async function renderApp({ user, path, ...appProps } = {}) {
  if (user) await saveCredentials({ userId: user.id, token: user.token, keepSignedIn: true });
  render(<App {...appProps} />);
  await (user ? screen.findByRole("tab", { name: /^More/ }) : screen.findByLabelText("Username"));
  if (path) {
    const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
    act(() => handleUrl({ url: `everyhand://app/${path}` }));
  }
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Fails unless `text` appears. */
export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button `label` of the most recent system alert. */
export function pressAlertButton(label) {
  const [, , buttons] = Alert.alert.mock.calls.at(-1);
  act(() => buttons.find((button) => button.text === label).onPress());
}
