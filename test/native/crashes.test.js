import { render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { NativeModules } from "react-native";
import App from "../../App";
import { saveCredentials } from "../../src/libs/credentials";
import { CRASH_API_KEY, startCrashEndpoint } from "../support/crashEndpoint";
import { createUser, pressButton, renderApp } from "./support/app";

let endpoint;

/** Completes the stand-ins for the native modules that Bugsnag uses. Its own code is the real one. */
function mockBugsnagModules() {
  // Like iOS, this reports no reachability, which makes NetInfo probe for it by default.
  Object.assign(NativeModules.RNCNetInfo, {
    getCurrentState: async () => ({ type: "wifi", isConnected: true, details: {} }),
    configure() {},
  });
  Object.assign(require("expo-secure-store"), { getItem: () => null, setItem() {} });
  Object.assign(require("expo-crypto"), {
    CryptoDigestAlgorithm: {},
    digestStringAsync: async () => "digest",
  });
}

beforeAll(async () => {
  endpoint = await startCrashEndpoint();
  global.fetch = jest.fn(async (url, { body, headers }) => {
    if (url !== endpoint.url) throw new Error(`Unexpected request to ${url}`);
    await axios.post(url, body, { headers });
    return { ok: true, text: async () => "" };
  });
  mockBugsnagModules();
  jest.doMock("expo-constants", () => ({
    __esModule: true,
    default: {
      expoConfig: { extra: { bugsnag: { apiKey: CRASH_API_KEY, endpoint: endpoint.url } } },
    },
  }));
  require("../../src/libs/crashReports/start").startCrashReports();
});
afterAll(() => void endpoint.stop());

/** Renders the app with a PushService that throws `message` during the first mount. */
async function renderCrashedApp(user, message) {
  const onNotification = jest
    .fn(() => () => {})
    .mockImplementationOnce(() => {
      throw new TypeError(message);
    });
  const pushService = { register: async () => true, setEnabled() {}, onNotification };
  await saveCredentials({ userId: user.id, token: user.token, keepSignedIn: true });
  jest.spyOn(console, "error").mockImplementation(() => {});
  render(<App pushService={pushService} />);
  await screen.findByText("Something went wrong");
}

function waitForReport(user) {
  return waitFor(() => {
    const payload = endpoint.payloads.find(({ events }) => events[0].user.id === user.id);
    expect(payload).toBeDefined();
    return payload;
  });
}

test("a crash offers a way back to the start", async () => {
  await renderCrashedApp(await createUser());
  await pressButton("Back to start");
  expect(await screen.findByRole("tab", { name: /^More/ })).toBeOnTheScreen();
});

test("a crash is reported with the user id alone", async () => {
  const user = await createUser({ displayName: "Zebedee Quill" });
  await renderCrashedApp(user, `${user.displayName} ${user.username} ${user.token}`);
  const [event] = (await waitForReport(user)).events;
  expect([event.user, event.breadcrumbs, event.device.id]).toEqual([
    { id: user.id },
    [],
    undefined,
  ]);
  expect(JSON.stringify(event)).not.toMatch(new RegExp(`Zebedee|${user.username}|${user.token}`));
});

test("Bugsnag sends no session and probes no other host", async () => {
  await renderApp({ user: await createUser() });
  expect(global.fetch.mock.calls.filter(([url]) => url !== endpoint.url)).toEqual([]);
  expect(endpoint.payloads.filter((payload) => payload.sessions)).toEqual([]);
});
