import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createNewsFixture } from "../server/news/fixtures.js";
import { clickButton, expectText, signIn } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { CRASH_API_KEY, startCrashEndpoint } from "../support/crashEndpoint.js";
import { waitUntil } from "../support/waitUntil.js";

const endpoint = await startCrashEndpoint();
const { server, openPage } = await startBrowserSuite({
  settings: { crashReports: { apiKey: CRASH_API_KEY, endpoint: endpoint.url } },
});
after(endpoint.stop);

/** Opens the list of colleagues with a response that it cannot render, and that holds `secret`. */
async function openCrashedScreen(user, secret = "salary") {
  const page = await openPage({ user, path: "more" });
  await page.waitForFunction(() => window.onerror);
  const person = { id: user.id, displayName: secret, photoId: null, groupNames: secret };
  await page.route(`${server.url}/people*`, (route) =>
    route.fulfill({ json: { items: [person], next: null } }),
  );
  await clickButton(page, /^Colleagues/);
  await expectText(page, "Something went wrong");
  return page;
}

function waitForReport(user) {
  return waitUntil(() => endpoint.payloads.find(({ events }) => events[0].user.id === user.id));
}

test("a crashed screen offers a way back", async () => {
  const page = await openCrashedScreen(await server.createUser());
  await clickButton(page, "Back");
  await expectText(page, "Sign out");
});

test("a crashed screen is reported with the user id alone", async () => {
  const user = await server.createUser();
  await openCrashedScreen(user);
  const [event] = (await waitForReport(user)).events;
  assert.deepEqual(
    [event.user, event.breadcrumbs, event.metaData, event.request, event.device.id],
    [{ id: user.id }, [], {}, { clientIp: "[REDACTED]" }, undefined],
  );
});

test("the report of an uncaught error holds no name, content or token", async () => {
  const user = await server.createUser({ displayName: "Zebedee Quill" });
  const page = await openPage({ user, path: "search?q=salary" });
  await page.waitForFunction(() => window.onerror);
  await page.evaluate((message) => {
    console.log(message);
    const error = new Error(message, { cause: { name: message, message } });
    window.dispatchEvent(new ErrorEvent("error", { error, message, filename: location.href }));
  }, `salary ${user.displayName} ${user.username} ${user.token}`);
  assert.doesNotMatch(
    JSON.stringify(await waitForReport(user)),
    new RegExp(`salary|Zebedee|${user.username}|${user.token}`),
  );
});

test("a screen whose code could not be downloaded opens once the connection returns", async () => {
  const page = await openPage();
  await expectText(page, "Forgot password?");
  await page.context().setOffline(true);
  await clickButton(page, "Forgot password?");
  await expectText(page, "This could not be loaded");
  await page.context().setOffline(false);
  await clickButton(page, "Try again");
  await expectText(page, "Send code");
});

test("a write is sent although the first download of the outbox's code failed", async () => {
  const { reader, createPost } = await createNewsFixture(server);
  const post = await createPost();
  const page = await openPage({ path: "sign-in" });
  await expectText(page, "Username");
  await page.route("**/lazyChunk-*.js", (route) => route.abort(), { times: 1 });
  const failedDownload = page.waitForEvent("requestfailed");
  await signIn(page, reader.username);
  assert.match((await failedDownload).url(), /lazyChunk/);
  await clickButton(page, "Like");
  await waitUntil(async () => (await reader.get(`/news/${post.id}`)).body.isLiked);
});
